import type { LeadFilters } from "../../api/pagedApi";
import { EditLeadScreen } from "../../screens/leads/EditLeadScreen";
import { FollowUpScreen } from "../../screens/leads/FollowUpScreen";
import { LeadDetailScreen } from "../../screens/leads/LeadDetailScreen";
import { LeadsScreen } from "../../screens/leads/LeadsScreen";
import { NewLeadScreen } from "../../screens/leads/NewLeadScreen";

export type LeadParamList = {
  Leads: { filters: LeadFilters };
  /** `entryId` names the refused outbox entry to fix. */
  NewLead: { entryId: string } | undefined;
  LeadDetail: { leadId: string };
  EditLead: { leadId: string };
  /** `note` prefills the outcome. */
  FollowUp: { leadId: string; entryId?: string; note?: string };
};

export const leadScreens = {
  Leads: LeadsScreen,
  NewLead: NewLeadScreen,
  LeadDetail: LeadDetailScreen,
  EditLead: EditLeadScreen,
  FollowUp: FollowUpScreen,
};
