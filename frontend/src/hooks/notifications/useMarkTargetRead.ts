import { api } from "@moonthread/core/base";
import { isUuid } from "@moonthread/core/contract";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { useAccount } from "@/hooks/useAccount";
import { useIsAppInForeground } from "@/hooks/useIsAppInForeground";

import { useUnreadNotificationCount } from "./useUnreadNotificationCount";

/** Marks the notifications about `targetId` as read when its screen is in view, however the user got there. */
export function useMarkTargetRead(targetId: string): void {
  const { client } = useAccount();
  const hasUnread = useUnreadNotificationCount() > 0;
  const isInForeground = useIsAppInForeground();
  useFocusEffect(
    useCallback(() => {
      if (!hasUnread || !isInForeground || !isUuid(targetId)) return;
      // After a failure the notifications stay unread, and the next visit repeats the call.
      client.call(api.markNotificationsRead, { body: { targetId } }).catch(() => undefined);
    }, [client, hasUnread, isInForeground, targetId]),
  );
}
