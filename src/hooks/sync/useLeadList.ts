import { useMemo } from "react";

import { useLeadPagesInfiniteQuery, type LeadFilters } from "../../api/pagedApi";
import { useAppSelector } from "../../store/hooks";
import { selectIsLeadCacheFilled } from "../../store/leadCacheSlice";
import { isLeadClosed } from "../../sync/leadFilters";
import { buildLeadList } from "../../sync/leadList";
import { selectCachedLeadItems, selectModifiedLeads } from "../../sync/mergedSelectors";
import { toSyncedItem, type LeadListItem } from "../../sync/records";
import type { PagedList } from "../../types/resource";
import { useNewlyConfirmedRecords } from "./useNewlyConfirmedRecords";
import { usePagedList } from "./usePagedList";
import { useStableItems } from "./useStableItems";

/** The server's list plus unsynced leads. Cached leads are used while the server gives no answer. */
export function useLeadList(filters: LeadFilters): PagedList<LeadListItem> {
  const query = useLeadPagesInfiniteQuery(filters);
  const list = usePagedList(query);
  const confirmedRecords = useNewlyConfirmedRecords(query.currentData?.pages);
  const modifiedLeads = useAppSelector(selectModifiedLeads);
  const cachedLeads = useAppSelector(selectCachedLeadItems);
  const isCacheFilled = useAppSelector(selectIsLeadCacheFilled);
  const { data: serverLeads, error } = list;
  const serializedFilters = JSON.stringify(filters);

  const leads = useMemo(() => {
    const localLeads =
      serverLeads && !error
        ? confirmedRecords.flatMap(({ kind, record }) =>
            kind === "lead" ? toSyncedItem(record) : [],
          )
        : cachedLeads;
    const sources = { modifiedLeads, serverLeads: serverLeads ?? [], localLeads };
    return buildLeadList(sources, JSON.parse(serializedFilters));
  }, [serverLeads, error, confirmedRecords, cachedLeads, modifiedLeads, serializedFilters]);

  // Without the server, an empty result means "none" only for leads that the cache would hold.
  const isCacheable = !filters.isClosed && !isLeadClosed(filters.status);
  const hasResult = serverLeads || leads.length > 0 || (error && isCacheFilled && isCacheable);
  return { ...list, data: useStableItems(hasResult ? leads : undefined) };
}
