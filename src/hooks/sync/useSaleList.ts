import { useMemo } from "react";

import type { SaleSummary } from "../../api/generated";
import { useSalePagesInfiniteQuery, type SaleFilters } from "../../api/pagedApi";
import { useAppSelector } from "../../store/hooks";
import { mergeListItems } from "../../sync/listMerging";
import { selectUnsyncedSales } from "../../sync/mergedSelectors";
import { toSyncedItem, type SaleListItem } from "../../sync/records";
import type { PagedList } from "../../types/resource";
import { useNewlyConfirmedRecords } from "./useNewlyConfirmedRecords";
import { usePagedList } from "./usePagedList";
import { useStableItems } from "./useStableItems";

/** The server's list plus unsynced sales. */
export function useSaleList(filters: SaleFilters): PagedList<SaleListItem> {
  const query = useSalePagesInfiniteQuery(filters);
  const list = usePagedList(query);
  const confirmedRecords = useNewlyConfirmedRecords(query.currentData?.pages);
  const unsyncedSales = useAppSelector(selectUnsyncedSales);
  const { status, sort } = filters;

  const sales = useMemo(() => {
    const isMatch = (sale: SaleSummary): boolean => !status || sale.status === status;
    const confirmedSales = confirmedRecords.flatMap(({ kind, record }) =>
      kind === "sale" ? record : [],
    );
    const syncedSales = [...(list.data ?? []), ...confirmedSales.filter(isMatch)].map(toSyncedItem);
    const items = mergeListItems<SaleListItem>(unsyncedSales.filter(isMatch), syncedSales, sort);
    return list.data || items.length > 0 ? items : undefined;
  }, [list.data, confirmedRecords, unsyncedSales, status, sort]);

  return { ...list, data: useStableItems(sales) };
}
