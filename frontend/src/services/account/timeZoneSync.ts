import { api } from "@moonthread/core/base";
import { focusManager } from "@tanstack/react-query";

import { getDeviceTimeZone } from "@/services/deviceInfo";
import { combineCleanups, type Cleanup } from "@/utils/cleanup";

import type { Account } from "./Account";
import { getCachedUser } from "./currentUser";

/** Stores the time zone of the device that is in use, so reminders follow a traveller. */
export function startTimeZoneSync(account: Account): Cleanup {
  function reportTimeZone(): void {
    const timeZone = getDeviceTimeZone();
    if (!timeZone || !focusManager.isFocused() || timeZone === getCachedUser(account).timeZone) return;
    // A failure needs no handling: the next reconnect or foreground repeats the call.
    account.client.call(api.updateMe, { body: { timeZone } }).catch(() => undefined);
  }
  return combineCleanups(account.socket.onFrame("ready", reportTimeZone), focusManager.subscribe(reportTimeZone));
}
