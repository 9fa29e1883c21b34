import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { App } from "./App";
import { subscribeToLanguage } from "./i18n/i18n";
import { defineBackgroundSync } from "./notifications/backgroundSync";
import { createRuntime } from "./runtime";
import type { Services } from "./services/services";

/** Starts the data layer and registers the UI, which a background launch never mounts. */
export function startApp(services: Services): void {
  void preventAutoHideAsync();
  const runtime = createRuntime(services);
  subscribeToLanguage(runtime.store, services.device);
  defineBackgroundSync(runtime, services);
  void runtime.start();
  registerRootComponent(() => <App store={runtime.store} services={services} />);
}
