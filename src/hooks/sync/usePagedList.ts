import { useMemo } from "react";

import type { Page } from "../../api/pagedApi";
import type { PagedList } from "../../types/resource";
import { useResource, type QueryResult } from "./useResource";
import { useStableItems } from "./useStableItems";

interface InfiniteQueryResult<Item> extends QueryResult<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

export function usePagedList<Item extends { id: string | number }>(
  query: InfiniteQueryResult<Item>,
): PagedList<Item> {
  const { data, error, refetch } = useResource(query);
  const items = useMemo(() => {
    // A row that moved between two page requests is in both pages.
    const entries = data?.pages.flatMap((page) =>
      page.items.map((item) => [item.id, item] as const),
    );
    return entries && [...new Map(entries).values()];
  }, [data]);

  return {
    data: useStableItems(items),
    error,
    refetch,
    isFetchingNextPage: query.isFetchingNextPage,
    fetchNextPage() {
      if (query.hasNextPage && !query.isFetching && !error) query.fetchNextPage();
    },
  };
}
