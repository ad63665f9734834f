import type { CalendarDate } from "@moonthread/core/base";

import { convertToCalendarDate } from "@/utils/localDates";

import type { GridItem } from "./itemPages";
import type { AlbumUpload } from "./operations";

const COLLAPSED_UPLOAD_ROW_COUNT = 2;

export type GridRow =
  | { type: "uploads"; key: string; uploads: AlbumUpload[] }
  | { type: "moreUploads"; key: string; hiddenCount: number }
  | { type: "heading"; key: string; date: CalendarDate; items: GridItem[] }
  | { type: "items"; key: string; items: GridItem[] };

export function splitIntoChunks<Value>(values: Value[], chunkSize: number): Value[][] {
  return Array.from({ length: Math.ceil(values.length / chunkSize) }, (_, index) =>
    values.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

function groupByDateTaken(items: GridItem[]): Map<CalendarDate, GridItem[]> {
  const itemsByDate = new Map<CalendarDate, GridItem[]>();
  for (const item of items) {
    const date = convertToCalendarDate(new Date(item.takenAt));
    const group = itemsByDate.get(date);
    if (group) group.push(item);
    else itemsByDate.set(date, [item]);
  }
  return itemsByDate;
}

/** Unless `isExpanded`, a long queue is cut short, so that it does not push the album's photos out of reach. */
export function buildUploadRows(uploads: AlbumUpload[], columnCount: number, isExpanded: boolean): GridRow[] {
  const shownUploads = isExpanded ? uploads : uploads.slice(0, COLLAPSED_UPLOAD_ROW_COUNT * columnCount);
  const rows = splitIntoChunks(shownUploads, columnCount).map((chunk, index): GridRow => ({
    type: "uploads",
    key: `uploads:${index}`,
    uploads: chunk,
  }));
  const hiddenCount = uploads.length - shownUploads.length;
  return hiddenCount > 0 ? [...rows, { type: "moreUploads", key: "moreUploads", hiddenCount }] : rows;
}

/** A heading for each day in the device's time zone, followed by that day's items in rows of `columnCount`. */
export function buildItemRows(items: GridItem[], columnCount: number): GridRow[] {
  return [...groupByDateTaken(items)].flatMap(([date, dayItems]): GridRow[] => [
    { type: "heading", key: date, date, items: dayItems },
    ...splitIntoChunks(dayItems, columnCount).map((chunk, index): GridRow => ({
      type: "items",
      key: `${date}:${index}`,
      items: chunk,
    })),
  ]);
}
