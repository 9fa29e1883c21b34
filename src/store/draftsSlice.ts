import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { accountDeleted } from "./actions";
import { copyJson } from "./copyJson";
import { listReferencedFileNames } from "./fileThunks";
import type { RootState } from "./rootReducer";
import type { AppThunk } from "./store";

/** A sale draft whose lead has closed is never opened again, so the oldest drafts are evicted. */
const MAX_DRAFT_COUNT = 100;

interface DraftKey {
  ownerId: string | null;
  key: string;
}

interface Draft extends DraftKey {
  values: unknown;
}

/** The drafts of every user of this phone, least recently edited first. */
const initialState: { items: Draft[] } = { items: [] };

function isSameDraft(first: DraftKey, second: DraftKey): boolean {
  return first.ownerId === second.ownerId && first.key === second.key;
}

export const draftsSlice = createSlice({
  name: "drafts",
  initialState,
  reducers: {
    draftChanged(state, { payload }: PayloadAction<Draft>) {
      const drafts = state.items.filter((draft) => !isSameDraft(draft, payload));
      if (payload.values !== undefined) drafts.push(payload);
      state.items = drafts.slice(-MAX_DRAFT_COUNT);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(accountDeleted, (state, { payload: userId }) => {
      state.items = state.items.filter(({ ownerId }) => ownerId !== userId);
    });
  },
});

/** Undefined `values` delete the draft. Resolves to false if the write to storage failed. */
export function writeDraft(draft: Draft): AppThunk<boolean> {
  return (dispatch, _getState, { persistence }) => {
    dispatch(draftsSlice.actions.draftChanged(copyJson(draft)));
    return persistence.flushSlices(["drafts"]);
  };
}

/**
 * A kill right after a save leaves the form's draft beside its outbox entry. Each file belongs to
 * one form, so a draft that shares a file with an entry has been saved.
 */
export function deleteSubmittedDrafts(): AppThunk {
  return async (dispatch, getState) => {
    const { drafts, outbox } = getState();
    const entryFileNames = new Set(listReferencedFileNames(outbox));
    const submittedDrafts = drafts.items.filter(({ values }) =>
      listReferencedFileNames(values).some((name) => entryFileNames.has(name)),
    );
    await Promise.all(
      submittedDrafts.map((draft) => dispatch(writeDraft({ ...draft, values: undefined }))),
    );
  };
}

export function selectDraftOwnerId({ session }: RootState): string | null {
  return session.account?.id ?? session.verifiedPhone;
}

export function selectDraftValues(state: RootState, key: string | null): unknown {
  if (key === null) return undefined;
  const draftKey = { ownerId: selectDraftOwnerId(state), key };
  return state.drafts.items.find((draft) => isSameDraft(draft, draftKey))?.values;
}
