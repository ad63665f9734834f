import { MEBIBYTE, type ServerFrame } from "@moonthread/core";
import type { WebSocket } from "ws";

import type { Session } from "../auth/Session";

/** A client that falls this far behind is disconnected; it catches up from the database after reconnecting. */
const MAX_BUFFERED_BYTES = 4 * MEBIBYTE;

/** An authenticated socket. */
export class Connection {
  constructor(
    readonly session: Session,
    readonly socket: WebSocket,
  ) {}

  sendFrame(frame: ServerFrame): void {
    this.sendSerializedFrame(JSON.stringify(frame));
  }

  sendSerializedFrame(frameJson: string): void {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) this.socket.terminate();
    else this.socket.send(frameJson);
  }
}
