import type { CalendarDate, Memory } from "@moonthread/core/base";

import type { OutboxEntry } from "@/store/outboxSlice";
import { ObservableValue } from "@/utils/ObservableValue";

import type { MemoryDraft } from "./MemoryDraft";

export interface RowLocation {
  /** An own memory's key is its `clientId`, so the row keeps its key when the server confirms it. */
  key: string;
  date: CalendarDate;
}

type RowContent = RowLocation &
  ({ type: "memory"; memory: Memory } | { type: "unsent"; entry: OutboxEntry<MemoryDraft> });

export type TimelineRow = RowContent & { startsMonth: boolean };

/** The row that Home scrolls to when it is next on screen. */
export const timelineScrollTarget = new ObservableValue<RowLocation | undefined>(undefined);

export function getRowKey(memory: Memory): string {
  return memory.clientId ?? memory.id;
}

/** Merges `memories` (in the server's order) with new memories that are being sent. */
export function buildTimelineRows(memories: Memory[], newEntries: OutboxEntry<MemoryDraft>[]): TimelineRow[] {
  const rowsByKey = new Map<string, RowContent>();
  for (const entry of [...newEntries].reverse()) {
    const { date } = entry.payload.changes;
    if (date) rowsByKey.set(entry.clientId, { type: "unsent", key: entry.clientId, date, entry });
  }
  for (const memory of memories) {
    const key = getRowKey(memory);
    rowsByKey.set(key, { type: "memory", key, date: memory.date, memory });
  }
  const rows = [...rowsByKey.values()].sort((left, right) => Date.parse(right.date) - Date.parse(left.date));
  return rows.map((row, index) => {
    const month = row.date.slice(0, "YYYY-MM".length);
    return { ...row, startsMonth: !rows[index - 1]?.date.startsWith(month) };
  });
}
