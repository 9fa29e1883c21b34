import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from "axios";

export interface RawResponse {
  status: number;
  contentType: string;
  text: string;
}

export const CAPTIVE_PORTAL_RESPONSE: RawResponse = {
  status: 200,
  contentType: "text/html",
  text: "<html><body>Sign in to use this Wi-Fi.</body></html>",
};

/** A string `body` is sent as CSV, and an undefined one as a 204. */
export function serializeBody(body: unknown, status = 200): RawResponse {
  if (body === undefined) return { status: 204, contentType: "", text: "" };
  if (typeof body === "string") return { status, contentType: "text/csv", text: body };
  return { status, contentType: "application/json", text: JSON.stringify(body) };
}

/** Returns or throws what axios's own adapters would for this response. */
export function settleResponse(
  config: InternalAxiosRequestConfig,
  { status, contentType, text }: RawResponse,
): AxiosResponse {
  const data = config.responseType === "arraybuffer" ? new TextEncoder().encode(text).buffer : text;
  const response = {
    status,
    statusText: "",
    headers: { "content-type": contentType },
    data,
    config,
  };
  if (status >= 400) throw new AxiosError(`HTTP ${status}`, undefined, config, null, response);
  return response;
}
