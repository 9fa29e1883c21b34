import { AppState } from "react-native";

import type { Services } from "./services/services";
import { foregroundChanged, networkChanged } from "./store/connectivitySlice";
import { selectAccount } from "./store/sessionSlice";
import { restoreState } from "./store/sessionThunks";
import { createStoreContext, type StoreContext } from "./store/store";

/** The data layer. The UI and the background task share one instance. */
export interface Runtime extends Pick<StoreContext, "store" | "startListening"> {
  /** Resolves once the persisted state is restored or unreadable. Safe to call repeatedly. */
  start(): Promise<void>;
  /** Cancels every subscription and timer. A stopped runtime cannot be restarted. */
  stop(): void;
}

export function createRuntime(services: Services): Runtime {
  const { store, startListening, clearListeners } = createStoreContext(services);

  startListening({
    predicate: (_action, state, previousState) =>
      selectAccount(state) !== selectAccount(previousState),
    effect: () => {
      const account = selectAccount(store.getState());
      services.crashReporter.setUser(account && { id: account.id, role: account.role });
    },
  });

  const unsubscribeFromNetwork = services.connectivity.subscribe((isOnline) =>
    store.dispatch(networkChanged(isOnline)),
  );
  store.dispatch(foregroundChanged(AppState.currentState !== "background"));
  const appStateSubscription = AppState.addEventListener("change", (status) =>
    store.dispatch(foregroundChanged(status !== "background")),
  );

  return {
    store,
    startListening,
    start: () => store.dispatch(restoreState()),
    stop() {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      clearListeners();
    },
  };
}
