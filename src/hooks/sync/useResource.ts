import { useCallback } from "react";

import { NETWORK_ERROR, toApiError } from "../../api/apiError";
import type { Resource } from "../../types/resource";
import { useIsOnline } from "./useIsOnline";

/** The members of an RTK Query hook's result that a `Resource` is derived from. */
export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isUninitialized: boolean;
  refetch: () => PromiseLike<unknown>;
}

export function useResource<Data>(query: QueryResult<Data>): Resource<Data> {
  const { currentData, isUninitialized, refetch: refetchQuery } = query;
  const offlineError = useIsOnline() ? undefined : NETWORK_ERROR;
  const error = query.error ? toApiError(query.error) : offlineError;
  const refetch = useCallback(
    async () => (isUninitialized ? undefined : refetchQuery()),
    [isUninitialized, refetchQuery],
  );
  // A record that has left the user's scope must not stay on screen.
  return { data: error?.status === 404 ? undefined : currentData, error, refetch };
}
