import type { Socket } from "node:net";

import { ApiError, SECOND_MS } from "@moonthread/core";
import type { FastifyInstance } from "fastify";

const DRAIN_TIMEOUT_MS = 15 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Makes `app.close()` wait for requests in progress, up to a timeout, and refuse new ones with a 503. */
export function drainOnClose(app: FastifyInstance): void {
  const { server } = app;
  const sockets = new Set<Socket>();
  let isDraining = false;
  server.on("connection", (socket) => sockets.add(socket.once("close", () => sockets.delete(socket))));

  function closeIdleSockets(): void {
    server.closeIdleConnections();
    // Node does not count a connection as idle before its first request, and browsers open such connections early.
    for (const socket of sockets) {
      if (socket.bytesRead === 0) socket.destroy();
    }
  }

  app.addHook("onRequest", (_request, _reply, done) => {
    done(isDraining ? new ApiError("unavailable", "The server is restarting. Please try again.") : undefined);
  });

  app.addHook("preClose", (done) => {
    isDraining = true;
    // Repeated, because a keep-alive connection becomes idle only when its request has finished.
    const idleTimer = setInterval(closeIdleSockets, IDLE_CHECK_INTERVAL_MS).unref();
    const timeoutTimer = setTimeout(() => sockets.forEach((socket) => socket.destroy()), DRAIN_TIMEOUT_MS).unref();
    server.once("close", () => {
      clearInterval(idleTimer);
      clearTimeout(timeoutTimer);
    });
    done();
  });
}
