import { create, isAxiosError, type AxiosInstance, type AxiosResponse } from "axios";

import type { Services } from "../services/services";
import { createClientError, toApiError, type ApiError } from "./apiError";

const REQUEST_TIMEOUT_MS = 30_000;

interface ApiClientOptions extends Pick<Services, "apiUrl" | "httpAdapter"> {
  getToken: () => string | null;
  /** Called when the server rejects the token that `getToken` currently returns. */
  onUnauthorized: (error: ApiError) => void;
}

export function createAuthorizationHeaders(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

/** Rejects a 2xx response that is not the API's, such as a captive portal's HTML page. */
function validateResponse(response: AxiosResponse): AxiosResponse {
  const expectedType =
    response.config.responseType === "arraybuffer" ? "text/csv" : "application/json";
  const contentType = String(response.headers["content-type"]);
  if (response.status !== 204 && !contentType.startsWith(expectedType)) {
    throw createClientError("invalid_response");
  }
  return response;
}

/** Every request of the returned client rejects with an `ApiError`. */
export function createApiClient(options: ApiClientOptions): AxiosInstance {
  const client = create({
    baseURL: options.apiUrl,
    // React Native's fetch rejects the { uri } parts of a multipart upload.
    adapter: options.httpAdapter ?? "xhr",
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: { indexes: null },
  });

  function getAuthorization(): string | null {
    const token = options.getToken();
    return token && createAuthorizationHeaders(token).Authorization;
  }

  client.interceptors.request.use(
    (config) => {
      config.headers.Authorization ??= getAuthorization();
      return config;
    },
    null,
    // A request must carry the token of the user who was signed in when it was made.
    { synchronous: true },
  );

  client.interceptors.response.use(validateResponse, (cause: unknown) => {
    const error = toApiError(cause);
    const sentAuthorization = isAxiosError(cause) && cause.config?.headers.Authorization;
    if (error.status === 401 && (sentAuthorization || null) === getAuthorization()) {
      options.onUnauthorized(error);
    }
    throw error;
  });

  return client;
}
