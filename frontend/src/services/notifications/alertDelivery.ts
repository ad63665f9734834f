import { api, PAGE_SIZE, type PushPayload } from "@moonthread/core/base";
import { focusManager } from "@tanstack/react-query";

import { updateAlertLog, type AlertContext } from "./alertLog";
import { inAppAlerts } from "./inAppAlerts";
import type { PushService } from "./PushService";

export async function showAlerts(pushService: PushService, alerts: PushPayload[]): Promise<void> {
  const unshownAlerts: PushPayload[] = [];
  for (const alert of alerts) {
    if (!(await pushService.showLocal(alert))) unshownAlerts.push(alert);
  }
  if (unshownAlerts.length > 0 && focusManager.isFocused()) inAppAlerts.setValue(unshownAlerts);
}

/** Shows each push that is waiting for this device once, also when an acknowledgement is lost. */
export async function collectPushes(context: AlertContext): Promise<void> {
  const { userId, client, pushService } = context;
  // With nowhere to show them, pushes stay on the server until the app is in front.
  if (!focusManager.isFocused() && (await pushService.getPermission()) !== "granted") return;
  const { items: pushes } = await client.call(api.listPendingPushes);
  if (pushes.length === 0) return;

  await updateAlertLog(userId, async (log) => {
    // A reminder that is still scheduled is late, as Android's inexact alarms can be, so the push takes its place.
    const scheduledIds = await pushService.listScheduledIds();
    const lateIds = scheduledIds.filter((alertId) => pushes.some((push) => push.alertId === alertId));
    for (const alertId of lateIds) {
      await pushService.cancelLocal(alertId);
      log.delete(alertId);
    }
    const newPushes = pushes.filter(({ alertId }) => !log.has(alertId));
    await showAlerts(pushService, newPushes);
    for (const { alertId } of newPushes) log.set(alertId, Date.now());
  });
  await client.call(api.acknowledgePushes, { body: { notificationIds: pushes.map((push) => push.notificationId) } });
  if (pushes.length === PAGE_SIZE) await collectPushes(context);
}
