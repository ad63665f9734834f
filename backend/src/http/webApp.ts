import fastifyStatic from "@fastify/static";
import { API_PREFIX, createNotFoundError } from "@moonthread/core";
import type { FastifyInstance } from "fastify";

import { WEB_APP_DIRECTORY } from "../paths";
import { sendError } from "./errors";

/** Serves the exported web app. Any page path gets `index.html`, and the app's router takes over. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, { root: WEB_APP_DIRECTORY });
  app.setNotFoundHandler((request, reply) => {
    const isPageRequest =
      request.method === "GET" && !request.url.startsWith(`${API_PREFIX}/`) && !request.url.startsWith("/_expo/");
    return isPageRequest ? reply.sendFile("index.html") : sendError(reply, createNotFoundError());
  });
}
