import type { LocalFile } from "../types/attachment";
import { createClientError } from "./apiError";
import type { ApiContext } from "./baseApi";
import type { UploadResult } from "./generated";

/** A slow upload may take any time; one that transfers nothing for this long is aborted. */
const NO_PROGRESS_TIMEOUT_MS = 60_000;
const SOCKET_BUFFER_BYTES = 500_000;
/** 16 kbit/s, a weak 2G uplink. */
const MIN_BYTES_PER_MS = 2;

/** Progress counts the bytes written to the socket, whose buffer can hold a whole photo. */
function getNoProgressTimeoutMs(writtenBytes: number): number {
  return NO_PROGRESS_TIMEOUT_MS + Math.min(writtenBytes, SOCKET_BUFFER_BYTES) / MIN_BYTES_PER_MS;
}

interface UploadOptions {
  signal: AbortSignal;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Resolves to the file's URL on the server. */
export async function uploadFile(
  { client, services: { files } }: ApiContext,
  file: LocalFile,
  { signal, onProgress }: UploadOptions,
): Promise<string> {
  if (!(await files.hasFile(file))) throw createClientError("file_missing");
  const form = new FormData();
  form.append("file", await files.createUploadPart(file));

  const controller = new AbortController();
  const abortUpload = (): void => controller.abort();
  let timer = setTimeout(abortUpload, NO_PROGRESS_TIMEOUT_MS);
  signal.addEventListener("abort", abortUpload);
  if (signal.aborted) abortUpload();

  try {
    const { data } = await client.post<UploadResult | null>("/media", form, {
      headers: { "Content-Type": "multipart/form-data" },
      signal: controller.signal,
      timeout: 0,
      onUploadProgress({ loaded, progress = 0 }) {
        clearTimeout(timer);
        timer = setTimeout(abortUpload, getNoProgressTimeoutMs(loaded));
        onProgress?.(progress);
      },
    });
    if (!data?.url) throw createClientError("invalid_response");
    return data.url;
  } finally {
    clearTimeout(timer);
    signal.removeEventListener("abort", abortUpload);
  }
}
