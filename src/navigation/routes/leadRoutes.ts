import type { LeadFilters } from "../../api/pagedApi";
import { LeadsScreen } from "../../screens/leads/LeadsScreen";

export type LeadParamList = {
  Leads: { filters: LeadFilters };
  /** `entryId` names the refused outbox entry to fix. */
  NewLead: { entryId: string } | undefined;
  LeadDetail: { leadId: string };
  FollowUp: { leadId: string; entryId?: string };
};

export const leadScreens = { Leads: LeadsScreen };
