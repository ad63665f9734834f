import { MINUTE_MS, type CalendarDate } from "@moonthread/core/base";

import { convertToCalendarDate } from "@/utils/localDates";

import type { ThreadMessage } from "./threadMessages";

const MAX_GROUP_INTERVAL_MS = 5 * MINUTE_MS;

export const UNREAD_ROW_KEY = "unread";

/** Flat, so that a shallow comparison tells whether a row must render again. */
export interface MessageRowData extends ThreadMessage {
  type: "message";
  joinsPrevious: boolean;
  joinsNext: boolean;
  /** The user's newest message spells its status out. */
  showsStatusLabel: boolean;
}

export type ThreadRow =
  MessageRowData | { type: "day"; key: string; date: CalendarDate } | { type: "unread"; key: typeof UNREAD_ROW_KEY };

interface RowOptions {
  startsChat: boolean;
  endsChat: boolean;
  /** The unread divider goes before the partner's first message after this `seq`. */
  unreadAfterSeq?: number;
}

function getLocalDate(message: ThreadMessage): CalendarDate {
  return convertToCalendarDate(new Date(message.createdAt));
}

function areGrouped(earlier: ThreadMessage, later: ThreadMessage): boolean {
  if (earlier.isOwn !== later.isOwn || earlier.unsendState || later.unsendState) return false;
  return Math.abs(Date.parse(later.createdAt) - Date.parse(earlier.createdAt)) < MAX_GROUP_INTERVAL_MS;
}

/** Adds dividers to `messages`, and groups the neighbours that no divider separates. */
export function buildThreadRows(messages: ThreadMessage[], options: RowOptions): ThreadRow[] {
  const { startsChat, endsChat, unreadAfterSeq = Infinity } = options;
  const firstUnreadMessage = messages.find(({ isOwn, stored }) => !isOwn && stored && stored.seq > unreadAfterSeq);
  const rows: ThreadRow[] = [];
  // The first loaded message may not be its day's first, and a divider there would move when an older page loads.
  let latestDate = startsChat || !messages[0] ? "" : getLocalDate(messages[0]);

  for (const message of messages) {
    const date = getLocalDate(message);
    // An outbox entry has the device's time, which can be earlier than the messages above it.
    if (date > latestDate) {
      rows.push({ type: "day", key: date, date });
      latestDate = date;
    }
    if (message === firstUnreadMessage) rows.push({ type: "unread", key: UNREAD_ROW_KEY });

    const previousRow = rows.at(-1);
    const joinsPrevious = previousRow?.type === "message" && areGrouped(previousRow, message);
    if (joinsPrevious) previousRow.joinsNext = true;
    const showsStatusLabel = endsChat && message.isOwn && message === messages.at(-1);
    rows.push({ ...message, type: "message", joinsPrevious, joinsNext: false, showsStatusLabel });
  }
  return rows;
}
