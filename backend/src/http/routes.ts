import { API_PREFIX, ApiError, createNotFoundError, isUuid, parseBody, parseQuery } from "@moonthread/core";
import type { RouteBody, RouteDefinition, RouteParams, RouteQuery, RouteResponse } from "@moonthread/core";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";

import type { Session } from "../auth/Session";
import { findSession } from "../auth/sessions";
import type { ServerContext } from "../context";

export interface RouteRequest<Route extends RouteDefinition> {
  session: Route extends { open: true } ? undefined : Session;
  params: RouteParams<Route>;
  query: RouteQuery<Route>;
  body: RouteBody<Route>;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** A handler that streams or redirects calls `await reply.send(...)` and returns nothing. */
export type RouteHandler<Route extends RouteDefinition> = (
  request: RouteRequest<Route>,
) => Promise<RouteResponse<Route>> | RouteResponse<Route>;

async function authenticateRequest(context: ServerContext, request: FastifyRequest): Promise<Session> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
  const session = token && (await findSession(context, token));
  if (!session) throw new ApiError("unauthenticated", "Please sign in again.");
  return session;
}

function checkParams(route: RouteDefinition, params: Record<string, string>): void {
  const isValid = route.params
    ? Object.entries(route.params).every(([name, schema]) => schema.isValidSync(params[name], { strict: true }))
    : Object.values(params).every(isUuid);
  if (!isValid) throw createNotFoundError();
}

/** Serves a contract route: authenticates unless it is `open`, validates its input, and calls `handler`. */
export function mountRoute<Route extends RouteDefinition>(
  context: ServerContext,
  app: FastifyInstance,
  route: Route,
  handler: RouteHandler<Route>,
): void {
  app.route({
    method: route.method,
    url: API_PREFIX + route.path,
    async handler(request, reply) {
      reply.header("cache-control", "no-store");
      const session = route.open ? undefined : await authenticateRequest(context, request);
      const params = request.params as Record<string, string>;
      checkParams(route, params);
      const query: unknown = route.query && parseQuery(route.query, { ...(request.query as object) });
      const body: unknown = route.body && parseBody(route.body, request.body);
      const response = await handler({ session, params, query, body, request, reply } as RouteRequest<Route>);
      if (reply.sent || reply.raw.headersSent) return reply;
      return response === undefined ? reply.status(204).send() : response;
    },
  });
}
