import { ApiError, clientIdSchema } from "@moonthread/core";
import { WebSocket } from "ws";

import { runAfterSocketReads } from "../concurrency/deferredLoop";
import type { ServerContext } from "../context";
import { convertToApiError } from "../http/errors";
import type { Connection } from "./Connection";

/** Reading pauses at this many unfinished frames, so a flooding client fills its own TCP buffer and not our heap. */
const MAX_PENDING_FRAMES = 64;

export type UncheckedFrame = { type: string } & Record<string, unknown>;
export type FrameHandler = (connection: Connection, frame: UncheckedFrame) => void | Promise<void>;

export function parseFrame(frameJson: string): UncheckedFrame | undefined {
  try {
    const frame = JSON.parse(frameJson) as UncheckedFrame | null;
    return typeof frame?.type === "string" ? frame : undefined;
  } catch {
    return undefined;
  }
}

/** Returns a function that passes each of `connection`'s frames to its handler, and answers a failure with an error frame. */
export function createFrameReceiver(
  context: ServerContext,
  connection: Connection,
  frameHandlers: ReadonlyMap<string, FrameHandler>,
): (frameJson: string) => void {
  const { socket } = connection;
  let pendingFrameCount = 0;

  function dispatchFrame(frame: UncheckedFrame | undefined): void | Promise<void> {
    if (frame?.type === "ping") return connection.sendFrame({ type: "pong" });
    const handler = frame && frameHandlers.get(frame.type);
    if (!handler) throw new ApiError("invalid_input", "A frame must be a JSON object with a known type.");
    return handler(connection, frame);
  }

  function refuseFrame(frame: UncheckedFrame | undefined, error: unknown): void {
    const { code, message } = convertToApiError(error, context.logger);
    const clientId = clientIdSchema.isValidSync(frame?.clientId, { strict: true }) ? frame.clientId : undefined;
    connection.sendFrame({ type: "error", clientId, error: { code, message } });
  }

  async function handleFrame(frame: UncheckedFrame | undefined): Promise<void> {
    // No handler may start after the hub's `disconnect` event.
    if (socket.readyState === WebSocket.CLOSED) return;
    try {
      await dispatchFrame(frame);
    } catch (error) {
      refuseFrame(frame, error);
    }
    if (pendingFrameCount-- === MAX_PENDING_FRAMES) socket.resume();
  }

  return (frameJson) => {
    if (++pendingFrameCount === MAX_PENDING_FRAMES) socket.pause();
    runAfterSocketReads(() => handleFrame(parseFrame(frameJson)));
  };
}
