import { api } from "@moonthread/core/base";
import { useQuery } from "@tanstack/react-query";

import { useAccount } from "@/hooks/useAccount";
import { notificationKeys } from "@/services/notifications/notificationQueries";

export function useUnreadNotificationCount(): number {
  const { client } = useAccount();
  const { data } = useQuery({
    queryKey: notificationKeys.unreadCount,
    queryFn: ({ signal }) => client.call(api.countUnreadNotifications, { signal }),
  });
  return data?.count ?? 0;
}
