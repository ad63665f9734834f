import type { Message, MessagePage } from "@moonthread/core/base";

export const HISTORY_PAGE_LIMIT = 60;

/** The messages of one `seq` range of a chat, oldest first. */
export interface MessageWindow {
  firstSeq: number;
  /** Null when the range is open-ended, so that it accepts new messages. */
  lastSeq: number | null;
  messages: Message[];
}

export function createWindow({ items, nextCursor, newerCursor }: MessagePage): MessageWindow {
  const [newestMessage, oldestMessage] = [items[0], items.at(-1)];
  return {
    firstSeq: nextCursor !== null && oldestMessage ? oldestMessage.seq : 1,
    lastSeq: newerCursor !== null && newestMessage ? newestMessage.seq : null,
    messages: [...items].reverse(),
  };
}

/** Adds the `incoming` messages that are in range. The higher `rev` wins, so arrival order does not matter. */
export function mergeMessages(window: MessageWindow, incoming: Message[]): MessageWindow {
  let { messages } = window;
  for (const message of incoming) {
    if (message.seq < window.firstSeq || message.seq > (window.lastSeq ?? Infinity)) continue;
    const index = messages.findLastIndex((candidate) => candidate.seq < message.seq) + 1;
    const storedCopy = messages[index]?.seq === message.seq ? messages[index] : undefined;
    if (storedCopy && storedCopy.rev >= message.rev) continue;
    messages = [...messages.slice(0, index), message, ...messages.slice(storedCopy ? index + 1 : index)];
  }
  return messages === window.messages ? window : { ...window, messages };
}

/** The union of two windows whose ranges touch or overlap. */
export function joinWindows(left: MessageWindow, right: MessageWindow): MessageWindow {
  const firstSeq = Math.min(left.firstSeq, right.firstSeq);
  const lastSeq = left.lastSeq === null || right.lastSeq === null ? null : Math.max(left.lastSeq, right.lastSeq);
  return mergeMessages({ firstSeq, lastSeq, messages: left.messages }, right.messages);
}

/** Narrows the range to the messages whose `seq` is within `radius` of `centerSeq`. */
export function trimWindow(window: MessageWindow, centerSeq: number, radius: number): MessageWindow {
  const firstSeq = Math.max(window.firstSeq, centerSeq - radius);
  const maxSeq = centerSeq + radius;
  const lastSeq = (window.messages.at(-1)?.seq ?? 0) > maxSeq ? maxSeq : window.lastSeq;
  if (firstSeq === window.firstSeq && lastSeq === window.lastSeq) return window;
  return { firstSeq, lastSeq, messages: window.messages.filter(({ seq }) => seq >= firstSeq && seq <= maxSeq) };
}
