import { isTimeZone } from "@moonthread/core/base";
import { getCalendars } from "expo-localization";

/** Undefined when the system reports no IANA zone. */
export function getDeviceTimeZone(): string | undefined {
  const { timeZone } = getCalendars()[0];
  return timeZone && isTimeZone(timeZone) ? timeZone : undefined;
}
