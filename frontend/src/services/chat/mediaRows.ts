import { formatInstant } from "@moonthread/core/base";

import type { ThreadMessage } from "./threadMessages";

export interface MediaRow {
  key: string;
  month: string;
  startsMonth: boolean;
  messages: ThreadMessage[];
}

/** Splits `messages` into grid rows. Each month starts a new row. */
export function buildMediaRows(messages: ThreadMessage[], columnCount: number): MediaRow[] {
  const rows: MediaRow[] = [];
  for (const message of messages) {
    const month = formatInstant(message.createdAt, "MMMM YYYY");
    const lastRow = rows.at(-1);
    if (lastRow?.month === month && lastRow.messages.length < columnCount) lastRow.messages.push(message);
    else rows.push({ key: message.key, month, startsMonth: lastRow?.month !== month, messages: [message] });
  }
  return rows;
}
