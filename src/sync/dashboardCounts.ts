import type { Dashboard, LeadDetail } from "../api/generated";
import type { LeadFilters } from "../api/pagedApi";
import { createLeadPredicate } from "./leadFilters";

interface LocalChanges {
  /** The server's copies of the changed leads, which the dashboard already counts. */
  countedLeads: LeadDetail[];
  /** Those leads with the user's records applied, and new leads. */
  changedLeads: LeadDetail[];
  /** The sales among the user's records. */
  saleIds: string[];
}

/** Adds the effect of the user's records to the counts of `dashboard`. */
export function applyLocalChanges(
  dashboard: Dashboard,
  { countedLeads, changedLeads, saleIds }: LocalChanges,
): Dashboard {
  const { leads, followUps, sales } = dashboard;
  // After a lost response, the server already counts a sale that is still in the outbox.
  const countedSaleIds = new Set(countedLeads.flatMap((lead) => lead.sales.map(({ id }) => id)));
  const newSaleCount = saleIds.filter((id) => !countedSaleIds.has(id)).length;

  function getCountChange(filters: LeadFilters): number {
    const isMatch = createLeadPredicate({ isClosed: false, ...filters });
    return changedLeads.filter(isMatch).length - countedLeads.filter(isMatch).length;
  }

  return {
    ...dashboard,
    leads: {
      ...leads,
      open: leads.open + getCountChange({}),
      hot: leads.hot + getCountChange({ category: "hot" }),
      warm: leads.warm + getCountChange({ category: "warm" }),
      cold: leads.cold + getCountChange({ category: "cold" }),
    },
    followUps: {
      due: Math.max(0, followUps.due + getCountChange({ followUp: "due" })),
      overdue: Math.max(0, followUps.overdue + getCountChange({ followUp: "overdue" })),
    },
    sales: { ...sales, pending: sales.pending + newSaleCount },
  };
}
