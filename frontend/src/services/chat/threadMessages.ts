import type { Chat, Message, MessageQuote, MessageStatus } from "@moonthread/core/base";

import type { DisplayMedia } from "@/services/media/LocalFile";
import type { OutboxEntry } from "@/store/outboxSlice";

import type { MessageChange } from "./changeMessage";
import { getMessageStatus } from "./chatState";
import type { OutgoingMessage } from "./sendMessage";

/** What a bubble displays: a stored message with its pending changes, or a message in the outbox. */
export interface ThreadMessage extends Pick<Message, "clientId" | "kind" | "text" | "replyTo" | "createdAt"> {
  /** Stays the same when an outbox entry becomes a stored message. */
  key: string;
  isOwn: boolean;
  media: DisplayMedia | null;
  status: MessageStatus | OutboxEntry["status"];
  /** Undefined while the message is in the outbox. */
  stored?: Message;
  failureReason?: string;
  ownReaction?: string;
  partnerReaction?: string;
  isEdited?: boolean;
  isUnplayed?: boolean;
  unsendState?: "pending" | "confirmed";
}

export function getMessageKey({ senderId, clientId }: Pick<Message, "senderId" | "clientId">): string {
  return `${senderId}:${clientId}`;
}

export function createQuote({ id, senderId, kind, text, media }: Message): MessageQuote {
  return { id, senderId, kind, text, media, isUnsent: false };
}

export function convertOutboxEntry(entry: OutboxEntry<OutgoingMessage>): ThreadMessage {
  const { clientId, createdAt, status } = entry;
  return {
    ...entry.payload,
    clientId,
    createdAt,
    status,
    key: getMessageKey({ senderId: entry.userId, clientId }),
    isOwn: true,
    media: entry.files[0] ?? null,
    failureReason: entry.error?.message,
  };
}

function convertStoredMessage(chat: Chat, stored: Message): ThreadMessage {
  const { clientId, kind, text, media, replyTo, createdAt, reactions } = stored;
  return {
    clientId,
    kind,
    text,
    media,
    replyTo,
    createdAt,
    stored,
    key: getMessageKey(stored),
    isOwn: stored.senderId !== chat.partner.id,
    status: getMessageStatus(chat, stored.seq),
    ownReaction: reactions.find(({ userId }) => userId !== chat.partner.id)?.emoji,
    partnerReaction: reactions.find(({ userId }) => userId === chat.partner.id)?.emoji,
    isEdited: stored.editedAt !== null,
    isUnplayed: kind === "voice" && stored.playedAt === null,
    unsendState: stored.unsentAt === null ? undefined : "confirmed",
  };
}

function applyPendingChange(message: ThreadMessage, change: MessageChange): ThreadMessage {
  if (change.messageId !== message.stored?.id) return message;
  switch (change.type) {
    case "edit":
      return { ...message, text: change.text, isEdited: true };
    case "react":
      return { ...message, ownReaction: change.emoji ?? undefined };
    case "unsend":
      return { ...message, unsendState: message.unsendState ?? "pending" };
    case "play":
      return { ...message, isUnplayed: false };
  }
}

/** The stored messages in the server's order, then the outbox entries that are not among them. */
export function listThreadMessages(
  chat: Chat,
  storedMessages: Message[],
  entries: OutboxEntry<OutgoingMessage>[],
  pendingChanges: MessageChange[],
): ThreadMessage[] {
  const messages = storedMessages.map((stored) =>
    pendingChanges.reduce(applyPendingChange, convertStoredMessage(chat, stored)),
  );
  const storedKeys = new Set(messages.map((message) => message.key));
  return [...messages, ...entries.map(convertOutboxEntry).filter((message) => !storedKeys.has(message.key))];
}
