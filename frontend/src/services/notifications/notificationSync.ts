import { focusManager } from "@tanstack/react-query";

import type { AppDependencies } from "@/hooks/useAppDependencies";
import type { Account } from "@/services/account/Account";
import { combineCleanups, type Cleanup } from "@/utils/cleanup";

import { collectPushes } from "./alertDelivery";
import { requestAlertPermission, syncAlertPermission } from "./alertPermission";
import { startMessageAlerts } from "./messageAlerts";
import { startNotificationListSync } from "./notificationListSync";
import { startReminderSync } from "./reminderSync";

export function startNotificationSync(account: Account, { pushService }: AppDependencies): Cleanup {
  const { userId, client, socket } = account;
  const context = { userId, client, pushService };

  // After a failure, the pushes are still waiting at the next reconnect or return to the foreground.
  const requestPushes = (): void => void collectPushes(context).catch(() => undefined);

  function catchUp(): void {
    void syncAlertPermission(account, pushService);
    requestPushes();
  }

  // Someone who has just sent a message will want to hear of the reply.
  const stopWaitingForMessage = socket.onFrame("message.ack", () => {
    stopWaitingForMessage();
    void requestAlertPermission(account, pushService);
  });

  void syncAlertPermission(account, pushService);
  return combineCleanups(
    stopWaitingForMessage,
    startNotificationListSync(account, pushService),
    startMessageAlerts(account, context),
    startReminderSync(account, context),
    socket.onFrame("push.new", requestPushes),
    socket.onFrame("ready", catchUp),
    focusManager.subscribe((isFocused) => isFocused && catchUp()),
  );
}
