import { AppState } from "react-native";

import { type NotificationSync, startNotificationSync } from "./notifications/notificationSync";
import type { Services } from "./services/services";
import { stateRestored } from "./store/actions";
import { foregroundChanged, networkChanged } from "./store/connectivitySlice";
import { deleteSubmittedDrafts } from "./store/draftsSlice";
import { deleteUnreferencedFiles } from "./store/fileThunks";
import type { RootState } from "./store/rootReducer";
import { selectAccount } from "./store/sessionSlice";
import { restoreState } from "./store/sessionThunks";
import { createStoreContext, type StoreContext } from "./store/store";
import { startAccountSync } from "./sync/accountSync";
import { startCacheSync } from "./sync/cacheSync";
import { startLiveUpdates } from "./sync/liveUpdates";
import { applyMutationResults } from "./sync/mutationResults";
import { startOutboxProcessor, type OutboxProcessor } from "./sync/outboxProcessor";
import { createSessionContext } from "./sync/sessionContext";

/** The data layer. The UI and the background task share one instance, and so one processor. */
export interface Runtime extends Pick<StoreContext, "store">, OutboxProcessor, NotificationSync {
  /** Resolves once the persisted state is restored or unreadable. Safe to call repeatedly. */
  start(): Promise<void>;
  /** Cancels every subscription and request. A stopped runtime cannot be restarted. */
  stop(): void;
}

function selectSessionKey(state: RootState): string | null {
  const account = selectAccount(state);
  return account && [account.id, account.role, account.status].join();
}

export function createRuntime(services: Services): Runtime {
  const storeContext = createStoreContext(services);
  const { store, persistence, startListening, clearListeners } = storeContext;
  let sessionController = new AbortController();
  let outboxProcessor: OutboxProcessor | null = null;
  let notificationSync: NotificationSync | null = null;

  function restartSessionWork(): void {
    sessionController.abort();
    sessionController = new AbortController();
    outboxProcessor = null;
    notificationSync = null;

    const account = selectAccount(store.getState());
    services.crashReporter.setUser(account && { id: account.id, role: account.role });
    if (!account) return;

    const context = createSessionContext(storeContext, account, sessionController.signal);
    startAccountSync(context);
    startLiveUpdates(context);
    notificationSync = startNotificationSync(context);
    if (account.status !== "active") return;
    applyMutationResults(context);
    outboxProcessor = startOutboxProcessor(context);
    // An admin's scope is every lead of the programme, and admin screens need a connection.
    if (account.role !== "admin") startCacheSync(context);
  }

  startListening({
    predicate: (_action, state, previousState) =>
      selectSessionKey(state) !== selectSessionKey(previousState),
    effect: restartSessionWork,
  });
  startListening({
    actionCreator: stateRestored,
    async effect() {
      await store.dispatch(deleteSubmittedDrafts());
      await store.dispatch(deleteUnreferencedFiles());
    },
  });

  const unsubscribeFromNetwork = services.connectivity.subscribe((isOnline) =>
    store.dispatch(networkChanged(isOnline)),
  );
  store.dispatch(foregroundChanged(AppState.currentState !== "background"));
  const appStateSubscription = AppState.addEventListener("change", (status) => {
    store.dispatch(foregroundChanged(status !== "background"));
    // In the background, timers stop and the operating system may kill the process.
    if (status !== "active") void persistence.flushSlices();
  });

  return {
    store,
    start: () => store.dispatch(restoreState()),
    async drainOutbox() {
      await outboxProcessor?.drainOutbox();
      await persistence.flushSlices();
    },
    syncNotifications: async () => notificationSync?.syncNotifications(),
    stop() {
      sessionController.abort();
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      clearListeners();
    },
  };
}
