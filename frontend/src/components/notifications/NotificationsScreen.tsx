import { api } from "@moonthread/core/base";
import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import Settings from "lucide-react-native/icons/settings";
import { useMemo, type ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Skeleton } from "@/components/ui/Skeleton";
import { useAlertPermission } from "@/hooks/notifications/useAlertPermission";
import { useMarkNotificationsRead } from "@/hooks/notifications/useMarkNotificationsRead";
import { useUnreadNotificationCount } from "@/hooks/notifications/useUnreadNotificationCount";
import { useAccount } from "@/hooks/useAccount";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { groupNotifications, type NotificationGroup } from "@/services/notifications/notificationGroups";
import { notificationKeys } from "@/services/notifications/notificationQueries";
import { spacing } from "@/theme/tokens";

import { AlertPermissionCard } from "./AlertPermissionCard";
import { NotificationRow } from "./NotificationRow";

export function NotificationsScreen(): ReactNode {
  const { client } = useAccount();
  const { items, query } = usePagedQuery({
    queryKey: notificationKeys.list,
    fetchPage: (cursor, signal) => client.call(api.listNotifications, { query: { cursor }, signal }),
  });
  const groups = useMemo(() => groupNotifications(items), [items]);
  const hasUnread = useUnreadNotificationCount() > 0;
  const markRead = useMarkNotificationsRead();
  const { permission } = useAlertPermission();

  function openGroup({ latest, unreadIds }: NotificationGroup): void {
    if (unreadIds.length > 0) markRead(unreadIds);
    router.navigate(latest.path);
  }

  const screenHeader = (
    <ScreenHeader title="Notifications">
      <IconButton icon={Settings} label="Notification settings" onPress={() => router.push("/me/notifications")} />
    </ScreenHeader>
  );
  const listHeader = (
    <>
      {permission === "undetermined" && <AlertPermissionCard />}
      {groups.length > 0 && (
        <SectionHeader title={hasUnread ? "Latest" : "All caught up"}>
          {hasUnread && <Button label="Mark all as read" variant="plain" compact onPress={() => markRead(undefined)} />}
        </SectionHeader>
      )}
    </>
  );
  return (
    <Screen header={screenHeader}>
      <PagedList
        query={query}
        rows={groups}
        getRowKey={(group) => group.latest.id}
        renderRow={(group) => <NotificationRow group={group} onPress={() => openGroup(group)} />}
        rowGap={spacing.sm}
        estimatedItemSize={96}
        header={listHeader}
        skeleton={<Skeleton blockCount={5} blockHeight={80} />}
        empty={
          <EmptyState
            icon={Bell}
            title="All quiet"
            message="Reminders, new memories, likes and comments will find you here."
          />
        }
      />
    </Screen>
  );
}
