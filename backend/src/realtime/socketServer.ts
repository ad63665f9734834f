import type { Server } from "node:http";
import type { Duplex } from "node:stream";

import { SECOND_MS, SOCKET_CLOSE_UNAUTHENTICATED, SOCKET_PATH } from "@moonthread/core";
import { WebSocket, WebSocketServer, type RawData } from "ws";

import { findSession } from "../auth/sessions";
import type { ServerContext } from "../context";
import { Connection } from "./Connection";
import { createFrameReceiver, parseFrame, type FrameHandler } from "./frameDispatch";
import { SOCKET_CLOSE_RESTART } from "./SocketHub";

const MAX_FRAME_BYTES = 512 * 1024;
const AUTH_TIMEOUT_MS = 10 * SECOND_MS;
const HEARTBEAT_INTERVAL_MS = 30 * SECOND_MS;
const CLOSE_TIMEOUT_MS = SECOND_MS;
/** On one process. Each frame to a user is sent to all of their sockets. */
const MAX_SOCKETS_PER_USER = 500;
const SOCKET_CLOSE_POLICY_VIOLATION = 1008;
const SOCKET_CLOSE_TRY_AGAIN = 1013;

export interface SocketServer {
  stop(): Promise<void>;
}

/** Accepts sockets, authenticates each by its first frame, and dispatches later frames to `frameHandlers`. */
export function startSocketServer(
  context: ServerContext,
  httpServer: Server,
  frameHandlers: ReadonlyMap<string, FrameHandler>,
): SocketServer {
  // The token is in the first frame and never in a cookie, so any Origin is safe to accept.
  const server = new WebSocketServer({ noServer: true, path: SOCKET_PATH, maxPayload: MAX_FRAME_BYTES });
  const socketsAwaitingPong = new WeakSet<WebSocket>();
  const socketLimit = MAX_SOCKETS_PER_USER * context.settings.rateLimitScale;

  function serveConnection(connection: Connection, earlyMessages: RawData[]): void {
    const { socket } = connection;
    const receiveFrame = createFrameReceiver(context, connection, frameHandlers);
    socket.on("message", (data) => {
      // A revoked client can keep writing until the closing handshake times out.
      if (socket.readyState === WebSocket.OPEN) receiveFrame(data.toString());
    });
    socket.on("close", () => context.sockets.removeConnection(connection));
    connection.sendFrame({ type: "ready" });
    context.sockets.addConnection(connection);
    for (const data of earlyMessages) receiveFrame(data.toString());
  }

  async function authenticateSocket(socket: WebSocket, tcpSocket: Duplex, data: RawData): Promise<void> {
    const frame = parseFrame(data.toString());
    if (frame?.type !== "auth" || typeof frame.token !== "string") return socket.close(SOCKET_CLOSE_POLICY_VIOLATION);
    const earlyMessages: RawData[] = [];
    const queueMessage = (message: RawData): number => earlyMessages.push(message);
    // A client may send before `ready`. Pausing limits the queue to the frames that have already been read.
    socket.on("message", queueMessage).pause();
    try {
      const session = await findSession(context, frame.token).finally(() => socket.resume());
      if (!session || context.sockets.isRecentlyRevoked(session)) socket.close(SOCKET_CLOSE_UNAUTHENTICATED);
      else if (context.sockets.listConnections(session.userId).length >= socketLimit)
        socket.close(SOCKET_CLOSE_TRY_AGAIN);
      else if (socket.readyState === WebSocket.OPEN)
        serveConnection(new Connection(session, socket, tcpSocket), earlyMessages);
    } catch (error) {
      context.logger.warn({ err: error }, "socket authentication failed");
      socket.close(SOCKET_CLOSE_TRY_AGAIN);
    } finally {
      socket.off("message", queueMessage);
    }
  }

  function acceptSocket(socket: WebSocket, tcpSocket: Duplex): void {
    const authTimer = setTimeout(() => socket.close(SOCKET_CLOSE_POLICY_VIOLATION), AUTH_TIMEOUT_MS).unref();
    socket.on("error", (error) => context.logger.debug({ err: error }, "socket protocol error"));
    socket.on("pong", () => socketsAwaitingPong.delete(socket));
    socket.once("message", (data) => {
      clearTimeout(authTimer);
      void authenticateSocket(socket, tcpSocket, data);
    });
  }

  httpServer.on("upgrade", (request, tcpSocket, head) =>
    server.handleUpgrade(request, tcpSocket, head, (socket) => acceptSocket(socket, tcpSocket)),
  );

  const heartbeatTimer = setInterval(() => {
    for (const socket of server.clients) {
      if (socketsAwaitingPong.has(socket)) socket.terminate();
      else socket.ping();
      socketsAwaitingPong.add(socket);
    }
  }, HEARTBEAT_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(heartbeatTimer);
      for (const socket of server.clients) socket.close(SOCKET_CLOSE_RESTART);
      const closeTimer = setTimeout(() => server.clients.forEach((socket) => socket.terminate()), CLOSE_TIMEOUT_MS);
      await new Promise((resolve) => server.close(resolve));
      clearTimeout(closeTimer);
    },
  };
}
