import type { ClientFrame, ServerFrame } from "@moonthread/core";
import { WebSocket as NodeWebSocket } from "ws";

import type { Network } from "@/api/Network";

/** A real connection to a server, which a test can cut or make lose frames. */
export class FaultyNetwork implements Network {
  /** The frame is lost when this returns false. */
  filterIncomingFrame: (frame: ServerFrame) => boolean = () => true;
  /** The frame is lost when this returns false. */
  filterOutgoingFrame: (frame: ClientFrame) => boolean = () => true;
  private socket: NodeWebSocket | undefined;

  constructor(readonly serverUrl: string) {}

  createWebSocket(url: string): WebSocket {
    const socket = new NodeWebSocket(url);
    this.socket = socket;
    const filteredSocket = {
      send: (data: string) => {
        if (this.filterOutgoingFrame(JSON.parse(data))) socket.send(data);
      },
      close: () => socket.terminate(),
    } as WebSocket;
    socket.on("open", () => filteredSocket.onopen?.(new Event("open")));
    socket.on("error", () => filteredSocket.onerror?.(new Event("error")));
    socket.on("close", (code) => filteredSocket.onclose?.({ code } as CloseEvent));
    socket.on("message", (buffer) => {
      const data = buffer.toString();
      if (this.filterIncomingFrame(JSON.parse(data))) filteredSocket.onmessage?.({ data } as MessageEvent);
    });
    return filteredSocket;
  }

  cutSocket() {
    this.socket?.terminate();
  }

  /** Loses the next frame of one of `types`, and then calls `onDropped`. */
  dropNextFrame(types: ServerFrame["type"][], onDropped?: () => void) {
    this.filterIncomingFrame = (frame) => {
      if (!types.includes(frame.type)) return true;
      this.clearFilters();
      onDropped?.();
      return false;
    };
  }

  clearFilters() {
    this.filterIncomingFrame = () => true;
    this.filterOutgoingFrame = () => true;
  }
}
