import { createClientError, isRetryable, toApiError, type ApiError } from "../api/apiError";
import { uploadFile } from "../api/uploadFile";
import { entryConfirmed } from "../store/actions";
import { selectCachedLeadsById } from "../store/leadCacheSlice";
import {
  attachmentUploaded,
  entryErrorChanged,
  selectOutboxEntry,
  uploadsExpired,
} from "../store/outboxSlice";
import { uploadProgressed } from "../store/outboxStatusSlice";
import { releaseEntryFiles } from "../store/outboxThunks";
import { buildRecordRequest, listAttachments, type OutboxEntry } from "./outboxEntry";
import type { SessionContext } from "./sessionContext";

/** Whether the server has deleted an upload whose file is still on the phone. */
function isExpiredUpload(entry: OutboxEntry, { code, params }: ApiError): boolean {
  return (
    code === "media_not_found" &&
    listAttachments(entry).some(
      ({ field, attachment }) => field === params.field && attachment.file,
    )
  );
}

/** Stores each URL as soon as its upload finishes, so that a later attempt resumes after it. */
async function uploadAttachments(context: SessionContext, entry: OutboxEntry): Promise<void> {
  const { store, persistence, signal } = context;
  const attachments = listAttachments(entry);

  for (const [index, { field, attachment }] of attachments.entries()) {
    if (attachment.url) continue;
    const onProgress = (fraction: number): void => {
      store.dispatch(uploadProgressed(Math.round((100 * (index + fraction)) / attachments.length)));
    };
    onProgress(0);
    try {
      if (!attachment.file) throw createClientError("file_missing");
      const url = await uploadFile(context, attachment.file, { signal, onProgress });
      store.dispatch(attachmentUploaded({ id: entry.id, fileName: attachment.file.name, url }));
    } catch (cause) {
      const error = toApiError(cause);
      throw error.code === "unknown_error"
        ? cause
        : { ...error, params: { ...error.params, field } };
    }
    // Sending continues after a failed write: it is what frees a full storage.
    await persistence.flushSlices(["outbox"]);
  }
}

async function postRecord(context: SessionContext, id: string): Promise<void> {
  const { store, client, persistence, signal } = context;
  // The stored entry has the uploaded URLs, and is absent if the user has discarded it meanwhile.
  const entry = selectOutboxEntry(store.getState(), id);
  if (!entry) return;
  const { url, body } = buildRecordRequest(entry);
  const { data: record } = await client.post(url, body, { signal });
  if (record?.id !== id) throw createClientError("invalid_response");

  const confirmedRecord = { kind: entry.kind, record, confirmedAt: performance.now() };
  const cachedLead = selectCachedLeadsById(store.getState()).get(entry.lead.id);
  store.dispatch(entryConfirmed(confirmedRecord, cachedLead));
  // The cache now has the phone's only copy, and its write timer does not run in the background.
  await persistence.flushSlices();
  await store.dispatch(releaseEntryFiles([entry]));
}

/**
 * Makes one attempt to send `entry`. Resolves to the error if the attempt should be repeated, and
 * to null if the entry is now confirmed or marked for the user.
 */
export async function sendEntry(
  context: SessionContext,
  entry: OutboxEntry,
): Promise<ApiError | null> {
  const { store, services } = context;
  try {
    await uploadAttachments(context, entry);
    await postRecord(context, entry.id);
    return null;
  } catch (cause) {
    const error = toApiError(cause);
    if (error.code === "unknown_error") services.crashReporter.recordError(cause);
    if (isRetryable(error)) return error;
    if (isExpiredUpload(entry, error)) {
      store.dispatch(uploadsExpired(entry.id));
      return error;
    }
    store.dispatch(entryErrorChanged({ id: entry.id, error }));
    return null;
  }
}
