import type { Chat, ChatChanges, Message, MessagePage, MessageStatus } from "@moonthread/core/base";

import { createWindow, mergeMessages, trimWindow, type MessageWindow } from "./messageWindow";

/** How many of the newest messages a device keeps for reading offline. */
const RECENT_MESSAGE_COUNT = 150;

const FORWARD_ONLY_FIELDS = [
  "rev",
  "lastSeq",
  "deliveredSeq",
  "readSeq",
  "partnerDeliveredSeq",
  "partnerReadSeq",
] as const;

/** A device's copy of the open chat. It is stored with the query cache. */
export interface ChatState {
  chat: Chat;
  /** Every change up to this revision is applied. A value below `chat.rev` means that there is a gap. */
  syncedRev: number;
  recent: MessageWindow;
  /** The newest partner message that this device has displayed. The server may not have its receipt yet. */
  lastSeen: Pick<Message, "id" | "seq"> | null;
}

export type ChatEvent =
  | { type: "message"; message: Message }
  | { type: "changes"; changes: ChatChanges }
  | { type: "watermarks"; watermarks: Partial<Chat> }
  | { type: "seen"; id: string; seq: number };

/** `latestPage` must have been fetched after `chat`, so that it includes every change up to `chat.rev`. */
export function createChatState(chat: Chat, latestPage: MessagePage): ChatState {
  return { chat, syncedRev: chat.rev, recent: createWindow(latestPage), lastSeen: null };
}

/** Only moves forward: a repeated or late event cannot undo a newer one. */
export function reduceChatState(state: ChatState, event: ChatEvent): ChatState {
  switch (event.type) {
    case "message": {
      const { message } = event;
      const isNewAndUnread = message.seq > state.chat.lastSeq && isUnread(state, message);
      const unreadCount = state.chat.unreadCount + (isNewAndUnread ? 1 : 0);
      const chat = advanceChat(state.chat, { rev: message.rev, lastSeq: message.seq, unreadCount });
      const syncedRev = message.rev === state.syncedRev + 1 ? message.rev : state.syncedRev;
      return addMessages({ ...state, chat, syncedRev }, [message]);
    }
    case "changes": {
      const { chat, items, rev } = event.changes;
      const syncedRev = Math.max(state.syncedRev, rev);
      return addMessages({ ...state, chat: advanceChat(state.chat, chat), syncedRev }, items);
    }
    case "watermarks":
      return { ...state, chat: advanceChat(state.chat, event.watermarks) };
    case "seen":
      return event.seq > getReadSeq(state) ? { ...state, lastSeen: { id: event.id, seq: event.seq } } : state;
  }
}

export function hasGap(state: ChatState): boolean {
  return state.syncedRev < state.chat.rev;
}

export function getReadSeq({ chat, lastSeen }: ChatState): number {
  return Math.max(chat.readSeq, lastSeen?.seq ?? 0);
}

export function countUnreadMessages(state: ChatState): number {
  const holdsAllUnreadMessages = state.recent.firstSeq <= getReadSeq(state) + 1;
  if (!holdsAllUnreadMessages) return state.chat.unreadCount;
  return state.recent.messages.filter((message) => isUnread(state, message)).length;
}

/** The status of the user's own message at `seq`. */
export function getMessageStatus(chat: Chat, seq: number): MessageStatus {
  if (seq <= chat.partnerReadSeq) return "read";
  return seq <= chat.partnerDeliveredSeq ? "delivered" : "sent";
}

export function isUnread(state: ChatState, message: Message): boolean {
  return message.senderId === state.chat.partner.id && message.seq > getReadSeq(state) && message.unsentAt === null;
}

function advanceChat(chat: Chat, update: Partial<Chat>): Chat {
  const advancedChat = { ...chat, ...update };
  for (const field of FORWARD_ONLY_FIELDS) advancedChat[field] = Math.max(chat[field], advancedChat[field]);
  return advancedChat;
}

function addMessages(state: ChatState, messages: Message[]): ChatState {
  const recent = trimWindow(mergeMessages(state.recent, messages), state.chat.lastSeq, RECENT_MESSAGE_COUNT - 1);
  return { ...state, recent };
}
