import { combineSlices, createAction, type UnknownAction } from "@reduxjs/toolkit";

import { baseApi } from "../api/baseApi";
import { connectivitySlice } from "./connectivitySlice";
import { preferencesSlice } from "./preferencesSlice";
import { sessionSlice } from "./sessionSlice";

const sliceReducer = combineSlices(baseApi, connectivitySlice, preferencesSlice, sessionSlice);

export type RootState = ReturnType<typeof sliceReducer>;

/** Replaces the slices in the payload with their state from storage. */
export const stateRestored = createAction<Partial<RootState>>("stateRestored");

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  const nextState = sliceReducer(state, action);
  return stateRestored.match(action) ? { ...nextState, ...action.payload } : nextState;
}
