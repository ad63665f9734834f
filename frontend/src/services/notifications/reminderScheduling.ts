import {
  countDaysBetween,
  describeReminderAlert,
  getReminderAlertId,
  getReminderTime,
  listReminders,
  MAX_DEVICE_REMINDERS,
} from "@moonthread/core/base";
import type { CalendarDate, PushPayload } from "@moonthread/core/base";

import type { AnniversarySnapshot } from "@/services/anniversaries/AnniversaryWrite";
import { convertToCalendarDate } from "@/utils/localDates";

import { updateAlertLog, type AlertContext } from "./alertLog";

interface ReminderAlert extends PushPayload {
  dueDate: CalendarDate;
  /** The id that this alert had while its anniversary was waiting in the outbox. */
  unsentAlertId: string;
}

/** The nearest reminders from today on, including today's after 09:00. */
function listNearestAlerts(anniversaries: AnniversarySnapshot[], today: CalendarDate): ReminderAlert[] {
  return anniversaries
    .flatMap((anniversary) =>
      listReminders(anniversary.occurrences, anniversary, today).map(({ dueDate, occurrenceDate }) => ({
        dueDate,
        alertId: getReminderAlertId(anniversary.id, dueDate),
        unsentAlertId: getReminderAlertId(anniversary.clientId ?? anniversary.id, dueDate),
        path: `/anniversaries/${anniversary.id}`,
        ...describeReminderAlert(anniversary, countDaysBetween(dueDate, occurrenceDate)),
      })),
    )
    .sort((left, right) => Date.parse(left.dueDate) - Date.parse(right.dueDate))
    .slice(0, MAX_DEVICE_REMINDERS);
}

/** Makes the system's schedule match `anniversaries`. Resolves to the ids of the reminders that this device covers. */
export function scheduleReminders(
  { userId, pushService }: AlertContext,
  anniversaries: AnniversarySnapshot[],
): Promise<string[] | undefined> {
  return updateAlertLog(userId, async (log) => {
    const today = convertToCalendarDate(new Date());
    const alerts = (await pushService.getPermission()) === "granted" ? listNearestAlerts(anniversaries, today) : [];
    const alertIds = alerts.map((alert) => alert.alertId);

    for (const alertId of await pushService.listScheduledIds()) {
      if (alertIds.includes(alertId)) continue;
      await pushService.cancelLocal(alertId);
      log.delete(alertId);
    }
    const scheduledIds = await pushService.listScheduledIds();
    for (const { dueDate, unsentAlertId, ...alert } of alerts) {
      const dueTime = getReminderTime(dueDate).getTime();
      if (log.has(unsentAlertId)) log.set(alert.alertId, dueTime);
      // After a flight west, 09:00 comes a second time on the same date.
      const wasShown = dueDate === today && log.has(alert.alertId) && !scheduledIds.includes(alert.alertId);
      if (wasShown || dueTime <= Date.now()) continue;
      if (await pushService.scheduleLocal(dueDate, alert)) log.set(alert.alertId, dueTime);
    }
    return alertIds.filter((alertId) => log.has(alertId));
  });
}
