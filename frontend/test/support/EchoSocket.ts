import type { ClientFrame, MessageSendFrame, ServerFrame } from "@moonthread/core/base";

import { createMessage } from "./chatRecords";
import { PAIRED_USER } from "./records";

/** A local WebSocket that accepts any token and echoes the acknowledgement of each frame. */
export class EchoSocket {
  readonly receivedFrames: ClientFrame[] = [];
  onopen = null;
  onmessage = null;
  onclose = null;
  /** The `seq` of the latest echoed message. It starts above any history that a test supplies. */
  private lastSeq = 100;

  constructor() {
    void Promise.resolve().then(() => this.onopen?.());
  }

  send(data: string) {
    const frame: ClientFrame = JSON.parse(data);
    this.receivedFrames.push(frame);
    const response = this.createResponse(frame);
    if (response) void Promise.resolve().then(() => this.pushFrame(response));
  }

  pushFrame(frame: ServerFrame) {
    this.onmessage?.({ data: JSON.stringify(frame) });
  }

  close(code = 1000) {
    this.onclose?.({ code });
  }

  private createResponse(frame: ClientFrame): ServerFrame | undefined {
    if (frame.type === "auth") return { type: "ready" };
    if (frame.type === "ping") return { type: "pong" };
    if (frame.type === "message.send") return this.createAck(frame);
    return undefined;
  }

  private createAck({ clientId, kind, text }: MessageSendFrame): ServerFrame {
    const message = createMessage(++this.lastSeq, { clientId, kind, text, senderId: PAIRED_USER.id });
    return { type: "message.ack", clientId, id: message.id, status: "sent", message };
  }
}
