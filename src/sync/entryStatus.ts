import type { ApiError } from "../api/apiError";
import { selectIsOnline } from "../store/connectivitySlice";
import { selectLeadEntries } from "../store/outboxSlice";
import type { RootState } from "../store/rootReducer";
import type { OutboxEntry } from "./outboxEntry";

export interface EntryStatus {
  phase:
    | "failed"
    | "uploading"
    | "sending"
    | "afterLead"
    | "afterEntry"
    | "offline"
    | "retrying"
    | "queued";
  uploadPercent?: number;
  error?: ApiError;
}

export function selectEntryStatus(state: RootState, entry: OutboxEntry): EntryStatus {
  const { attempt, retryErrors } = state.outboxStatus;
  if (entry.error) return { phase: "failed", error: entry.error };
  // Kept during the next attempt, so that the entry's buttons and their sheet stay on screen.
  const error = retryErrors[entry.id];
  if (attempt?.id === entry.id) {
    const { uploadPercent } = attempt;
    if (uploadPercent === null) return { phase: "sending", error };
    return { phase: "uploading", uploadPercent, error };
  }

  const [firstEntry = entry] = selectLeadEntries(state, entry.lead.id);
  if (firstEntry.id !== entry.id) {
    return { phase: firstEntry.kind === "lead" ? "afterLead" : "afterEntry" };
  }
  if (!selectIsOnline(state)) return { phase: "offline" };
  return error ? { phase: "retrying", error } : { phase: "queued" };
}

/** Whether editing the entry can remove `error`. Otherwise its cause is on the server. */
export function isFixable({ status, params }: ApiError): boolean {
  return "field" in params || status === 413 || status === 422;
}
