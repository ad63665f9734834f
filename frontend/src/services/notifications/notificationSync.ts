import type { Notification } from "@moonthread/core/base";
import { focusManager } from "@tanstack/react-query";

import { updatePagedItems } from "@/api/pagedData";
import { queryKeys } from "@/api/queryKeys";
import { refreshQueries } from "@/api/refreshQueries";
import type { AppDependencies } from "@/hooks/useAppDependencies";
import type { Account } from "@/services/account/Account";
import { combineCleanups, type Cleanup } from "@/utils/cleanup";

import { collectPushes } from "./alertDelivery";
import { requestAlertPermission, syncAlertPermission } from "./alertPermission";
import { startMessageAlerts } from "./messageAlerts";
import { notificationKeys } from "./notificationQueries";
import type { PushService } from "./PushService";
import { startReminderSync } from "./reminderSync";

/** Keeps the list and the badge current, and drops notifications whose target the user may no longer see. */
function startListSync({ socket, queryClient }: Account, pushService: PushService): Cleanup {
  const refreshNotifications = (): void => refreshQueries(queryClient, queryKeys.notifications);

  function removeTargets(targetIds: string[]): void {
    let wasCached = false;
    updatePagedItems<Notification>(queryClient, notificationKeys.list, (notification) => {
      if (!targetIds.includes(notification.targetId)) return notification;
      wasCached = true;
      return null;
    });
    // These frames can reach every device at once, so only those that may be affected refetch.
    const unreadCount = queryClient.getQueryData<{ count: number }>(notificationKeys.unreadCount)?.count;
    if (wasCached || unreadCount || queryClient.isFetching({ queryKey: queryKeys.notifications }))
      refreshNotifications();
  }

  return combineCleanups(
    pushService.onReceive(refreshNotifications),
    socket.onFrame("notifications.changed", refreshNotifications),
    socket.onFrame("notificationSettings.changed", () => refreshQueries(queryClient, queryKeys.notificationSettings)),
    socket.onFrame("anniversaries.changed", refreshNotifications),
    socket.onFrame("anniversary.removed", ({ anniversaryId }) => removeTargets([anniversaryId])),
    socket.onFrame("memories.changed", refreshNotifications),
    socket.onFrame("memories.removed", ({ ids }) => removeTargets(ids)),
    socket.onFrame("engagement.changed", refreshNotifications),
    socket.onFrame("pairRequests.changed", refreshNotifications),
    socket.onFrame("album.narrowed", ({ albumId }) => removeTargets([albumId])),
  );
}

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
    startListSync(account, pushService),
    startMessageAlerts(account, context),
    startReminderSync(account, context),
    socket.onFrame("push.new", requestPushes),
    socket.onFrame("ready", catchUp),
    focusManager.subscribe((isFocused) => isFocused && catchUp()),
  );
}
