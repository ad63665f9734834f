import { SECOND_MS } from "../limits";
import type { Message, MessageKind, MessageStatus, ReceiptStatus } from "./chat";

/** A typing device repeats `chat.typing` at half this interval; the partner's indicator expires after it. */
export const TYPING_TIMEOUT_MS = 6 * SECOND_MS;

/** Answered by `message.ack`, or by an `error` frame with the same `clientId`. A repeat is acked with the original. */
export interface MessageSendFrame {
  type: "message.send";
  clientId: string;
  kind: MessageKind;
  /** Required for kind "text"; otherwise a caption. */
  text?: string | null;
  /** Required for every other kind: an upload of the matching kind. */
  media?: { objectKey: string } | null;
  /** The send is refused with `not_paired` unless this is the active couple. */
  coupleId?: string | null;
  replyToId?: string | null;
}

/** Moves the user's watermark up to the message `id`. It has no answer. "read" implies "delivered". */
export interface MessageReceiptFrame {
  type: "message.receipt";
  id: string;
  status: ReceiptStatus;
}

export type ChatClientFrame =
  | MessageSendFrame
  | MessageReceiptFrame
  | { type: "chat.typing"; isTyping: boolean }
  | { type: "chat.heart" }
  /** Whether the app is in the foreground. A new socket counts as active. */
  | { type: "presence.set"; isActive: boolean };

/** A `message` whose `rev` is more than one above the device's reveals a gap: fetch `listChatChanges`. */
export type ChatServerFrame =
  /** To the socket that sent the message, after the commit. */
  | { type: "message.ack"; clientId: string; id: string; status: MessageStatus; message: Message }
  /** To every other socket of both members. */
  | { type: "message.new"; message: Message }
  /** To every socket of both members, after an edit, unsend, reaction or first play. */
  | { type: "message.updated"; message: Message }
  /** The partner's watermark moved: each of the user's messages up to `seq` has at least `status`. */
  | { type: "message.status"; id: string; status: ReceiptStatus; chatId: string; seq: number }
  /** The user's own `readSeq` moved, on any of their devices. */
  | { type: "chat.read"; chatId: string; seq: number }
  | { type: "chat.typing"; isTyping: boolean }
  /** Live only: a heart is not stored. */
  | { type: "chat.heart" }
  | { type: "presence.changed" };
