import type { Runtime } from "../runtime";
import type { Services } from "../services/services";
import { networkChanged } from "../store/connectivitySlice";

/** The task uses the UI's runtime, so there is never a second outbox processor. */
export function defineBackgroundSync(runtime: Runtime, services: Services): void {
  services.backgroundTask.defineTask(async () => {
    await runtime.start();
    // iOS reports no network change to a suspended app.
    runtime.store.dispatch(networkChanged(await services.connectivity.fetchIsOnline()));
    await Promise.all([runtime.syncNotifications(), runtime.drainOutbox()]);
  });
}
