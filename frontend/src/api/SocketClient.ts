import { ApiError, SECOND_MS, SOCKET_CLOSE_UNAUTHENTICATED, SOCKET_PATH } from "@moonthread/core/base";
import type { ClientFrame, ServerFrame, ServerFrameOf } from "@moonthread/core/base";

import { combineCleanups, type Cleanup } from "@/utils/cleanup";
import { Emitter } from "@/utils/Emitter";
import { ObservableValue } from "@/utils/ObservableValue";

import type { Credentials } from "./ApiClient";
import { NetworkError } from "./errors";
import type { Network } from "./Network";

/** "offline" starts when a connection attempt fails, so a quick reconnect shows no banner. */
export type SocketStatus = "connecting" | "ready" | "offline";

export interface SocketTimeouts {
  responseMs: number;
  pingIntervalMs: number;
  minReconnectMs: number;
  maxReconnectMs: number;
}

const DEFAULT_TIMEOUTS: SocketTimeouts = {
  responseMs: 10 * SECOND_MS,
  pingIntervalMs: 20 * SECOND_MS,
  minReconnectMs: SECOND_MS / 2,
  maxReconnectMs: 10 * SECOND_MS,
};

/** Keeps one authenticated socket open, reconnecting with jittered exponential backoff. */
export class SocketClient {
  readonly status = new ObservableValue<SocketStatus>("connecting");
  private readonly frames = new Emitter<ServerFrame>();
  private socket: WebSocket | undefined;
  /** The handshake deadline, the next ping or the next reconnect; only one applies at a time. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(
    private readonly network: Network,
    private readonly credentials: Credentials,
    private readonly timeouts: SocketTimeouts = DEFAULT_TIMEOUTS,
  ) {}

  get isReady(): boolean {
    return this.status.getValue() === "ready";
  }

  /** Connects now, skipping any backoff. An open socket is pinged, as the system may have cut it silently. */
  connect(): void {
    if (this.isReady) void this.checkConnection();
    if (this.socket) return;
    const socket = this.network.createWebSocket(this.network.serverUrl.replace(/^http/, "ws") + SOCKET_PATH);
    this.socket = socket;
    socket.onopen = () => socket.send(JSON.stringify({ type: "auth", token: this.credentials.token }));
    socket.onmessage = (event) => this.receiveFrame(JSON.parse(event.data as string) as ServerFrame);
    socket.onerror = () => this.scheduleReconnect(socket);
    socket.onclose = (event) => {
      if (event.code !== SOCKET_CLOSE_UNAUTHENTICATED) return this.scheduleReconnect(socket);
      this.disconnect();
      this.credentials.onRefused();
    };
    this.setTimer(() => this.scheduleReconnect(socket), this.timeouts.responseMs);
  }

  /** Closes the socket until the next `connect`. */
  disconnect(): void {
    this.closeSocket();
    this.status.setValue("offline");
  }

  /** Returns false, and drops the frame, when the socket is not ready. */
  sendFrame(frame: ClientFrame): boolean {
    if (this.isReady) this.socket?.send(JSON.stringify(frame));
    return this.isReady;
  }

  /**
   * Sends `frame` and resolves with the next `responseType` frame that has the same `clientId`, or none if `frame` has
   * none. Rejects with `ApiError` on a matching error frame, and with `NetworkError` on a timeout or disconnect.
   */
  sendRequest<Type extends ServerFrame["type"]>(frame: ClientFrame, responseType: Type): Promise<ServerFrameOf<Type>> {
    return new Promise((resolve, reject) => {
      const fail = (error: Error): void => {
        cleanUp();
        reject(error);
      };
      const timer = setTimeout(
        () => fail(new NetworkError(`timeout waiting for ${responseType}`)),
        this.timeouts.responseMs,
      );
      const cleanUp = combineCleanups(
        () => clearTimeout(timer),
        this.status.subscribe(() => fail(new NetworkError(`socket closed before ${responseType}`))),
        this.onFrame("error", (errorFrame) => {
          if (errorFrame.clientId === undefined || errorFrame.clientId !== getClientId(frame)) return;
          fail(new ApiError(errorFrame.error.code, errorFrame.error.message));
        }),
        this.onFrame(responseType, (response) => {
          if (getClientId(response) !== getClientId(frame)) return;
          cleanUp();
          resolve(response);
        }),
      );
      if (!this.sendFrame(frame)) fail(new NetworkError("socket is not ready"));
    });
  }

  onFrame<Type extends ServerFrame["type"]>(type: Type, handler: (frame: ServerFrameOf<Type>) => void): Cleanup {
    return this.frames.subscribe((frame) => {
      if (frame.type === type) handler(frame as ServerFrameOf<Type>);
    });
  }

  /** Pings the server, and replaces the socket when no pong arrives. Resolves to whether the connection is live. */
  async checkConnection(): Promise<boolean> {
    const { socket } = this;
    if (!socket || !this.isReady) return false;
    try {
      await this.sendRequest({ type: "ping" }, "pong");
      return true;
    } catch {
      this.scheduleReconnect(socket);
      return false;
    }
  }

  private receiveFrame(frame: ServerFrame): void {
    this.setTimer(() => void this.checkConnection(), this.timeouts.pingIntervalMs);
    if (frame.type === "ready") {
      this.failureCount = 0;
      this.status.setValue("ready");
    }
    this.frames.emit(frame);
  }

  private scheduleReconnect(failedSocket: WebSocket): void {
    if (failedSocket !== this.socket) return;
    this.closeSocket();
    const { minReconnectMs, maxReconnectMs } = this.timeouts;
    const backoffMs = Math.min(maxReconnectMs, minReconnectMs * 2 ** this.failureCount++);
    this.setTimer(() => this.connect(), backoffMs * (0.5 + Math.random() / 2));
    this.status.setValue(this.isReady ? "connecting" : "offline");
  }

  private closeSocket(): void {
    clearTimeout(this.timer);
    const { socket } = this;
    if (!socket) return;
    this.socket = undefined;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}

function getClientId(frame: object): unknown {
  return "clientId" in frame ? frame.clientId : undefined;
}
