import type { Notification } from "@moonthread/core/base";

import { updatePagedItems } from "@/api/pagedData";
import { queryKeys } from "@/api/queryKeys";
import { refreshQueries } from "@/api/refreshQueries";
import type { Account } from "@/services/account/Account";
import { combineCleanups, type Cleanup } from "@/utils/cleanup";

import { notificationKeys } from "./notificationQueries";
import type { PushService } from "./PushService";

/** Keeps the list and the badge current, and drops notifications whose target the user may no longer see. */
export function startNotificationListSync({ socket, queryClient }: Account, pushService: PushService): Cleanup {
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
