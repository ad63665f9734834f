import type { Duplex } from "node:stream";

import { MEBIBYTE, type ServerFrame } from "@moonthread/core";
import type { WebSocket } from "ws";

import type { Session } from "../auth/Session";
import { createDeferredLoop } from "../concurrency/deferredLoop";

/** A client that falls this far behind is disconnected; it catches up from the database after reconnecting. */
const MAX_BUFFERED_BYTES = 4 * MEBIBYTE;

const uncorkOnNextTick = createDeferredLoop<Duplex>(process.nextTick, (tcpSocket) => tcpSocket.uncork());

/** An authenticated socket. The frames that it is sent in one tick share a system call. */
export class Connection {
  constructor(
    readonly session: Session,
    readonly socket: WebSocket,
    private readonly tcpSocket: Duplex,
  ) {}

  sendFrame(frame: ServerFrame): void {
    this.sendSerializedFrame(JSON.stringify(frame));
  }

  sendSerializedFrame(frameJson: string): void {
    const { socket, tcpSocket } = this;
    if (tcpSocket.writableCorked === 0) {
      if (socket.bufferedAmount > MAX_BUFFERED_BYTES) return socket.terminate();
      tcpSocket.cork();
      uncorkOnNextTick(tcpSocket);
    }
    // A string would be scanned once for its length and again to encode it.
    socket.send(Buffer.from(frameJson), { binary: false });
  }
}
