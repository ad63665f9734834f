import { once } from "node:events";

import { SOCKET_PATH, type ServerFrame, type ServerFrameOf } from "@moonthread/core";
import { WebSocket } from "ws";

import { waitUntil } from "./waitUntil";

/** A socket client that records every frame it receives. */
export class TestSocket {
  readonly frames: ServerFrame[] = [];
  readonly closeCode: Promise<number>;

  private constructor(readonly socket: WebSocket) {
    socket.on("message", (data) => this.frames.push(JSON.parse(data.toString())));
    this.closeCode = new Promise((resolve) => socket.on("close", resolve));
  }

  static async open(serverUrl: string) {
    const testSocket = new TestSocket(new WebSocket(serverUrl + SOCKET_PATH));
    await once(testSocket.socket, "open");
    return testSocket;
  }

  sendFrame(frame: object) {
    this.socket.send(JSON.stringify(frame));
  }

  /** Waits for the first matching frame and removes it from `frames`. */
  async takeFrame<Type extends ServerFrame["type"]>(type: Type, predicate = (_frame: ServerFrameOf<Type>) => true) {
    const frame = await waitUntil(`a ${type} frame`, () => {
      const index = this.frames.findIndex((item) => item.type === type && predicate(item as ServerFrameOf<Type>));
      return index >= 0 ? this.frames.splice(index, 1)[0] : undefined;
    });
    return frame as ServerFrameOf<Type>;
  }

  /** Removes and returns every frame that the server sent before this call. Use it to assert that none arrived. */
  async drainFrames() {
    this.sendFrame({ type: "ping" });
    await this.takeFrame("pong");
    return this.frames.splice(0);
  }

  async close() {
    this.socket.close();
    await this.closeCode;
  }
}
