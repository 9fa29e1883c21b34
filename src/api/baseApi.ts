import { createApi, type BaseQueryFn } from "@reduxjs/toolkit/query/react";
import type { AxiosInstance } from "axios";

import type { Services } from "../services/services";
import { toApiError, type ApiError } from "./apiError";

/** The members of the store's thunk argument that endpoints use. */
export interface ApiContext {
  client: AxiosInstance;
  services: Services;
}

interface ApiRequest {
  url: string;
  method?: string;
  params?: object;
  body?: unknown;
}

export interface RequestTiming {
  /** `performance.now()` when the request was sent. */
  requestedAt: number;
}

const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiError, object, RequestTiming> = async (
  { body, ...request },
  { extra, signal },
) => {
  const meta = { requestedAt: performance.now() };
  try {
    const response = await (extra as ApiContext).client.request({ ...request, data: body, signal });
    return { data: response.status === 204 ? null : response.data, meta };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

/** `generated.ts` injects one endpoint per route of the server's OpenAPI file. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  // By default, one slow request would delay every refetch.
  invalidationBehavior: "immediately",
  refetchOnMountOrArgChange: 30,
  endpoints: () => ({}),
});
