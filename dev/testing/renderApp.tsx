import { act, render } from "@testing-library/react-native";
import { toast } from "sonner-native";

import type { Account, LanguageCode } from "../../src/api/generated";
import { App } from "../../src/App";
import { subscribeToLanguage } from "../../src/i18n/i18n";
import { navigationRef } from "../../src/navigation/navigationRef";
import { createRuntime, type Runtime } from "../../src/runtime";
import { languageSelected } from "../../src/store/preferencesSlice";
import { completeSignIn } from "../../src/store/sessionThunks";
import { FakeApi } from "../api/FakeApi";
import { createFakeServices } from "../fakes/createFakeServices";
import { startFakeClock } from "./fakeClock";

interface Options {
  /** Overrides of the signed-in account, or null to start signed out. */
  account?: Partial<Account> | null;
  /** Null for a first launch. */
  languageCode?: LanguageCode | null;
  api?: FakeApi;
  services?: ReturnType<typeof createFakeServices>;
}

const runtimes: Runtime[] = [];

beforeEach(startFakeClock);
afterEach(() => {
  runtimes.splice(0).forEach((runtime) => runtime.stop());
  toast.dismiss();
  jest.clearAllTimers();
});

/** Runs timers, pending promises and the renders that they cause. */
export async function advanceTime(durationMs = 100) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function openScreen(...route: Parameters<typeof navigationRef.navigate>) {
  act(() => navigationRef.navigate(...route));
  await advanceTime();
}

/** Renders the whole app on fake services and the in-memory API, under fake timers. */
export async function renderApp({
  account = {},
  languageCode = "en",
  api = new FakeApi(),
  services = createFakeServices(api.transport),
}: Options = {}) {
  const runtime = createRuntime(services);
  const { store } = runtime;
  runtimes.push(runtime);
  subscribeToLanguage(store, services.device);
  await runtime.start();
  if (languageCode) store.dispatch(languageSelected(languageCode));
  if (account)
    await Promise.all([store.dispatch(completeSignIn(api.signIn(account))), advanceTime()]);
  render(<App store={store} services={services} />);
  await advanceTime();
  return { api, services, runtime, store };
}
