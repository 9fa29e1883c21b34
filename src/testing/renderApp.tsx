import { act, render } from "@testing-library/react-native";
import { toast } from "sonner-native";

import { FakeApi } from "../../dev/api/FakeApi";
import { createFakeServices } from "../../dev/fakes/createFakeServices";
import type { Account, LanguageCode } from "../api/generated";
import { App } from "../App";
import { subscribeToLanguage } from "../i18n/i18n";
import { navigationRef } from "../navigation/navigationRef";
import { createRuntime, type Runtime } from "../runtime";
import { languageSelected } from "../store/preferencesSlice";
import { completeSignIn } from "../store/sessionThunks";

interface Options {
  /** Overrides of the signed-in account, or null to start signed out. */
  account?: Partial<Account> | null;
  /** Null for a first launch. */
  languageCode?: LanguageCode | null;
  api?: FakeApi;
  services?: ReturnType<typeof createFakeServices>;
}

const runtimes: Runtime[] = [];

beforeEach(() => void jest.useFakeTimers());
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
