import { createClientError } from "../api/apiError";
import { createOutboxEntry, type EntryContent, type OutboxEntry } from "../sync/outboxEntry";
import { copyJson } from "./copyJson";
import { deleteUnreferencedFiles, listReferencedFileNames } from "./fileThunks";
import {
  entriesRemoved,
  entrySaved,
  selectDependentEntries,
  selectOutboxEntry,
} from "./outboxSlice";
import { writeFinished, writeStarted } from "./outboxStatusSlice";
import { selectUserId } from "./sessionSlice";
import type { AppThunk } from "./store";

/**
 * Resolves to the record's ID once its entry is in storage. After a failed write it restores the
 * previous outbox and rejects with "storage_error". `replacedId` names an entry to replace.
 */
export function saveEntry(content: EntryContent, replacedId?: string): AppThunk<string> {
  return async (dispatch, getState, { services, persistence }) => {
    const userId = selectUserId(getState());
    if (!userId) throw new Error('saveEntry requires the session phase "signed_in".');
    const id = replacedId ?? services.device.generateId();
    const replacedEntry = selectOutboxEntry(getState(), id);

    dispatch(writeStarted(id));
    dispatch(entrySaved(copyJson(createOutboxEntry(id, userId, content))));
    const isStored = await persistence.flushSlices(["outbox"]);
    if (!isStored) dispatch(replacedEntry ? entrySaved(replacedEntry) : entriesRemoved([id]));
    dispatch(writeFinished(id));

    if (!isStored) throw createClientError("storage_error");
    return id;
  };
}

/** Deletes the files of removed entries, once a restart can no longer restore those entries. */
export function releaseEntryFiles(removedEntries: OutboxEntry[]): AppThunk {
  return async (dispatch, _getState, { persistence }) => {
    if (await persistence.flushSlices(["outbox", "drafts"])) {
      await dispatch(deleteUnreferencedFiles(listReferencedFileNames(removedEntries)));
    }
  };
}

export function discardEntry(entry: OutboxEntry): AppThunk {
  return async (dispatch, getState) => {
    const entries = [entry, ...selectDependentEntries(getState(), entry)];
    dispatch(entriesRemoved(entries.map(({ id }) => id)));
    await dispatch(releaseEntryFiles(entries));
  };
}
