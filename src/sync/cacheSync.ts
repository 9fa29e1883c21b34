import { isAnyOf } from "@reduxjs/toolkit";

import { generatedApi, type LeadDetailList, type LeadVersionList } from "../api/generated";
import { leadCacheFilled, leadsReceived, selectCachedLeadsById } from "../store/leadCacheSlice";
import { leadsInvalidated } from "./invalidation";
import { isLeadMutationResult } from "./mutationResults";
import type { SessionContext } from "./sessionContext";

/** The most IDs that `GET /leads/details` accepts. */
const DETAIL_BATCH_SIZE = 50;

const { endpoints } = generatedApi;

/** Stores each batch as it arrives. An ID that the server omits is out of the user's scope. */
async function fetchLeads(context: SessionContext, ids: string[]): Promise<void> {
  const { store, client, services, signal } = context;
  for (let offset = 0; offset < ids.length; offset += DETAIL_BATCH_SIZE) {
    const params = { id: ids.slice(offset, offset + DETAIL_BATCH_SIZE) };
    const { data } = await client.get<LeadDetailList>("/leads/details", { params, signal });
    store.dispatch(leadsReceived({ leads: data.items, removedIds: params.id }));
    // The image cache cannot evict the photo of one lead.
    if (data.items.length < params.id.length) {
      services.imageCache.clear().catch((error) => services.crashReporter.recordError(error));
    }
  }
}

/** Compares the cache with the server's list of versions, and fetches only the difference. */
async function fetchChangedLeads(context: SessionContext): Promise<void> {
  const { store, client, signal } = context;
  // Read before the request, so that a lead confirmed meanwhile is not treated as removed.
  const cachedLeads = selectCachedLeadsById(store.getState());
  const { data } = await client.get<LeadVersionList>("/leads/versions", { signal });

  const openIds = new Set(data.items.map(({ id }) => id));
  const removedIds = [...cachedLeads.keys()].filter((id) => !openIds.has(id));
  store.dispatch(leadsReceived({ leads: [], removedIds }));

  const changedIds = data.items
    .filter(({ id, updatedAt }) => cachedLeads.get(id)?.updatedAt !== updatedAt)
    .map(({ id }) => id);
  // Only its details tell whether a removed lead has closed or left the user's scope.
  await fetchLeads(context, [...removedIds.slice(0, DETAIL_BATCH_SIZE), ...changedIds]);
  store.dispatch(leadCacheFilled());
}

/** Keeps the dashboard, the first ledger page and the open leads available offline. */
export function startCacheSync(context: SessionContext): void {
  const { store } = context;
  const outdatedIds = new Set<string>();
  let needsFullRefresh = true;
  let isRefreshing = false;

  async function refreshLeads(): Promise<void> {
    if (isRefreshing) return;
    isRefreshing = true;
    try {
      while (needsFullRefresh || outdatedIds.size > 0) {
        const refresh = needsFullRefresh
          ? fetchChangedLeads(context)
          : fetchLeads(context, [...outdatedIds]);
        needsFullRefresh = false;
        outdatedIds.clear();
        await refresh;
      }
    } catch {
      // The next live event, heartbeat or resumption tries again.
      needsFullRefresh = true;
    }
    isRefreshing = false;
  }

  context.addListener(leadsInvalidated.match, ({ payload: leadIds }) => {
    if (leadIds === "all") needsFullRefresh = true;
    else leadIds.forEach((id) => outdatedIds.add(id));
    return refreshLeads();
  });
  context.addListener(
    isAnyOf(endpoints.getLead.matchFulfilled, isLeadMutationResult),
    ({ payload }) => store.dispatch(leadsReceived({ leads: [payload] })),
  );
  context.addListener(endpoints.getLead.matchRejected, ({ payload: error, meta }) => {
    if (error?.status !== 404) return;
    store.dispatch(leadsReceived({ leads: [], removedIds: [meta.arg.originalArgs.leadId] }));
  });

  // While subscribed, these queries refetch on invalidation; summaryCacheSlice stores the results.
  context.addCleanup(store.dispatch(endpoints.getDashboard.initiate()).unsubscribe);
  context.addCleanup(store.dispatch(endpoints.listPoints.initiate({})).unsubscribe);
  void refreshLeads();
}
