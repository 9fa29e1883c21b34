/** Selectors that combine the outbox with cached server data. */
import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";

import type { LeadDetail } from "../api/generated";
import { selectCachedLeads, selectCachedLeadsById } from "../store/leadCacheSlice";
import { selectEntriesByLead, selectOutboxEntries } from "../store/outboxSlice";
import { selectConfirmedRecords } from "../store/outboxStatusSlice";
import type { RootState } from "../store/rootReducer";
import { selectAccount } from "../store/sessionSlice";
import { selectCachedDashboard, selectCacheRefreshedAt } from "../store/summaryCacheSlice";
import { getIndiaDate } from "../utils/dates";
import { applyLocalChanges } from "./dashboardCounts";
import { createLeadPredicate } from "./leadFilters";
import { buildLeadRecord } from "./leadRecords";
import { toSyncedItem } from "./records";
import { buildUnsyncedSale } from "./saleRecords";

/** The leads that have outbox entries, with those entries applied. */
export const selectModifiedLeads = createSelector(
  [selectAccount, selectEntriesByLead, selectCachedLeadsById, selectConfirmedRecords],
  (account, entriesByLead, cachedLeads, confirmedRecords) => {
    if (!account) return [];
    return [...entriesByLead].flatMap(
      ([leadId, entries]) =>
        buildLeadRecord({
          account,
          serverLead: cachedLeads.get(leadId),
          entries,
          confirmedRecords,
        }) ?? [],
    );
  },
);

/** An unchanged lead keeps its item, and with it its memoised search text. */
const toCachedLeadItem = weakMapMemoize(toSyncedItem<LeadDetail>);

export const selectCachedLeadItems = createSelector([selectCachedLeads], (leads) =>
  leads.map((lead) => toCachedLeadItem(lead)),
);

export const selectUnsyncedSales = createSelector(
  [selectAccount, selectOutboxEntries, selectModifiedLeads],
  (account, entries, leads) => {
    if (!account) return [];
    const leadsById = new Map(leads.map((lead) => [lead.id, lead]));
    return entries
      .filter((entry) => entry.kind === "sale")
      .map((entry) => buildUnsyncedSale(entry, account, leadsById.get(entry.lead.id)));
  },
);

/** Follow-up counts from an earlier day are wrong today, so they are recounted from the cache. */
const selectCurrentDashboard = createSelector(
  [
    selectCachedDashboard,
    selectCacheRefreshedAt,
    selectCachedLeads,
    (_state: RootState, today: string) => today,
  ],
  (dashboard, refreshedAt, cachedLeads, today) => {
    if (!dashboard || getIndiaDate(refreshedAt ?? 0) === today) return dashboard;
    const due = cachedLeads.filter(createLeadPredicate({ followUp: "due" })).length;
    const overdue = cachedLeads.filter(createLeadPredicate({ followUp: "overdue" })).length;
    return { ...dashboard, followUps: { due, overdue } };
  },
);

/** The server's counts plus the effect of the outbox, so that a tile equals the list it opens. */
export const selectDashboard = createSelector(
  [selectCurrentDashboard, selectModifiedLeads, selectCachedLeadsById, selectUnsyncedSales],
  (dashboard, modifiedLeads, cachedLeads, unsyncedSales) => {
    if (!dashboard) return undefined;
    return applyLocalChanges(dashboard, {
      countedLeads: modifiedLeads.flatMap(({ id }) => cachedLeads.get(id) ?? []),
      changedLeads: modifiedLeads,
      saleIds: unsyncedSales.map(({ id }) => id),
    });
  },
);
