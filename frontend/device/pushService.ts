import { getReminderTime, REMINDER_HOUR, splitDate, type CalendarDate, type PushPayload } from "@moonthread/core/base";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { getInstallationId } from "@/services/notifications/installationId";
import type { PushService } from "@/services/notifications/PushService";

const REMINDER_CHANNEL = { id: "reminders", name: "Anniversary reminders" };
const ACTIVITY_CHANNEL = { id: "activity", name: "Messages and activity" };

// Without a handler, an alert that fires while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

/** An iOS calendar trigger follows a change of time zone. Android rejects that type, and needs a fixed instant. */
function createReminderTrigger(date: CalendarDate): Notifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  return Platform.OS === "ios"
    ? { type: CALENDAR, ...splitDate(date), hour: REMINDER_HOUR, minute: 0 }
    : { type: DATE, date: getReminderTime(date), channelId: REMINDER_CHANNEL.id };
}

async function submitAlert(
  { alertId, title, body, path }: PushPayload,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: alertId,
    content: { title, body, sound: true, data: { path } },
    trigger,
  });
}

function readPayload({ request: { identifier, content } }: Notifications.Notification): PushPayload {
  return {
    alertId: identifier,
    title: content.title ?? "",
    body: content.body ?? "",
    path: String(content.data?.path ?? "/"),
  };
}

/** Local notifications only. It never asks for a device push token, which would come from Apple or Firebase. */
export const pushService: PushService = {
  async getPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return "granted";
    // Android reports the status "denied" before its first prompt too.
    return canAskAgain ? "undetermined" : "denied";
  },

  async register() {
    // Android 13 shows its prompt only once a channel exists.
    if (Platform.OS === "android") {
      for (const { id, name } of [REMINDER_CHANNEL, ACTIVITY_CHANNEL]) {
        await Notifications.setNotificationChannelAsync(id, { name, importance: Notifications.AndroidImportance.HIGH });
      }
    }
    // This runs on each return to the foreground, and on Android a request can itself pause and resume the app.
    const isGranted =
      (await Notifications.getPermissionsAsync()).granted || (await Notifications.requestPermissionsAsync()).granted;
    return isGranted ? getInstallationId() : null;
  },

  async showLocal(payload) {
    const { granted } = await Notifications.getPermissionsAsync();
    if (granted) await submitAlert(payload, { channelId: ACTIVITY_CHANNEL.id });
    return granted;
  },

  async scheduleLocal(date, payload) {
    await submitAlert(payload, createReminderTrigger(date));
    return true;
  },

  async listScheduledIds() {
    return (await Notifications.getAllScheduledNotificationsAsync()).map((request) => request.identifier);
  },

  async cancelLocal(alertId) {
    await Notifications.cancelScheduledNotificationAsync(alertId);
    await Notifications.dismissNotificationAsync(alertId);
  },

  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  onReceive(listener) {
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      listener(readPayload(notification)),
    );
    return () => subscription.remove();
  },

  onOpen(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      // The library keeps the last tap until it is cleared, and the next subscriber would open it again.
      Notifications.clearLastNotificationResponse();
      listener(readPayload(response.notification));
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
