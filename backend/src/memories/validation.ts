import { ApiError, getDateInZone, type CalendarDate } from "@moonthread/core";

import { EASTERNMOST_TIME_ZONE, type Clock } from "../clock";

export function checkMemoryDate(clock: Clock, date: CalendarDate | undefined): void {
  // The stored zone of a user who has just travelled can lag behind their device's.
  if (date && date > getDateInZone(clock.now(), EASTERNMOST_TIME_ZONE)) {
    throw new ApiError("invalid_input", "A memory's date can't be in the future.");
  }
}

export function checkHasContent(text: string, fileCount: number): void {
  if (text === "" && fileCount === 0) throw new ApiError("invalid_input", "Write a few words or add a photo.");
}
