import { getDateInZone, isTimeZone, SECOND_MS, type CalendarDate } from "@moonthread/core/base";
import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

import { combineCleanups, type Cleanup } from "@/utils/cleanup";
import { convertToCalendarDate } from "@/utils/localDates";

function subscribeToClock(listener: () => void): Cleanup {
  const timer = setInterval(listener, 30 * SECOND_MS);
  return combineCleanups(() => clearInterval(timer), focusManager.subscribe(listener));
}

/**
 * Today's date in `timeZone`, which changes at midnight while the screen is open. It uses the device's zone by default,
 * and also for a name that is missing from a phone's older zone database.
 */
export function useToday(timeZone?: string): CalendarDate {
  return useSyncExternalStore(subscribeToClock, () =>
    timeZone && isTimeZone(timeZone) ? getDateInZone(new Date(), timeZone) : convertToCalendarDate(new Date()),
  );
}
