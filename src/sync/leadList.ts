import type { LeadSummary } from "../api/generated";
import type { LeadFilters } from "../api/pagedApi";
import { createLeadPredicate } from "./leadFilters";
import { mergeListItems } from "./listMerging";
import { toSyncedItem, type LeadListItem } from "./records";

interface LeadListSources {
  /** Leads with outbox entries. They override every other copy. */
  modifiedLeads: LeadListItem[];
  /** The loaded pages, which the server has already filtered. */
  serverLeads: LeadSummary[];
  /** Other leads on the phone that the loaded pages may lack. */
  localLeads: LeadListItem[];
}

export function buildLeadList(
  { modifiedLeads, serverLeads, localLeads }: LeadListSources,
  filters: LeadFilters,
): LeadListItem[] {
  const isMatch = createLeadPredicate(filters);
  const modifiedIds = new Set(modifiedLeads.map(({ id }) => id));
  const modifiedMatches = modifiedLeads.filter(isMatch);
  const otherMatches = [...localLeads.filter(isMatch), ...serverLeads.map(toSyncedItem)].filter(
    ({ id }) => !modifiedIds.has(id),
  );
  return mergeListItems(
    modifiedMatches.filter(({ syncState }) => syncState !== "synced"),
    [...modifiedMatches, ...otherMatches],
    filters.sort,
  );
}
