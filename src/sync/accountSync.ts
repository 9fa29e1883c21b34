import { ALL_TAGS } from "../api/cacheTags";
import { generatedApi, type RenewedToken } from "../api/generated";
import { languageSelected, languageSynced } from "../store/preferencesSlice";
import { accountReceived, tokenRenewed } from "../store/sessionSlice";
import { persistToken } from "../store/sessionThunks";
import { DAY_MS } from "../utils/dates";
import { isResumption, type SessionContext } from "./sessionContext";

async function renewToken({ store, client, signal }: SessionContext): Promise<void> {
  // The absolute difference also covers a clock that was set back.
  if (Math.abs(Date.now() - store.getState().session.tokenReceivedAt) < DAY_MS) return;
  const { data } = await client.post<RenewedToken>("/auth/token", undefined, { signal });
  if (!data.token) return;
  store.dispatch(tokenRenewed({ token: data.token, tokenReceivedAt: Date.now() }));
  await store.dispatch(persistToken(data.token));
}

async function sendLanguage({ store, client, signal }: SessionContext): Promise<void> {
  const { languageCode, isLanguageSynced } = store.getState().preferences;
  if (!languageCode || isLanguageSynced) return;
  await client.patch("/me", { languageCode }, { signal });
  store.dispatch(languageSynced(languageCode));
}

/** Keeps the stored account and token current, and the server's copy of the language. */
export function startAccountSync(context: SessionContext): void {
  const { store } = context;
  const { getAccount } = generatedApi.endpoints;

  /** A failed request is repeated at the next resumption. */
  function sendPendingRequests(): void {
    void Promise.allSettled([renewToken(context), sendLanguage(context)]);
  }

  context.addListener(getAccount.matchFulfilled, ({ payload: account }) => {
    store.dispatch(accountReceived(account));
    // A new role clears the cached data, including responses that arrived just before this one.
    if (account.role !== context.account.role) {
      store.dispatch(generatedApi.util.invalidateTags(ALL_TAGS));
    }
  });
  context.addListener(languageSelected.match, sendPendingRequests);
  context.addListener(isResumption, sendPendingRequests);
  context.addCleanup(store.dispatch(getAccount.initiate()).unsubscribe);
  sendPendingRequests();
}
