import { getDateInZone, isTimeZone, type CalendarDate } from "@moonthread/core/base";
import { useSyncExternalStore } from "react";

import { subscribeToClock } from "@/utils/clock";
import { convertToCalendarDate } from "@/utils/localDates";

/**
 * Today's date in `timeZone`, which changes at midnight while the screen is open. It uses the device's zone by default,
 * and also for a name that is missing from a phone's older zone database.
 */
export function useToday(timeZone?: string): CalendarDate {
  return useSyncExternalStore(subscribeToClock, () =>
    timeZone && isTimeZone(timeZone) ? getDateInZone(new Date(), timeZone) : convertToCalendarDate(new Date()),
  );
}
