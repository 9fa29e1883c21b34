import type { ApiError } from "../api/apiError";

/** One record's load state. `data` and `error` are both undefined during the first load. */
export interface Resource<Data> {
  data: Data | undefined;
  error: ApiError | undefined;
  refetch: () => Promise<unknown>;
}

/** A keyset-paginated list's load state. `data` holds the items of all loaded pages. */
export interface PagedList<Item> extends Resource<Item[]> {
  isFetchingNextPage: boolean;
  /** Does nothing when there is no next page or a request is in flight. */
  fetchNextPage: () => void;
}
