import {
  AxiosError,
  CanceledError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from "axios";

import type {
  Account,
  LeadDetail,
  LiveEvent,
  SaleDetail,
  SignInResult,
} from "../../src/api/generated";
import { FakeConnectivity } from "../fakes/FakeConnectivity";
import { createAccountRoutes, createPublicRoutes } from "./accountRoutes";
import { createAdminRoutes } from "./adminRoutes";
import { buildLead, buildSale } from "./factories";
import { createInactiveError, FakeDatabase } from "./FakeDatabase";
import { FakeWebSocket } from "./FakeWebSocket";
import { createLeadRoutes } from "./leadRoutes";
import {
  CAPTIVE_PORTAL_RESPONSE,
  serializeBody,
  settleResponse,
  type RawResponse,
} from "./responses";
import { HttpError, storeRecord, type FakeRequest, type Routes } from "./routing";
import { createSaleRoutes } from "./saleRoutes";

/** The size that every upload reports: a typical compressed photo. */
const UPLOAD_BYTES = 300_000;

type Failure =
  | (Pick<HttpError, "status" | "code"> & Partial<Pick<HttpError, "params">>)
  /** A response from a proxy. */
  | RawResponse
  /** The request does not reach the server. */
  | "network_error"
  /** The server commits the request, and its response does not arrive. */
  | "lost_response"
  /** The request stays pending until it is aborted. */
  | "no_response"
  | "captive_portal";

type FailureScript = (request: FakeRequest) => Failure | null;

/** The in-memory server. It stores records and returns scripted responses and failures. */
export class FakeApi {
  readonly database = new FakeDatabase();
  readonly sockets: FakeWebSocket[] = [];
  socketHandshakeMs = 0;
  /** The overrides for `createFakeServices`. While `connectivity` is offline, requests fail. */
  readonly transport = {
    connectivity: new FakeConnectivity(),
    httpAdapter: (config: InternalAxiosRequestConfig) => this.handleRequest(config),
    openWebSocket: (url: string) => this.openWebSocket(url),
  };
  private readonly publicRoutes = createPublicRoutes(this.database);
  readonly routes: Routes = {
    ...this.publicRoutes,
    ...createAccountRoutes(this.database),
    ...createLeadRoutes(this.database),
    ...createSaleRoutes(this.database),
    ...createAdminRoutes(this.database),
  };
  private readonly failureScripts = new Map<string, FailureScript>();
  private readonly requests: FakeRequest[] = [];

  /** Stores an account, and returns the response of a successful verification. */
  signIn(overrides: Partial<Account> = {}): SignInResult {
    return this.database.signIn(overrides);
  }

  addLead(overrides: Partial<LeadDetail> = {}): LeadDetail {
    return storeRecord(this.database.leads, buildLead(overrides));
  }

  addSale(overrides: Partial<SaleDetail> = {}): SaleDetail {
    const sale = storeRecord(this.database.sales, buildSale(overrides));
    this.database.mediaUrls.add(sale.invoiceFileUrl);
    return sale;
  }

  /** Replaces a route's handler with a body, or with a function that returns or resolves to one. */
  setResponse(route: string, response: Routes[string] | object | string | undefined): void {
    if (!(route in this.routes)) throw new Error(`The server has no route "${route}".`);
    this.failureScripts.delete(route);
    this.routes[route] =
      typeof response === "function" ? (response as Routes[string]) : () => response;
  }

  /** Fails every request to `route`, or to any route for "*". A null `failure` ends that. */
  setError(route: string, failure: Failure | FailureScript | null): void {
    this.failureScripts.set(route, typeof failure === "function" ? failure : () => failure);
  }

  /** Returns the requests sent to `route` while online, failed ones included. */
  getRequests(route: string): FakeRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  publishEvent(type: LiveEvent["type"], ids: string[] = []): void {
    this.sockets.forEach((socket) => socket.receiveEvent({ type, ids }));
  }

  private openWebSocket(url: string): FakeWebSocket {
    const isBlocked = this.getFailure(this.parseRequest({ method: "GET", url: "/live" })) !== null;
    const socket = new FakeWebSocket(url, {
      isReachable: this.transport.connectivity.isOnline && !isBlocked,
      handshakeMs: this.socketHandshakeMs,
      isValidToken: (token) => this.database.tokens.has(token),
    });
    this.sockets.push(socket);
    return socket;
  }

  private getFailure(request: FakeRequest): Failure | null {
    const runScript = (route: string): Failure | null =>
      this.failureScripts.get(route)?.(request) ?? null;
    return runScript(request.route) ?? runScript("*");
  }

  private parseRequest({
    method = "",
    url = "",
    ...config
  }: Partial<InternalAxiosRequestConfig>): FakeRequest {
    const target = `${method.toUpperCase()} ${url}`;
    const toRoute = (id: string): string => target.replace(`/${id}`, "/{id}");
    const id =
      target in this.routes
        ? undefined
        : url.split("/").find((segment) => toRoute(segment) in this.routes);
    const token = /^Bearer (.+)/.exec(String(config.headers?.Authorization))?.[1] ?? null;
    const accountId = this.database.tokens.get(token ?? "") ?? "";
    const { data } = config;
    return {
      route: id ? toRoute(id) : target,
      params: { id: id ?? "" },
      // axios omits null and undefined query parameters.
      query: JSON.parse(JSON.stringify(config.params ?? {}, (_key, value) => value ?? undefined)),
      body: data instanceof FormData ? { file: data.getAll("file")[0] } : data && JSON.parse(data),
      token,
      account: this.database.accounts.get(accountId) as Account,
    };
  }

  private checkToken({ route, token, account }: FakeRequest): void {
    if (route in this.publicRoutes) return;
    const isRegistrationToken = this.database.tokens.get(token ?? "") === null;
    if (!account && !isRegistrationToken) throw new HttpError(401, "invalid_token");
    if (account?.status === "inactive") throw createInactiveError();
  }

  private async runRoute(request: FakeRequest, failure: Failure | null): Promise<RawResponse> {
    if (failure === "captive_portal") return CAPTIVE_PORTAL_RESPONSE;
    try {
      if (typeof failure === "object" && failure !== null) {
        if ("text" in failure) return failure;
        throw new HttpError(failure.status, failure.code, failure.params);
      }
      const handleRoute = this.routes[request.route];
      if (!handleRoute) throw new HttpError(404, "not_found");
      this.checkToken(request);
      return serializeBody(await handleRoute(request as FakeRequest<never, never>));
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      const { status, code, message, params } = error;
      return serializeBody({ code, message, params }, status);
    }
  }

  private async handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const createNetworkError = (): Error =>
      new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    if (!this.transport.connectivity.isOnline) throw createNetworkError();

    const request = this.parseRequest(config);
    this.requests.push(request);
    const failure = this.getFailure(request);
    if (failure === "network_error") throw createNetworkError();
    config.onUploadProgress?.({
      loaded: UPLOAD_BYTES / 2,
      total: UPLOAD_BYTES,
      bytes: UPLOAD_BYTES / 2,
      progress: 0.5,
      lengthComputable: true,
    });
    if (failure === "no_response") {
      await new Promise((resolve) => config.signal?.addEventListener?.("abort", resolve));
      throw new CanceledError();
    }

    const response = await this.runRoute(request, failure);
    if (failure === "lost_response") throw createNetworkError();
    return settleResponse(config, response);
  }
}
