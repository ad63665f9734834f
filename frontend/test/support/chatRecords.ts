import type { Chat, Message } from "@moonthread/core/base";

import { COUPLE, createUuid, PARTNER } from "./records";

export const CHAT: Chat = {
  id: createUuid(5),
  coupleId: COUPLE.id,
  partner: PARTNER,
  epoch: "1",
  rev: 1,
  lastSeq: 0,
  deliveredSeq: 0,
  readSeq: 0,
  partnerDeliveredSeq: 0,
  partnerReadSeq: 0,
  unreadCount: 0,
  closedAt: null,
  daysLeft: null,
};

/** A text from the partner. Its `rev` is the chat's, so it opens no gap. */
export function createMessage(seq: number, fields: Partial<Message> = {}): Message {
  return {
    id: createUuid(5000 + seq),
    chatId: CHAT.id,
    coupleId: COUPLE.id,
    senderId: PARTNER.id,
    clientId: `client-${seq}`,
    seq,
    rev: CHAT.rev,
    kind: "text",
    text: `message ${seq}`,
    media: null,
    status: "sent",
    replyTo: null,
    reactions: [],
    editableUntil: null,
    editedAt: null,
    unsentAt: null,
    playedAt: null,
    createdAt: "2024-05-20T12:00:00.000Z",
    ...fields,
  };
}
