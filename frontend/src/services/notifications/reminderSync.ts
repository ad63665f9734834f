import { api } from "@moonthread/core/base";
import { focusManager, QueryObserver } from "@tanstack/react-query";
import { shallowEqual } from "react-redux";

import type { Account } from "@/services/account/Account";
import { createAnniversariesQuery } from "@/services/anniversaries/anniversaryCache";
import { applyUnsentWrites } from "@/services/anniversaries/localAnniversaries";
import { listAnniversaryEntries } from "@/services/anniversaries/operations";
import { combineCleanups, type Cleanup } from "@/utils/cleanup";

import type { AlertContext } from "./alertLog";
import { alertPermission } from "./alertPermission";
import { createSettingsQuery } from "./notificationQueries";
import { scheduleReminders } from "./reminderScheduling";

/**
 * Rebuilds the device's reminders at launch, after any change to anniversaries (sent or not), settings or permission,
 * and on each return to the foreground, which covers a change of time zone.
 */
export function startReminderSync(account: Account, context: AlertContext): Cleanup {
  const { client, queryClient, socket, store } = account;
  const anniversaries = new QueryObserver(queryClient, {
    ...createAnniversariesQuery(account),
    notifyOnChangeProps: ["data"],
  });
  const settings = new QueryObserver(queryClient, { ...createSettingsQuery(account), notifyOnChangeProps: ["data"] });
  let unsentEntries = listAnniversaryEntries(account);
  let reportedIds: string[] | undefined;

  async function syncReminders(): Promise<void> {
    const { data } = anniversaries.getCurrentResult();
    if (!data) return;
    const isMuted = settings.getCurrentResult().data?.reminders === false;
    const alertIds = await scheduleReminders(context, isMuted ? [] : applyUnsentWrites(data, unsentEntries));
    if (!alertIds || socket.status.getValue() === "connecting" || shallowEqual(alertIds, reportedIds)) return;
    reportedIds = alertIds;
    await client.call(api.reportScheduledReminders, { body: { alertIds } });
  }

  // After a failure, the next reconnect or return to the foreground tries again.
  const requestSync = (): void => void syncReminders().catch(() => (reportedIds = undefined));

  requestSync();
  return combineCleanups(
    anniversaries.subscribe(requestSync),
    settings.subscribe(requestSync),
    alertPermission.subscribe(requestSync),
    socket.status.subscribe(requestSync),
    focusManager.subscribe((isFocused) => isFocused && requestSync()),
    store.subscribe(() => {
      const entries = listAnniversaryEntries(account);
      if (shallowEqual(entries, unsentEntries)) return;
      unsentEntries = entries;
      requestSync();
    }),
  );
}
