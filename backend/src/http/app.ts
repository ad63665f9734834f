import cors from "@fastify/cors";
import { ApiError, HOUR_MS, MINUTE_MS, SECOND_MS } from "@moonthread/core";
import { fastify, type FastifyBaseLogger, type FastifyInstance } from "fastify";

import type { ServerContext } from "../context";
import { drainOnClose } from "./drain";
import { sendError, sendParserError } from "./errors";
import { addSecurityHeaders } from "./securityHeaders";
import { serveWebApp } from "./webApp";

/** By default, a client that stops in the middle of a request holds its connection forever. */
const INACTIVITY_TIMEOUT_MS = 10 * MINUTE_MS;

/** Many HTTP clients declare a content type (JSON, or a form) on a request without a body, which Fastify rejects. */
function acceptEmptyBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser<string>("application/json", { parseAs: "string" }, (request, body, done) =>
    body === "" ? done(null, undefined) : parseJson(request, body, done),
  );
  app.addContentTypeParser<Buffer>("*", { parseAs: "buffer" }, (_request, body, done) =>
    done(body.length === 0 ? null : new ApiError("invalid_input", "The request body must be application/json.")),
  );
}

export async function createHttpApp(context: ServerContext): Promise<FastifyInstance> {
  const { trustedProxies } = context.settings.operations;
  const app = fastify({
    connectionTimeout: INACTIVITY_TIMEOUT_MS,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    // Fastify's request lines are at level info and hold the URL, which can carry a link signature or search text.
    loggerInstance: context.logger.child({}, { level: "error" }) as FastifyBaseLogger,
    frameworkErrors: (error, _request, reply) => sendError(reply, error),
    clientErrorHandler: sendParserError,
    // Fastify's own 503 is not an `ErrorBody`, so `drainOnClose` sends it.
    return503OnClosing: false,
  });
  app.setErrorHandler((error, _request, reply) => sendError(reply, error));
  app.addHook("onResponse", (request, reply, done) => {
    const { statusCode, elapsedTime } = reply;
    const fields = {
      method: request.method,
      route: request.routeOptions.url,
      statusCode,
      durationMs: Math.round(elapsedTime),
    };
    context.logger[statusCode >= 500 ? "warn" : "debug"](fields, "request completed");
    done();
  });
  drainOnClose(app);
  addSecurityHeaders(app, context.settings.publicUrl);
  acceptEmptyBodies(app);

  if (context.settings.webOrigins.length > 0) {
    await app.register(cors, {
      origin: context.settings.webOrigins,
      methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
      maxAge: HOUR_MS / SECOND_MS,
    });
  }
  await serveWebApp(app);
  return app;
}
