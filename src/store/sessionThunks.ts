import type { ApiError } from "../api/apiError";
import { baseApi } from "../api/baseApi";
import { createAuthorizationHeaders } from "../api/client";
import type { Account, SignInResult } from "../api/generated";
import { deleteUnreferencedFiles } from "./fileThunks";
import { accountDeleted, stateRestored } from "./actions";
import {
  restorationFailed,
  selectCredentials,
  selectIsRestored,
  sessionEnded,
  sessionStarted,
} from "./sessionSlice";
import type { AppThunk } from "./store";

/** Loads the persisted state and the token. Dispatch it again to retry after "storage_error". */
export function restoreState(): AppThunk {
  return async (dispatch, getState, { services, persistence }) => {
    if (selectIsRestored(getState())) return;
    const storedValues = await Promise.all([
      persistence.readState(getState()),
      services.tokenStorage.getToken(),
    ]).catch((error) => services.crashReporter.recordError(error));

    // A concurrent call finished first, and the state may have changed since this read.
    if (selectIsRestored(getState())) return;
    if (!storedValues) return void dispatch(restorationFailed());

    const [state, token] = storedValues;
    const { phase } = state.session;
    if (token && (phase === "signed_in" || phase === "unregistered")) {
      dispatch(stateRestored({ ...state, session: { ...state.session, token } }));
      return;
    }
    // A token without a session is ignored: the iOS keychain outlives an uninstall.
    const session = { ...state.session, account: null };
    session.phase = phase === "disabled" ? phase : "signed_out";
    dispatch(stateRestored({ ...state, session }));
  };
}

/** Starts the session of a verify or registration response. Rejects with an `ApiError`. */
export function completeSignIn({ token, status }: Omit<SignInResult, "role">): AppThunk {
  return async (dispatch, _getState, { services, client, persistence }) => {
    const headers = createAuthorizationHeaders(token);
    const account =
      status === "unregistered" ? null : (await client.get<Account>("/me", { headers })).data;

    // In this order, no interruption leaves one user's token stored beside another's account.
    await services.tokenStorage.deleteToken();
    dispatch(sessionStarted({ token, tokenReceivedAt: Date.now(), account }));
    if (await persistence.flushSlices()) await dispatch(persistToken(token));
  };
}

/** After a failed write the session continues, and lasts until the app exits. */
export function persistToken(token: string): AppThunk {
  return (_dispatch, _getState, { services }) =>
    services.tokenStorage
      .setToken(token)
      .catch((error) => services.crashReporter.recordError(error));
}

/** Clears the token and all server data. The outbox, drafts and preferences are kept. */
export function endSession(error: ApiError | null): AppThunk {
  return async (dispatch, _getState, { services, persistence }) => {
    dispatch(sessionEnded(error));
    dispatch(baseApi.util.resetApiState());
    await Promise.all([
      services.tokenStorage.deleteToken(),
      services.imageCache.clear(),
      persistence.flushSlices(),
    ]).catch((cause) => services.crashReporter.recordError(cause));
  };
}

/** Works offline, where the token is deleted from the phone without being revoked. */
export function signOut(): AppThunk {
  return async (dispatch, getState, { client }) => {
    if (getState().session.account) client.post("/auth/sign-out").catch(() => undefined);
    await dispatch(endSession(null));
  };
}

/** Deletes the account on the server, then everything of it on the phone. */
export function deleteAccount(): AppThunk {
  return async (dispatch, getState, { client }) => {
    const credentials = selectCredentials(getState());
    if (!credentials)
      throw new Error("deleteAccount requires a signed-in or disabled user's token.");
    await client.delete("/me", { headers: createAuthorizationHeaders(credentials.token) });
    dispatch(accountDeleted(credentials.userId));
    await dispatch(endSession(null));
    await dispatch(deleteUnreferencedFiles());
  };
}
