import type { InferType, Schema } from "yup";

export const API_PREFIX = "/api";

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Carries a route's response type at compile time; it is empty at run time. */
export interface ResponseDeclaration<Response> {
  readonly type?: Response;
}

export function declareResponse<Response = void>(): ResponseDeclaration<Response> {
  return {};
}

export interface RouteDefinition {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** Relative to `API_PREFIX`. */
  path: string;
  summary: string;
  /** True when the route answers without a bearer token. */
  open?: boolean;
  /** Schemas of the path parameters to check. Without this field, each must be a UUID. A mismatch answers 404. */
  params?: Record<string, Schema>;
  query?: Schema;
  body?: Schema;
  /** `void` answers 204. */
  response: ResponseDeclaration<unknown>;
}

/** What a client needs of a route at run time. Its other fields only type the request and the response. */
export type Endpoint<Route extends RouteDefinition = RouteDefinition> = Pick<Route, "method" | "path"> & Partial<Route>;

export function defineRoute<const Route extends RouteDefinition>(route: Route): Route {
  return route;
}

type ParamNames<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type RouteParams<Route extends Endpoint> = Record<ParamNames<Route["path"]>, string>;
export type RouteQuery<Route> =
  Required<Route> extends { query: infer Query extends Schema } ? InferType<Query> : undefined;
export type RouteBody<Route> =
  Required<Route> extends { body: infer Body extends Schema } ? InferType<Body> : undefined;
export type RouteResponse<Route> =
  Required<Route> extends { response: ResponseDeclaration<infer Response> } ? Response : never;

/** What a caller passes: only the parts that the route declares. */
export type RouteInput<Route extends Endpoint> = ([ParamNames<Route["path"]>] extends [never]
  ? { params?: undefined }
  : { params: RouteParams<Route> }) &
  (Required<Route> extends { query: Schema } ? { query?: RouteQuery<Route> } : { query?: undefined }) &
  (Required<Route> extends { body: Schema } ? { body: RouteBody<Route> } : { body?: undefined });

/** The input argument, optional when the route needs none. */
export type RouteArguments<Route extends Endpoint, Options = object> =
  object extends RouteInput<Route> ? [input?: RouteInput<Route> & Options] : [input: RouteInput<Route> & Options];

export interface UntypedRouteInput {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | null | undefined>;
  body?: unknown;
}

/** Builds the path and query string, starting with `API_PREFIX`. */
export function buildRoutePath(route: Endpoint, { params = {}, query = {} }: UntypedRouteInput = {}): string {
  const path = route.path.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(params[name] ?? ""));
  const queryString = Object.entries(query)
    .flatMap(([name, value]) => (value === undefined || value === null ? [] : `${name}=${encodeURIComponent(value)}`))
    .join("&");
  return `${API_PREFIX}${path}${queryString && `?${queryString}`}`;
}
