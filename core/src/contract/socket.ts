import type { ErrorDetail } from "../errors";
import type { AccountServerFrame } from "./account";
import type { AlbumServerFrame } from "./albums";
import type { AnniversaryServerFrame } from "./anniversaries";
import type { AssistantServerFrame } from "./assistant";
import type { ChatClientFrame, ChatServerFrame } from "./chatFrames";
import type { MediaServerFrame } from "./media";
import type { MemoryServerFrame } from "./memories";
import type { NotificationServerFrame } from "./notifications";
import type { SquareServerFrame } from "./square";
import type { PairingServerFrame } from "./pairing";
import { API_PREFIX } from "./route";
import type { UserServerFrame } from "./users";

export const SOCKET_PATH = `${API_PREFIX}/socket`;

/** Close code for a refused or revoked token. Any other close code means: reconnect. */
export const SOCKET_CLOSE_UNAUTHENTICATED = 4401;

export type ClientFrame = ChatClientFrame | { type: "auth"; token: string } | { type: "ping" };

export type ServerFrame =
  | AccountServerFrame
  | AlbumServerFrame
  | AnniversaryServerFrame
  | AssistantServerFrame
  | ChatServerFrame
  | MediaServerFrame
  | MemoryServerFrame
  | NotificationServerFrame
  | SquareServerFrame
  | PairingServerFrame
  | UserServerFrame
  | { type: "ready" }
  | { type: "pong" }
  /** A refused client frame. `clientId` is copied from that frame. */
  | { type: "error"; clientId?: string; error: ErrorDetail };

export type ServerFrameOf<Type extends ServerFrame["type"]> = Extract<ServerFrame, { type: Type }>;
