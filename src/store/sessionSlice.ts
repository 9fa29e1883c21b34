import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";
import { copyWithStructuralSharing } from "@reduxjs/toolkit/query";

import type { ApiError } from "../api/apiError";
import { generatedApi, type Account } from "../api/generated";

type SessionPhase =
  "restoring" | "storage_error" | "signed_out" | "unregistered" | "signed_in" | "disabled";

interface Credentials {
  userId: string;
  token: string;
}

interface SessionState {
  phase: SessionPhase;
  /** Non-null exactly when `phase` is "signed_in". */
  account: Account | null;
  /** Persisted in secure storage, never with the rest of this slice. */
  token: string | null;
  /** The device's clock, in milliseconds, when `token` was received. */
  tokenReceivedAt: number;
  /** The number whose code was verified. It identifies a user who has no account yet. */
  verifiedPhone: string | null;
  /** Set when `phase` is "disabled". */
  supportContact: string | null;
  /** Lets a disabled user delete their account until the app exits. Never persisted. */
  disabledUser: Credentials | null;
}

const initialState: SessionState = {
  phase: "restoring",
  account: null,
  token: null,
  tokenReceivedAt: 0,
  verifiedPhone: null,
  supportContact: null,
  disabledUser: null,
};

interface ReceivedToken {
  token: string;
  tokenReceivedAt: number;
}

function getCredentials({ account, token, disabledUser }: SessionState): Credentials | null {
  return account && token ? { userId: account.id, token } : disabledUser;
}

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    restorationFailed(state) {
      state.phase = "storage_error";
    },
    /** A null `account` starts the session of an unregistered phone number. */
    sessionStarted: (
      { verifiedPhone },
      { payload }: PayloadAction<ReceivedToken & { account: Account | null }>,
    ): SessionState => ({
      ...initialState,
      ...payload,
      verifiedPhone,
      phase: payload.account ? "signed_in" : "unregistered",
    }),
    /** The payload is the 401 error that ended the session, or null after a sign-out. */
    sessionEnded(state, { payload: error }: PayloadAction<ApiError | null>): SessionState {
      if (error?.code !== "inactive") return { ...initialState, phase: "signed_out" };
      const { supportContact, userId, deletionToken } = error.params;
      return {
        ...initialState,
        phase: "disabled",
        supportContact: String(supportContact),
        disabledUser:
          typeof deletionToken === "string"
            ? { userId: String(userId), token: deletionToken }
            : getCredentials(state),
      };
    },
    tokenRenewed: (state, { payload }: PayloadAction<ReceivedToken>) => ({ ...state, ...payload }),
    accountReceived(state, { payload: account }: PayloadAction<Account>) {
      if (state.account?.id !== account.id) return;
      state.account = copyWithStructuralSharing(original(state.account), account);
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(generatedApi.endpoints.verifyOtp.matchFulfilled, (state, { meta }) => {
      state.verifiedPhone = meta.arg.originalArgs.otpVerification.phone;
    });
  },
  selectors: {
    selectSessionPhase: (state) => state.phase,
    selectIsRestored: ({ phase }) => phase !== "restoring" && phase !== "storage_error",
    selectAccount: (state) => state.account,
    selectUserId: (state) => state.account?.id ?? null,
    selectToken: (state) => state.token,
    selectCredentials: getCredentials,
    selectSupportContact: (state) => state.supportContact,
  },
});

export const { restorationFailed, sessionStarted, sessionEnded, tokenRenewed, accountReceived } =
  sessionSlice.actions;
export const {
  selectSessionPhase,
  selectIsRestored,
  selectAccount,
  selectUserId,
  selectToken,
  selectCredentials,
  selectSupportContact,
} = sessionSlice.selectors;
