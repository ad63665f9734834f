import type { AlbumItem, CalendarDate } from "@moonthread/core/base";

import { convertToCalendarDate } from "@/utils/localDates";

import type { AlbumUpload } from "./operations";

export type GridRow =
  | { type: "uploads"; key: string; uploads: AlbumUpload[] }
  | { type: "heading"; key: string; date: CalendarDate; items: AlbumItem[] }
  | { type: "items"; key: string; items: AlbumItem[] };

export function splitIntoChunks<Value>(values: Value[], chunkSize: number): Value[][] {
  return Array.from({ length: Math.ceil(values.length / chunkSize) }, (_, index) =>
    values.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

function groupByDateTaken(items: AlbumItem[]): Map<CalendarDate, AlbumItem[]> {
  const itemsByDate = new Map<CalendarDate, AlbumItem[]>();
  for (const item of items) {
    const date = convertToCalendarDate(new Date(item.takenAt));
    const group = itemsByDate.get(date);
    if (group) group.push(item);
    else itemsByDate.set(date, [item]);
  }
  return itemsByDate;
}

export function buildUploadRows(uploads: AlbumUpload[], columnCount: number): GridRow[] {
  return splitIntoChunks(uploads, columnCount).map((chunk, index) => ({
    type: "uploads",
    key: `uploads:${index}`,
    uploads: chunk,
  }));
}

/** A heading for each day in the device's time zone, followed by that day's items in rows of `columnCount`. */
export function buildItemRows(items: AlbumItem[], columnCount: number): GridRow[] {
  return [...groupByDateTaken(items)].flatMap(([date, dayItems]): GridRow[] => [
    { type: "heading", key: date, date, items: dayItems },
    ...splitIntoChunks(dayItems, columnCount).map((chunk, index): GridRow => ({
      type: "items",
      key: `${date}:${index}`,
      items: chunk,
    })),
  ]);
}
