import fastifyStatic from "@fastify/static";
import { API_PREFIX, createNotFoundError } from "@moonthread/core";
import type { FastifyInstance, FastifyReply } from "fastify";

import { WEB_APP_DIRECTORY } from "../paths";
import { sendError } from "./errors";

/** Each file in these directories has its content's hash in its name. */
const HASHED_URL_PATTERN = /^\/(_expo|assets)\//;

function setCacheHeader(reply: FastifyReply): void {
  const isHashed = HASHED_URL_PATTERN.test(reply.request.url);
  void reply.header("cache-control", isHashed ? "public, max-age=31536000, immutable" : "no-cache");
}

/** Serves the exported web app. Any page path gets `index.html`, and the app's router takes over. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, { root: WEB_APP_DIRECTORY, preCompressed: true, setHeaders: setCacheHeader });
  app.setNotFoundHandler(({ method, url }, reply) => {
    const isPageRequest = method === "GET" && !url.startsWith(`${API_PREFIX}/`) && !HASHED_URL_PATTERN.test(url);
    return isPageRequest ? reply.sendFile("index.html") : sendError(reply, createNotFoundError());
  });
}
