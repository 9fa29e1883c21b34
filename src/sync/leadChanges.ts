/** Adds the user's own records to a copy of a lead, unless the copy already has them. */
import type { LeadAction, LeadDetail } from "../api/generated";
import { isLeadClosed } from "./leadFilters";
import type { ConfirmedRecord } from "./outboxEntry";

const ACTIONS_BLOCKED_BY_SALE: LeadAction[] = ["record_sale", "allot", "close_as_lost"];

export function addFollowUp<Lead extends LeadDetail>(
  lead: Lead,
  followUp: Lead["followUps"][number],
): Lead {
  if (lead.followUps.some(({ id }) => id === followUp.id)) return lead;
  return {
    ...lead,
    followUps: [...lead.followUps, followUp],
    followUpCount: lead.followUpCount + 1,
    nextFollowUpDate: isLeadClosed(lead.status) ? null : followUp.nextDate,
  };
}

export function addSale<Lead extends LeadDetail>(lead: Lead, sale: Lead["sales"][number]): Lead {
  if (lead.sales.some(({ id }) => id === sale.id)) return lead;
  return {
    ...lead,
    sales: [...lead.sales, sale],
    allowedActions: lead.allowedActions.filter(
      (action) => !ACTIONS_BLOCKED_BY_SALE.includes(action),
    ),
  };
}

/** Returns undefined for a follow-up or sale whose `lead` is not on the phone. */
export function applyConfirmedRecord(
  lead: LeadDetail | undefined,
  { kind, record }: ConfirmedRecord,
): LeadDetail | undefined {
  if (kind === "lead") return record;
  return lead && (kind === "sale" ? addSale(lead, record) : addFollowUp(lead, record));
}
