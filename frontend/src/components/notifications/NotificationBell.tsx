import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import type { ReactNode } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { useUnreadNotificationCount } from "@/hooks/notifications/useUnreadNotificationCount";

export function NotificationBell(): ReactNode {
  const unreadCount = useUnreadNotificationCount();
  return (
    <IconButton
      icon={Bell}
      label="Notifications"
      badgeCount={unreadCount}
      onPress={() => router.push("/notifications")}
    />
  );
}
