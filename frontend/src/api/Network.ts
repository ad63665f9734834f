import type { AxiosAdapter } from "axios";

/** How the app reaches its server. */
export interface Network {
  /** An origin, without a trailing slash. */
  serverUrl: string;
  createWebSocket(url: string): WebSocket;
  /** Defaults to the platform's. */
  httpAdapter?: AxiosAdapter;
}
