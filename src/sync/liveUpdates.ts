import { createAction } from "@reduxjs/toolkit";

import { ADMIN_TAGS, ALL_TAGS, LEAD_TAGS, SALE_TAGS, type CacheTag } from "../api/cacheTags";
import { generatedApi, type LiveEvent } from "../api/generated";
import { createLiveSocket } from "../api/liveSocket";
import { entryConfirmed } from "../store/actions";
import { networkChanged } from "../store/connectivitySlice";
import { selectToken } from "../store/sessionSlice";
import { selectIsServerUnreachable } from "../store/summaryCacheSlice";
import { isResumption, type SessionContext } from "./sessionContext";

/** How long the first event of a burst waits for the rest. */
const COALESCING_DELAY_MS = 150;
const MIN_REFRESH_INTERVAL_MS = 1_500;
const RESYNC_EVENT: LiveEvent = { type: "resync", ids: [] };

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

/** Dispatched for every server message, before coalescing. */
export const liveEventReceived = createAction<LiveEvent>("liveEventReceived");

/** The payload lists the leads whose cached copy may be outdated. */
export const leadsInvalidated = createAction<string[] | "all">("leadsInvalidated");

function invalidateData({ store, services }: SessionContext, events: LiveEvent[]): void {
  // A newer server may send a type that this version does not know.
  const tagLists = events.map(({ type }) => TAGS_BY_EVENT_TYPE[type] ?? []);
  const leadIds = events
    .filter(({ type }) => type === "lead_changed" || type === "lead_removed")
    .flatMap(({ ids }) => ids);
  store.dispatch(generatedApi.util.invalidateTags([...new Set(tagLists.flat())]));
  store.dispatch(leadsInvalidated(tagLists.includes(ALL_TAGS) ? "all" : leadIds));

  // The image cache cannot evict the photo of one lead.
  if (events.some(({ type }) => type === "lead_removed")) {
    services.imageCache.clear().catch((error) => services.crashReporter.recordError(error));
  }
}

/** Returns a function that queues an event. Queued events cause one refetch together. */
function createEventQueue(context: SessionContext): (event: LiveEvent) => void {
  const events: LiveEvent[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushEvents(): void {
    timer = undefined;
    if (events.length === 0) return;
    timer = setTimeout(flushEvents, MIN_REFRESH_INTERVAL_MS);
    invalidateData(context, events.splice(0));
  }

  context.addCleanup(() => clearTimeout(timer));
  return (event) => {
    events.push(event);
    timer ??= setTimeout(flushEvents, COALESCING_DELAY_MS);
  };
}

/** Refetches the data that a server event, a confirmed outbox entry or time offline outdates. */
export function startLiveUpdates(context: SessionContext): void {
  const { store, services } = context;
  const queueEvent = createEventQueue(context);
  const socket = createLiveSocket({
    apiUrl: services.apiUrl,
    openWebSocket: services.openWebSocket,
    getToken: () => selectToken(store.getState()),
    onEvent(event) {
      // A request can fail on a weak network while the socket stays open.
      const hasRecovered =
        event.type === "heartbeat" && selectIsServerUnreachable(store.getState());
      queueEvent(hasRecovered ? RESYNC_EVENT : event);
      store.dispatch(liveEventReceived(event));
    },
    // The 401 response to the account request has the reason, and ends the session.
    onUnauthorized: () => store.dispatch(generatedApi.util.invalidateTags(["account"])),
  });

  // These two also refetch on a network that blocks WebSockets.
  context.addListener(entryConfirmed.match, ({ payload: { kind, record } }) => {
    queueEvent({ type: "lead_changed", ids: [kind === "lead" ? record.id : record.leadId] });
    if (kind === "sale") queueEvent({ type: "sale_changed", ids: [record.id] });
  });
  context.addListener(isResumption, () => {
    queueEvent(RESYNC_EVENT);
    socket.connect();
  });

  context.addListener(networkChanged.match, ({ payload: isOnline }) => {
    if (!isOnline) socket.disconnect();
  });
  context.addCleanup(socket.disconnect);

  const { isOnline, isForeground } = store.getState().connectivity;
  if (isOnline && isForeground) socket.connect();
}
