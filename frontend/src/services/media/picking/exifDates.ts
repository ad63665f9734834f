import type { Instant } from "@moonthread/core/base";

const EXIF_DATE_PATTERN = /((?:19|20)\d\d):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/g;

/**
 * Returns the earliest EXIF date in `text`, which is when the photo was taken: the others record edits. EXIF dates
 * have no time zone, so they are read in the device's, which keeps the calendar day.
 */
export function findDateTaken(text: string): Instant | undefined {
  const times = [...text.matchAll(EXIF_DATE_PATTERN)]
    .map(([, year, month, day, time]) => Date.parse(`${year}-${month}-${day}T${time}`))
    .filter(Number.isFinite);
  return times.length > 0 ? new Date(Math.min(...times)).toISOString() : undefined;
}
