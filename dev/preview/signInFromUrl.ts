import type { LanguageCode } from "../../src/api/generated";
import type { Services } from "../../src/services/services";
import { languageSelected, selectLanguageCode } from "../../src/store/preferencesSlice";
import { completeSignIn, endSession, restoreState } from "../../src/store/sessionThunks";
import { createStoreContext } from "../../src/store/store";

/** For `/?login=<10 digits>&language=<code>`, persists that user's session before the app starts. */
export async function signInFromUrl(services: Services): Promise<void> {
  const query = new URLSearchParams(window.location.search);
  const nationalNumber = query.get("login");
  if (!nationalNumber) return;
  window.history.replaceState(null, "", "/");

  const { store, client } = createStoreContext(services);
  await store.dispatch(restoreState());
  await store.dispatch(endSession(null));
  await services.notifications.clearAll();

  const languageCode = query.get("language") ?? selectLanguageCode(store.getState()) ?? "en";
  store.dispatch(languageSelected(languageCode as LanguageCode));
  const { data } = await client.post<{ token: string }>("/dev/tokens", {
    phone: `+91${nationalNumber}`,
  });
  await store.dispatch(completeSignIn({ token: data.token, status: "active" }));
}
