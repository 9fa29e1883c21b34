import { useMemo } from "react";

import type { LedgerEntry, LedgerPage, PointsSummary } from "../../api/generated";
import { useLedgerPagesInfiniteQuery } from "../../api/pagedApi";
import { useAppSelector } from "../../store/hooks";
import { selectFirstLedgerPage } from "../../store/summaryCacheSlice";
import type { PagedList } from "../../types/resource";
import { usePagedList } from "./usePagedList";

interface PointsLedger extends PagedList<LedgerEntry> {
  summary: PointsSummary | undefined;
  /** Points by `YYYY-MM`, for the months of the loaded entries. */
  monthTotals: Record<string, number>;
}

/** The ledger from the server, or its cached first page. */
export function usePointsLedger(): PointsLedger {
  const query = useLedgerPagesInfiniteQuery({});
  const list = usePagedList(query);
  const cachedPage = useAppSelector(selectFirstLedgerPage);
  const serverPages = query.currentData?.pages;

  const totals = useMemo(() => {
    const pages: LedgerPage[] = serverPages ?? (cachedPage ? [cachedPage] : []);
    const monthTotals = pages.flatMap((page) => page.monthTotals);
    return {
      summary: pages[0],
      monthTotals: Object.fromEntries(monthTotals.map(({ month, points }) => [month, points])),
    };
  }, [serverPages, cachedPage]);

  return { ...list, ...totals, data: list.data ?? cachedPage?.items };
}
