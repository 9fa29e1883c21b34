import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { LanguageCode } from "../api/generated";
import { sessionStarted } from "./sessionSlice";

interface PreferencesState {
  /** Null until the first-launch language picker is confirmed. */
  languageCode: LanguageCode | null;
  /** Whether the signed-in user's account on the server has `languageCode`. */
  isLanguageSynced: boolean;
}

const initialState: PreferencesState = { languageCode: null, isLanguageSynced: false };

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    languageSelected(state, { payload }: PayloadAction<LanguageCode>) {
      state.languageCode = payload;
      state.isLanguageSynced = false;
    },
    languageSynced(state, { payload }: PayloadAction<LanguageCode>) {
      state.isLanguageSynced = state.languageCode === payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionStarted, (state, { payload }) => {
      state.isLanguageSynced = state.languageCode === payload.account?.languageCode;
    });
  },
  selectors: {
    selectLanguageCode: (state) => state.languageCode,
  },
});

export const { languageSelected, languageSynced } = preferencesSlice.actions;
export const { selectLanguageCode } = preferencesSlice.selectors;
