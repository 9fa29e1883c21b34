import { type AxiosAdapter, AxiosError, getAdapter } from "axios";

import type { Connectivity } from "../../../src/services/connectivity";
import { getDeviceValue, subscribeToDeviceValue } from "../deviceState";

function isOnline(): boolean {
  return navigator.onLine && getDeviceValue("isOnline");
}

export const connectivity: Connectivity = {
  fetchIsOnline: async () => isOnline(),

  subscribe(listener) {
    const notifyListener = (): void => listener(isOnline());
    const abortController = new AbortController();
    window.addEventListener("online", notifyListener, { signal: abortController.signal });
    window.addEventListener("offline", notifyListener, { signal: abortController.signal });
    const unsubscribe = subscribeToDeviceValue("isOnline", notifyListener);
    notifyListener();
    return () => {
      abortController.abort();
      unsubscribe();
    };
  },
};

/** Fails requests while the simulated phone has no network. */
export const httpAdapter: AxiosAdapter = (config) =>
  isOnline()
    ? getAdapter("xhr")(config)
    : Promise.reject(new AxiosError("Network Error", AxiosError.ERR_NETWORK, config));
