import { ApiError, buildRoutePath, ERROR_STATUS_CODES, SECOND_MS } from "@moonthread/core/base";
import type { Endpoint, ErrorBody, RouteArguments, RouteResponse, UntypedRouteInput } from "@moonthread/core/base";
import axios from "axios";

import { NetworkError } from "./errors";
import type { Network } from "./Network";

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

export interface Credentials {
  token: string;
  /** Called when the server refuses `token`. */
  onRefused(): void;
}

interface RequestOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

/** Calls contract routes: `client.call(api.updateMe, { body })`. Throws `ApiError` or `NetworkError`. */
export class ApiClient {
  /** For the requests that bypass axios: streams and file transfers. */
  readonly authorizationHeaders: Record<string, string>;
  readonly serverUrl: string;

  constructor(
    private readonly network: Network,
    private readonly credentials?: Credentials,
  ) {
    this.serverUrl = network.serverUrl;
    this.authorizationHeaders = credentials ? { Authorization: `Bearer ${credentials.token}` } : {};
  }

  async call<Route extends Endpoint>(
    route: Route,
    ...[typedInput]: RouteArguments<Route, RequestOptions>
  ): Promise<RouteResponse<Route>> {
    const input = (typedInput ?? {}) as UntypedRouteInput & RequestOptions;
    const response = await axios
      .request<unknown>({
        baseURL: this.serverUrl,
        adapter: this.network.httpAdapter,
        headers: this.authorizationHeaders,
        validateStatus: null,
        method: route.method,
        url: buildRoutePath(route, input),
        // Without a body, axios labels a POST or PUT as a form, which the server does not accept.
        data: input.body ?? (route.method === "GET" || route.method === "DELETE" ? undefined : {}),
        signal: input.signal,
        timeout: input.timeoutMs ?? REQUEST_TIMEOUT_MS,
      })
      .catch((error: Error) => {
        throw new NetworkError(`${route.method} ${route.path} failed: ${error.message}`);
      });
    if (response.status === 204) return undefined as RouteResponse<Route>;
    // A captive portal answers 200 with HTML, which axios returns as a string.
    if (response.status === 200 && typeof response.data === "object") return response.data as RouteResponse<Route>;
    throw this.handleErrorResponse(response.status, response.data);
  }

  /** Returns the error for a failed response's parsed body, and reports a refused token. */
  handleErrorResponse(status: number, body: unknown): ApiError | NetworkError {
    const detail = (body as Partial<ErrorBody> | null | undefined)?.error;
    if (!detail || !(detail.code in ERROR_STATUS_CODES))
      return new NetworkError(`unexpected response, status ${status}`);
    if (detail.code === "unauthenticated") this.credentials?.onRefused();
    return new ApiError(detail.code, detail.message);
  }
}
