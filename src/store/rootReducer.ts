import { combineSlices, type UnknownAction } from "@reduxjs/toolkit";

import { generatedApi } from "../api/generated";
import { notificationsSlice } from "../notifications/notificationsSlice";
import { stateRestored } from "./actions";
import { connectivitySlice } from "./connectivitySlice";
import { draftsSlice } from "./draftsSlice";
import { leadCacheSlice } from "./leadCacheSlice";
import { outboxSlice } from "./outboxSlice";
import { outboxStatusSlice } from "./outboxStatusSlice";
import { preferencesSlice } from "./preferencesSlice";
import { sessionSlice } from "./sessionSlice";
import { summaryCacheSlice } from "./summaryCacheSlice";

const sliceReducer = combineSlices(
  generatedApi,
  connectivitySlice,
  draftsSlice,
  leadCacheSlice,
  notificationsSlice,
  outboxSlice,
  outboxStatusSlice,
  preferencesSlice,
  sessionSlice,
  summaryCacheSlice,
);

export type RootState = ReturnType<typeof sliceReducer>;

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  const nextState = sliceReducer(state, action);
  if (stateRestored.match(action)) return { ...nextState, ...action.payload };

  const previousAccount = state?.session.account;
  const { account } = nextState.session;
  if (account?.id === previousAccount?.id && account?.role === previousAccount?.role) {
    return nextState;
  }
  // Server data belongs to the user and role that fetched it.
  return {
    ...nextState,
    leadCache: leadCacheSlice.getInitialState(),
    outboxStatus: outboxStatusSlice.getInitialState(),
    summaryCache: summaryCacheSlice.getInitialState(),
  };
}
