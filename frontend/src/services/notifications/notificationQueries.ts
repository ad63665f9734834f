import { api, type NotificationSettings } from "@moonthread/core/base";
import type { UseQueryOptions } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import type { Account } from "@/services/account/Account";

export const notificationKeys = {
  list: [...queryKeys.notifications, "list"],
  unreadCount: [...queryKeys.notifications, "unreadCount"],
} as const;

export function createSettingsQuery({ client }: Account): UseQueryOptions<NotificationSettings> {
  return {
    queryKey: queryKeys.notificationSettings,
    queryFn: ({ signal }) => client.call(api.getNotificationSettings, { signal }),
    meta: { persistence: "essential" },
  };
}
