import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export const connectivitySlice = createSlice({
  name: "connectivity",
  initialState: { isOnline: true, isForeground: true },
  reducers: {
    networkChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
    },
    foregroundChanged(state, { payload: isForeground }: PayloadAction<boolean>) {
      state.isForeground = isForeground;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectIsForeground: (state) => state.isForeground,
  },
});

export const { networkChanged, foregroundChanged } = connectivitySlice.actions;
export const { selectIsOnline, selectIsForeground } = connectivitySlice.selectors;
