import { NETWORK_ERROR } from "../api/apiError";
import type { PagedList } from "../types/resource";
import { useIsOnline } from "./sync/useIsOnline";

/** Puts `list` in the "needs connection" state while offline, when no row can be acted on. */
export function useOnlineList<Item>(list: PagedList<Item>): PagedList<Item> {
  return useIsOnline() ? list : { ...list, data: undefined, error: NETWORK_ERROR };
}
