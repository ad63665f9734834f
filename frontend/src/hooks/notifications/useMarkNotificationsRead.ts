import { api, type Notification } from "@moonthread/core/base";
import { MAX_NOTIFICATION_IDS } from "@moonthread/core/contract";
import { useMutation, type UseMutateFunction } from "@tanstack/react-query";

import { updatePagedItems } from "@/api/pagedData";
import { queryKeys } from "@/api/queryKeys";
import { refreshQueries } from "@/api/refreshQueries";
import { useAccount } from "@/hooks/useAccount";
import { notificationKeys } from "@/services/notifications/notificationQueries";

/** Marks the given ids as read, or with undefined, every notification. Offline, the request waits for a connection. */
export function useMarkNotificationsRead(): UseMutateFunction<unknown, Error, string[] | undefined> {
  const { client, queryClient } = useAccount();
  return useMutation({
    networkMode: "online",
    mutationFn: (ids: string[] | undefined) =>
      client.call(api.markNotificationsRead, { body: { ids: ids?.slice(0, MAX_NOTIFICATION_IDS) } }),
    onMutate(ids) {
      updatePagedItems<Notification>(queryClient, notificationKeys.list, (item) =>
        !ids || ids.includes(item.id) ? { ...item, read: true } : item,
      );
      queryClient.setQueryData<{ count: number }>(
        notificationKeys.unreadCount,
        (data) => data && { count: ids ? Math.max(0, data.count - ids.length) : 0 },
      );
    },
    onError: () => refreshQueries(queryClient, queryKeys.notifications),
  }).mutate;
}
