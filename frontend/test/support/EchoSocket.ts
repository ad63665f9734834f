import type { ClientFrame, ServerFrame } from "@moonthread/core/base";

/** A local WebSocket that accepts any token and echoes the acknowledgement of each frame. */
export class EchoSocket {
  readonly receivedFrames: ClientFrame[] = [];
  onopen = null;
  onmessage = null;
  onclose = null;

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
    return undefined;
  }
}
