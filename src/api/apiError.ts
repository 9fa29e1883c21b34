import { isAxiosError } from "axios";

import type { ErrorCode } from "./generated";

/** Failures that the server did not report. */
type ClientErrorCode =
  "network_error" | "invalid_response" | "storage_error" | "file_missing" | "unknown_error";

export interface ApiError {
  /** The HTTP status, or null when the API sent no response. */
  status: number | null;
  code: ErrorCode | ClientErrorCode;
  /** An error about an input field names its dotted path in `field`. */
  params: Record<string, unknown>;
}

export function createClientError(
  code: ClientErrorCode,
  params: ApiError["params"] = {},
): ApiError {
  return { status: null, code, params };
}

export const NETWORK_ERROR = createClientError("network_error");

function hasErrorFields(value: unknown): value is Omit<ApiError, "status"> {
  return typeof value === "object" && value !== null && "code" in value && "params" in value;
}

/** Converts any thrown value or RTK Query error. An `ApiError` is returned unchanged. */
export function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) {
    return hasErrorFields(error) ? (error as ApiError) : createClientError("unknown_error");
  }
  if (!error.response) return NETWORK_ERROR;

  const { status, data } = error.response;
  if (hasErrorFields(data)) return { status, code: data.code, params: data.params };
  // Any other body comes from a proxy or a captive portal, whose status says nothing about the
  // token or the record. The exception is a reverse proxy's body size limit.
  if (status === 413) return { status, code: "file_too_large", params: {} };
  return createClientError("invalid_response");
}

/** A 401 also ends the session, which pauses the outbox until its user signs in again. */
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

export function isRetryable({ status, code }: ApiError): boolean {
  if (status === null) return code !== "file_missing";
  return status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status);
}
