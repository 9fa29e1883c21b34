import type { Attachment } from "../types/attachment";
import { createClientError, toApiError } from "./apiError";
import { baseApi, type ApiContext } from "./baseApi";
import { uploadFile } from "./uploadFile";

const CSV_TIMEOUT_MS = 300_000;

interface CsvRequest {
  url: string;
  params: object;
  fileName: string;
}

const fileApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** Resolves to the attachment's URL, and uploads its file if it has none yet. */
    uploadAttachment: build.mutation<string, Attachment>({
      async queryFn({ file, url }, { extra, signal }) {
        if (url) return { data: url };
        if (!file) return { error: createClientError("file_missing") };
        try {
          return { data: await uploadFile(extra as ApiContext, file, { signal }) };
        } catch (error) {
          return { error: toApiError(error) };
        }
      },
    }),

    /** Downloads a CSV file as bytes, which keeps its byte order mark, and opens the share sheet. */
    shareCsv: build.mutation<null, CsvRequest>({
      async queryFn({ url, params, fileName }, { extra, signal }) {
        const { client, services } = extra as ApiContext;
        try {
          const { data } = await client.get<ArrayBuffer>(url, {
            params,
            signal,
            timeout: CSV_TIMEOUT_MS,
            responseType: "arraybuffer",
            // An error response is JSON.
            transformResponse: (body: ArrayBuffer, headers) =>
              headers.get("content-type") === "application/json"
                ? JSON.parse(new TextDecoder().decode(body))
                : body,
          });
          await services.fileSharing.shareCsv(fileName, new Uint8Array(data));
          return { data: null };
        } catch (error) {
          return { error: toApiError(error) };
        }
      },
    }),
  }),
});

export const { useUploadAttachmentMutation, useShareCsvMutation } = fileApi;
