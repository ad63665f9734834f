import { api, ApiError, createNotFoundError } from "@moonthread/core/base";
import { api as contract, API_PREFIX, parseInput, parseQuery } from "@moonthread/core/contract";
import type {
  ClientFrame,
  Endpoint,
  RouteBody,
  RouteParams,
  RouteQuery,
  RouteResponse,
  ServerFrame,
} from "@moonthread/core/base";

import type { Network } from "@/api/Network";

import { EchoSocket } from "./EchoSocket";

interface RecordedRequest<Route extends Endpoint> {
  params: RouteParams<Route>;
  query: RouteQuery<Route>;
  body: RouteBody<Route>;
}

/** As in the real router, a static segment wins over a parameter. */
const ROUTE_ENTRIES = Object.entries<Endpoint>(api).sort(
  ([, left], [, right]) => left.path.split(":").length - right.path.split(":").length,
);

/** Serves the contract's routes from handlers that a test supplies. It validates input, and holds no server rule. */
export class InMemoryServer {
  readonly sockets: EchoSocket[] = [];
  private readonly handlers = new Map();
  private readonly requests = [];

  readonly network: Network = {
    serverUrl: "https://moonthread.test",
    createWebSocket: () => {
      const socket = new EchoSocket();
      this.sockets.push(socket);
      return socket as unknown as WebSocket;
    },
    httpAdapter: async (config) => {
      const { status, data } = await this.answerRequest(config);
      return { status, data, statusText: "", headers: {}, config };
    },
  };

  setHandler<Route extends Endpoint>(
    route: Route,
    handler: (request: RecordedRequest<Route>) => RouteResponse<Route> | Promise<RouteResponse<Route>>,
  ) {
    this.handlers.set(route, handler);
    return this;
  }

  hasHandler(route: Endpoint) {
    return this.handlers.has(route);
  }

  listRequests<Route extends Endpoint>(route: Route): RecordedRequest<Route>[] {
    return this.requests.filter((entry) => entry.route === route).map((entry) => entry.request);
  }

  listReceivedFrames(): ClientFrame[] {
    return this.sockets.flatMap((socket) => socket.receivedFrames);
  }

  pushFrame(frame: ServerFrame) {
    this.sockets.at(-1).pushFrame(frame);
  }

  private async answerRequest({ method, url, data }) {
    const [path, queryString] = url.split("?");
    try {
      for (const [routeName, route] of ROUTE_ENTRIES) {
        const match = new RegExp(`^${API_PREFIX}${route.path.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`).exec(path);
        if (!match || route.method !== method.toUpperCase()) continue;
        const { query, body } = contract[routeName];
        const request = {
          params: { ...match.groups },
          query: query && parseQuery(query, Object.fromEntries(new URLSearchParams(queryString))),
          body: body && parseInput(body, JSON.parse(data ?? "{}")),
        };
        this.requests.push({ route, request });
        if (!this.handlers.has(route)) break;
        const response = await this.handlers.get(route)(request);
        return { status: response === undefined ? 204 : 200, data: JSON.stringify(response) };
      }
      throw createNotFoundError();
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return { status: error.statusCode, data: { error: { code: error.code, message: error.message } } };
    }
  }
}
