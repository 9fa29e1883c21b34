import { createAction, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { ApiError } from "../api/apiError";
import type { ConfirmedRecord } from "../sync/outboxEntry";
import { entryConfirmed } from "./actions";

/** The part of the outbox's state that is not persisted. */
interface OutboxStatusState {
  /** Entries whose write to storage has not finished. They may still be rolled back. */
  unstoredIds: string[];
  /** The entry being sent. `uploadPercent` is null for an entry that uploads nothing. */
  attempt: { id: string; uploadPercent: number | null } | null;
  /** By entry ID, the retryable error of the last attempt. */
  retryErrors: Record<string, ApiError>;
  /** Shown until a response that includes them arrives. */
  confirmedRecords: ConfirmedRecord[];
}

const initialState: OutboxStatusState = {
  unstoredIds: [],
  attempt: null,
  retryErrors: {},
  confirmedRecords: [],
};

export const outboxStatusSlice = createSlice({
  name: "outboxStatus",
  initialState,
  reducers: {
    writeStarted(state, { payload: id }: PayloadAction<string>) {
      state.unstoredIds.push(id);
    },
    writeFinished(state, { payload: id }: PayloadAction<string>) {
      state.unstoredIds = state.unstoredIds.filter((unstoredId) => unstoredId !== id);
    },
    attemptStarted(state, { payload: id }: PayloadAction<string>) {
      state.attempt = { id, uploadPercent: null };
    },
    uploadProgressed({ attempt }, { payload: uploadPercent }: PayloadAction<number>) {
      if (attempt) attempt.uploadPercent = uploadPercent;
    },
    attemptFinished(
      state,
      { payload }: PayloadAction<{ id: string; retryError: ApiError | null }>,
    ) {
      state.attempt = null;
      if (payload.retryError) state.retryErrors[payload.id] = payload.retryError;
      else delete state.retryErrors[payload.id];
    },
  },
  extraReducers: (builder) => {
    builder.addCase(entryConfirmed, (state, { payload }) => {
      state.confirmedRecords.push(payload);
    });
  },
  selectors: {
    selectConfirmedRecords: (state) => state.confirmedRecords,
    selectIsSending: (state) => state.attempt !== null,
  },
});

/** Sends the outbox now, whatever the backoff timer and the reported connectivity are. */
export const syncRequested = createAction("outboxStatus/syncRequested");

export const { writeStarted, writeFinished, attemptStarted, uploadProgressed, attemptFinished } =
  outboxStatusSlice.actions;
export const { selectConfirmedRecords, selectIsSending } = outboxStatusSlice.selectors;
