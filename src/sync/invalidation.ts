import { createAction } from "@reduxjs/toolkit";
import { QueryStatus } from "@reduxjs/toolkit/query";

import { isRetryable, toApiError } from "../api/apiError";
import { ADMIN_TAGS, ALL_TAGS, LEAD_TAGS, SALE_TAGS, type CacheTag } from "../api/cacheTags";
import { generatedApi, type LiveEvent } from "../api/generated";
import type { RootState } from "../store/rootReducer";
import { createBatchQueue } from "./batchQueue";
import type { SessionContext } from "./sessionContext";

const THROTTLED_INTERVAL_MS = 30_000;

const TAGS_BY_EVENT_TYPE: Record<LiveEvent["type"], CacheTag[]> = {
  ready: ALL_TAGS,
  resync: ALL_TAGS,
  heartbeat: [],
  lead_changed: LEAD_TAGS,
  lead_removed: SALE_TAGS,
  sale_changed: SALE_TAGS,
  notification_pending: ["notifications"],
  // A new team leader or territory changes the user's scope.
  account_changed: ALL_TAGS,
  registration_changed: ADMIN_TAGS,
  user_changed: ADMIN_TAGS,
  territory_changed: ADMIN_TAGS,
  dealer_mapping_changed: ADMIN_TAGS,
};

/** The payload lists the leads whose cached copy may be outdated. */
export const leadsInvalidated = createAction<string[] | "all">("leadsInvalidated");

function selectFailedQueryTags(state: RootState): CacheTag[] {
  return ALL_TAGS.filter((tag) =>
    generatedApi.util.selectInvalidatedBy(state, [tag]).some(({ queryCacheKey }) => {
      const query = state.api.queries[queryCacheKey];
      return query?.status === QueryStatus.rejected && isRetryable(toApiError(query.error));
    }),
  );
}

/** Returns a function that queues an event. Queued events cause one refetch together. */
export function createInvalidationQueue(context: SessionContext): (event: LiveEvent) => void {
  const { account, store } = context;
  // An admin receives the events of every lead, and a team's figures span many pages.
  const throttledTags: CacheTag[] = account.role === "admin" ? SALE_TAGS : ["team"];
  const queueThrottledTag = createBatchQueue(context, invalidateTags, THROTTLED_INTERVAL_MS);

  function invalidateTags(tags: CacheTag[]): void {
    store.dispatch(generatedApi.util.invalidateTags([...new Set(tags)]));
  }

  function invalidateData(events: LiveEvent[]): void {
    // A newer server may send a type that this version does not know.
    const tagLists = events.map(({ type }) => TAGS_BY_EVENT_TYPE[type] ?? []);
    if (tagLists.includes(ALL_TAGS)) {
      invalidateTags(ALL_TAGS);
      store.dispatch(leadsInvalidated("all"));
      return;
    }

    const tags = tagLists.flat();
    invalidateTags(tags.filter((tag) => !throttledTags.includes(tag)));
    throttledTags.filter((tag) => tags.includes(tag)).forEach(queueThrottledTag);
    // A request can fail on a weak network while the socket stays open.
    selectFailedQueryTags(store.getState()).forEach(queueThrottledTag);

    const leadIds = events
      .filter(({ type }) => type === "lead_changed" || type === "lead_removed")
      .flatMap(({ ids }) => ids);
    store.dispatch(leadsInvalidated(leadIds));
  }

  return createBatchQueue(context, invalidateData);
}
