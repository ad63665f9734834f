import { number } from "yup";

import type { Instant } from "../dates";
import { HOUR_MS, MAX_CHARACTERS } from "../limits";
import {
  calendarDateSchema,
  createObjectSchema,
  createStringSchema,
  createTextSchema,
  idSchema,
  pageQueryShape,
  testIfPresent,
} from "../schemas";
import { countCharacters } from "../text";
import type { MediaRef } from "./media";
import { declareResponse, defineRoute, type Page } from "./route";
import type { UserSummary } from "./users";

export const MESSAGE_KINDS = ["text", "image", "video", "voice"] as const;
export type MessageKind = (typeof MESSAGE_KINDS)[number];

export const RECEIPT_STATUSES = ["delivered", "read"] as const;
export type ReceiptStatus = (typeof RECEIPT_STATUSES)[number];

/** "sending" and "failed" exist only in a device's outbox. */
export type MessageStatus = "sent" | ReceiptStatus;

export const MESSAGE_EDIT_WINDOW_MS = 24 * HOUR_MS;

/** The current state of the message that a reply quotes. */
export interface MessageQuote {
  id: string;
  senderId: string;
  kind: MessageKind;
  /** An excerpt. Null when the original has no text or was unsent. */
  text: string | null;
  media: MediaRef | null;
  isUnsent: boolean;
}

export interface MessageReaction {
  userId: string;
  emoji: string;
}

export interface Message {
  id: string;
  chatId: string;
  coupleId: string;
  senderId: string;
  clientId: string;
  /** The position in the chat: 1, 2, 3 and so on, with no gaps. It never changes. */
  seq: number;
  /** The chat's revision at this message's last change. Of two copies, keep the one with the higher `rev`. */
  rev: number;
  kind: MessageKind;
  /** The text, or the caption of a file. */
  text: string | null;
  media: MediaRef | null;
  /** As of this copy. A receipt moves a watermark of `Chat` and changes no `rev`. */
  status: MessageStatus;
  /** Editing or unsending the original gives each of its replies a new `rev`. */
  replyTo: MessageQuote | null;
  reactions: MessageReaction[];
  /** The sender can edit the text until this instant. Null when there is no text or the chat is closed. */
  editableUntil: Instant | null;
  editedAt: Instant | null;
  /** When set, the message has no text, media, quote or reactions. */
  unsentAt: Instant | null;
  /** When the recipient first played a voice message. */
  playedAt: Instant | null;
  createdAt: Instant;
}

/** A chat as one of its two members sees it. */
export interface Chat {
  /** Unlike `coupleId`, it stays the same when the same two pair again within the retention period. */
  id: string;
  coupleId: string;
  partner: UserSummary;
  /** A device that holds another `id` or `epoch` discards its copy and loads afresh. */
  epoch: string;
  /** Increases by one with each new or changed message. */
  rev: number;
  lastSeq: number;
  /** The viewer's watermarks: the partner's messages up to this `seq` are delivered, or read. */
  deliveredSeq: number;
  readSeq: number;
  /** The partner's watermarks, which give the status of the viewer's messages. */
  partnerDeliveredSeq: number;
  partnerReadSeq: number;
  /** The partner's messages after `readSeq`, unsent ones excluded. */
  unreadCount: number;
  /** A closed chat is read-only, and is purged after `daysLeft`. */
  closedAt: Instant | null;
  daysLeft: number | null;
}

/** Newest first. `nextCursor` leads to older messages and `newerCursor` to newer ones; pass either as `cursor`. */
export interface MessagePage extends Page<Message> {
  newerCursor: string | null;
  /** The message that `aroundId` or `date` selected. */
  anchorId: string | null;
}

export interface ChatChanges {
  chat: Chat;
  /** In `rev` order. */
  items: Message[];
  /** The next `afterRev`: every change up to it is in `items`, or was superseded by a later change. */
  rev: number;
  hasMore: boolean;
}

/** A partner who hides their presence is offline, with both other fields null. */
export interface PartnerPresence {
  isOnline: boolean;
  lastSeenAt: Instant | null;
  timeZone: string | null;
}

export const messageTextSchema = createTextSchema({ subject: "A message", maxCharacters: MAX_CHARACTERS.message });

const EMOJI_PATTERN = /[\p{Extended_Pictographic}\u{1f1e6}-\u{1f1ff}]|\u20e3/u;

const emojiSchema = createStringSchema(32).test(
  "emoji",
  "A reaction is one emoji.",
  testIfPresent((value) => countCharacters(value) === 1 && EMOJI_PATTERN.test(value)),
);

const counterSchema = number().integer().min(0).max(1e14);

/** Without `chatId`, a route reads the open chat, and answers 404 when there is none. */
const chatQueryShape = { chatId: idSchema.optional() };

export const chatRoutes = {
  getChat: defineRoute({
    method: "GET",
    path: "/chat",
    summary: "Get a chat's revision, watermarks and unread count.",
    query: createObjectSchema(chatQueryShape),
    response: declareResponse<Chat>(),
  }),
  listChatChanges: defineRoute({
    method: "GET",
    path: "/chat/changes",
    summary: "List up to 200 messages that were created or changed after `afterRev`.",
    query: createObjectSchema({
      ...chatQueryShape,
      afterRev: counterSchema.defined(),
    }),
    response: declareResponse<ChatChanges>(),
  }),
  getPartnerPresence: defineRoute({
    method: "GET",
    path: "/chat/presence",
    summary: "Get the partner's presence and time zone. Fetch it again on `presence.changed` and `couple.changed`.",
    response: declareResponse<PartnerPresence>(),
  }),
  listClosedChats: defineRoute({
    method: "GET",
    path: "/closed-chats",
    summary: "List the closed chats that are not yet purged, most recently closed first.",
    query: createObjectSchema(pageQueryShape),
    response: declareResponse<Page<Chat>>(),
  }),
  listMessages: defineRoute({
    method: "GET",
    path: "/messages",
    summary:
      "List messages, newest first: from `cursor`, just before `beforeSeq`, just after `afterSeq`, around the " +
      "message `aroundId`, or around the first message on or after `date` in the user's time zone. With none of " +
      "these it lists the latest, and is empty for an unpaired user.",
    query: createObjectSchema({
      ...chatQueryShape,
      ...pageQueryShape,
      beforeSeq: counterSchema,
      afterSeq: counterSchema,
      aroundId: idSchema.optional(),
      date: calendarDateSchema.optional(),
      limit: number().integer().min(2).max(100).optional(),
    }),
    response: declareResponse<MessagePage>(),
  }),
  searchMessages: defineRoute({
    method: "GET",
    path: "/messages/search",
    summary: "List the messages whose text contains `query`, newest first, ignoring case, accents and width.",
    query: createObjectSchema({
      ...chatQueryShape,
      ...pageQueryShape,
      query: createTextSchema({ subject: "A search", maxCharacters: MAX_CHARACTERS.searchQuery }),
    }),
    response: declareResponse<Page<Message>>(),
  }),
  listMediaMessages: defineRoute({
    method: "GET",
    path: "/messages/media",
    summary: "List image and video messages, newest first.",
    query: createObjectSchema({ ...chatQueryShape, ...pageQueryShape }),
    response: declareResponse<Page<Message>>(),
  }),
  listUndeliveredMessages: defineRoute({
    method: "GET",
    path: "/messages/undelivered",
    summary: "For a background check: the partner's messages that no device has received, newest first.",
    query: createObjectSchema(pageQueryShape),
    response: declareResponse<Page<Message>>(),
  }),
  editMessage: defineRoute({
    method: "PATCH",
    path: "/messages/:id",
    summary: "Replace the text of one's own message, within 24 hours of sending it.",
    body: createObjectSchema({ text: messageTextSchema }),
    response: declareResponse<Message>(),
  }),
  unsendMessage: defineRoute({
    method: "DELETE",
    path: "/messages/:id",
    summary: "Remove the content of one's own message from the thread, quotes, search and storage.",
    response: declareResponse<Message>(),
  }),
  setMessageReaction: defineRoute({
    method: "PUT",
    path: "/messages/:id/reaction",
    summary: "Set the user's one reaction to a message; null removes it.",
    body: createObjectSchema({ emoji: emojiSchema.nullable() }),
    response: declareResponse<Message>(),
  }),
  markVoicePlayed: defineRoute({
    method: "PUT",
    path: "/messages/:id/played",
    summary: "Record that the recipient played a voice message.",
    response: declareResponse<Message>(),
  }),
};
