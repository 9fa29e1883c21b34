import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { ApiError } from "../api/apiError";
import { listAttachments, type OutboxEntry } from "../sync/outboxEntry";
import type { Attachment } from "../types/attachment";
import { accountDeleted, entryConfirmed } from "./actions";
import type { RootState } from "./rootReducer";
import { selectUserId } from "./sessionSlice";

interface OutboxState {
  /** The entries of every user of this phone, in the order in which they were saved. */
  entries: OutboxEntry[];
}

const initialState: OutboxState = { entries: [] };

function findAttachments({ entries }: OutboxState, entryId: string): Attachment[] {
  const entry = entries.find(({ id }) => id === entryId);
  return entry ? listAttachments(entry).map(({ attachment }) => attachment) : [];
}

export const outboxSlice = createSlice({
  name: "outbox",
  initialState,
  reducers: {
    /** An entry that replaces one with the same ID keeps its position in the sequence. */
    entrySaved({ entries }, { payload: entry }: PayloadAction<OutboxEntry>) {
      const index = entries.findIndex(({ id }) => id === entry.id);
      if (index === -1) entries.push(entry);
      else entries[index] = entry;
    },
    entriesRemoved(state, { payload: ids }: PayloadAction<string[]>) {
      state.entries = state.entries.filter(({ id }) => !ids.includes(id));
    },
    entryErrorChanged(state, { payload }: PayloadAction<{ id: string; error: ApiError | null }>) {
      const entry = state.entries.find(({ id }) => id === payload.id);
      if (entry) entry.error = payload.error;
    },
    attachmentUploaded(
      state,
      { payload }: PayloadAction<{ id: string; fileName: string; url: string }>,
    ) {
      for (const attachment of findAttachments(state, payload.id)) {
        if (attachment.file?.name === payload.fileName) attachment.url = payload.url;
      }
    },
    /** Makes the next attempt upload the entry's local files again. */
    uploadsExpired(state, { payload: id }: PayloadAction<string>) {
      for (const attachment of findAttachments(state, id)) {
        if (attachment.file) attachment.url = null;
      }
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(entryConfirmed, (state, { payload: { record } }) => {
        state.entries = state.entries.filter(({ id }) => id !== record.id);
      })
      .addCase(accountDeleted, (state, { payload: deletedUserId }) => {
        state.entries = state.entries.filter(({ userId }) => userId !== deletedUserId);
      });
  },
});

export const { entrySaved, entriesRemoved, entryErrorChanged, attachmentUploaded, uploadsExpired } =
  outboxSlice.actions;

/** The signed-in user's entries, in sequence order. */
export const selectOutboxEntries = createSelector(
  [(state: RootState) => state.outbox.entries, selectUserId],
  (entries, userId) => entries.filter((entry) => entry.userId === userId),
);

export const selectEntriesByLead = createSelector([selectOutboxEntries], (entries) => {
  const entriesByLead = new Map<string, OutboxEntry[]>();
  for (const entry of entries) {
    entriesByLead.set(entry.lead.id, [...(entriesByLead.get(entry.lead.id) ?? []), entry]);
  }
  return entriesByLead;
});

const NO_ENTRIES: OutboxEntry[] = [];

export function selectLeadEntries(state: RootState, leadId: string): OutboxEntry[] {
  return selectEntriesByLead(state).get(leadId) ?? NO_ENTRIES;
}

export function selectOutboxEntry(state: RootState, entryId?: string): OutboxEntry | undefined {
  return selectOutboxEntries(state).find(({ id }) => id === entryId);
}

export function selectOutboxCount(state: RootState): number {
  return selectOutboxEntries(state).length;
}

export const selectFailedEntries = createSelector([selectOutboxEntries], (entries) =>
  entries.filter(({ error }) => error),
);

/** The entries that can never be sent once `entry` is discarded. */
export function selectDependentEntries(state: RootState, entry: OutboxEntry): OutboxEntry[] {
  // After an ID conflict the server does have the lead.
  if (entry.kind !== "lead" || entry.error?.code === "id_conflict") return NO_ENTRIES;
  return selectLeadEntries(state, entry.id).filter(({ id }) => id !== entry.id);
}
