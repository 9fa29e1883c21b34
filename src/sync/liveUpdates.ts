import { createAction } from "@reduxjs/toolkit";

import { generatedApi, type LiveEvent } from "../api/generated";
import { createLiveSocket } from "../api/liveSocket";
import { entryConfirmed } from "../store/actions";
import { networkChanged } from "../store/connectivitySlice";
import { selectToken } from "../store/sessionSlice";
import { createInvalidationQueue } from "./invalidation";
import { isResumption, type SessionContext } from "./sessionContext";

/** How long a resumption waits for the socket's "ready" event, which refetches everything. */
const READY_TIMEOUT_MS = 4_000;

/** Dispatched for every server message, before coalescing. */
export const liveEventReceived = createAction<LiveEvent>("liveEventReceived");

/** Refetches the data that a server event, a confirmed outbox entry or time offline outdates. */
export function startLiveUpdates(context: SessionContext): void {
  const { store, services } = context;
  const queueEvent = createInvalidationQueue(context);
  let readyTimer: ReturnType<typeof setTimeout> | undefined;
  const socket = createLiveSocket({
    apiUrl: services.apiUrl,
    openWebSocket: services.openWebSocket,
    getToken: () => selectToken(store.getState()),
    onEvent(event) {
      clearTimeout(readyTimer);
      queueEvent(event);
      store.dispatch(liveEventReceived(event));
    },
    // The 401 response to the account request has the reason, and ends the session.
    onUnauthorized: () => store.dispatch(generatedApi.util.invalidateTags(["account"])),
  });

  function disconnectSocket(): void {
    clearTimeout(readyTimer);
    socket.disconnect();
  }

  // These two also refetch on a network that blocks WebSockets.
  context.addListener(entryConfirmed.match, ({ payload: { kind, record } }) => {
    queueEvent({ type: "lead_changed", ids: [kind === "lead" ? record.id : record.leadId] });
    if (kind === "sale") queueEvent({ type: "sale_changed", ids: [record.id] });
  });
  context.addListener(isResumption, () => {
    clearTimeout(readyTimer);
    readyTimer = setTimeout(() => queueEvent({ type: "resync", ids: [] }), READY_TIMEOUT_MS);
    // A heartbeat repeats only the requests that have failed.
    queueEvent({ type: "heartbeat", ids: [] });
    socket.connect();
  });

  context.addListener(networkChanged.match, ({ payload: isOnline }) => {
    if (!isOnline) disconnectSocket();
  });
  context.addCleanup(disconnectSocket);

  const { isOnline, isForeground } = store.getState().connectivity;
  if (isOnline && isForeground) socket.connect();
}
