import { ApiError, buildRoutePath } from "@moonthread/core";
import type { RouteArguments, RouteDefinition, RouteResponse, UntypedRouteInput } from "@moonthread/core";

import { TestSocket } from "./TestSocket";

/** Calls the real server over HTTP, as one device or, without a token, anonymously. */
export class TestClient {
  constructor(
    readonly serverUrl: string,
    readonly token?: string,
  ) {}

  /** Returns the response body, or throws the `ApiError`. */
  async call<Route extends RouteDefinition>(route: Route, ...[input]: RouteArguments<Route>) {
    const { status, body } = await this.request(route, input as UntypedRouteInput);
    if (status >= 400) throw new ApiError(body.error.code, body.error.message);
    return body as RouteResponse<Route>;
  }

  /** Returns the status and body whatever they are. */
  async request(route: RouteDefinition, input: UntypedRouteInput = {}) {
    const response = await fetch(this.serverUrl + buildRoutePath(route, input), {
      method: route.method,
      headers: { "content-type": "application/json", ...(this.token && { authorization: `Bearer ${this.token}` }) },
      body: JSON.stringify(input.body),
    });
    const text = await response.text();
    return { status: response.status, body: text ? JSON.parse(text) : undefined };
  }

  /** Opens an authenticated socket. */
  async openSocket() {
    const socket = await TestSocket.open(this.serverUrl);
    socket.sendFrame({ type: "auth", token: this.token });
    await socket.takeFrame("ready");
    return socket;
  }
}
