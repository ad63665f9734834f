import { formatDate } from "@moonthread/core/base";
import { router } from "expo-router";
import Ban from "lucide-react-native/icons/ban";
import Bell from "lucide-react-native/icons/bell";
import BookHeart from "lucide-react-native/icons/book-heart";
import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import Cloud from "lucide-react-native/icons/cloud";
import Download from "lucide-react-native/icons/download";
import Eye from "lucide-react-native/icons/eye";
import Heart from "lucide-react-native/icons/heart";
import Images from "lucide-react-native/icons/images";
import LogOut from "lucide-react-native/icons/log-out";
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Trash from "lucide-react-native/icons/trash";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import WandSparkles from "lucide-react-native/icons/wand-sparkles";
import type { ReactNode } from "react";

import { ClosedChatList } from "@/components/chat/closed/ClosedChatList";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useCouple } from "@/hooks/useCouple";
import { useMe } from "@/hooks/useMe";
import { useSignOut } from "@/hooks/useSignOut";
import { chooseOption } from "@/services/dialogs";
import { formatBytes } from "@/utils/format";

import { PresenceSwitch } from "./PresenceSwitch";
import { ProfileCard } from "./ProfileCard";

async function openRecentlyDeleted(): Promise<void> {
  const path = await chooseOption("Recently deleted", [
    { value: "/memories/deleted", title: "Memories", icon: BookHeart },
    { value: "/anniversaries/deleted", title: "Anniversaries", icon: CalendarHeart },
    { value: "/albums/deleted", title: "Albums", icon: Images },
  ]);
  if (path) router.push(path);
}

export function MeScreen(): ReactNode {
  const me = useMe();
  const couple = useCouple();
  const signOut = useSignOut();
  const storageDetail = `${formatBytes(me.storageUsedBytes)} of ${formatBytes(me.storageQuotaBytes)} used`;

  return (
    <Screen isTab header={<ScreenHeader title="Me" leading="none" />}>
      <ScrollBody>
        <ProfileCard />
        <ListGroup title="Together">
          {me.coupleId === null ? (
            <ListRow
              icon={Heart}
              title="Pair with your partner"
              detail="Share a code to tie your thread."
              onPress={() => router.push("/pair")}
            />
          ) : (
            <ListRow
              icon={Heart}
              title={`You and ${couple?.partner.nickname ?? "your partner"}`}
              detail={couple ? `Since ${formatDate(couple.startDate)}` : undefined}
              onPress={() => router.push("/me/couple")}
            />
          )}
          <ListRow
            icon={WandSparkles}
            title="Assistant"
            detail="Advice, comfort and stories."
            onPress={() => router.push("/assistant")}
          />
        </ListGroup>
        <ClosedChatList />
        <ListGroup title="Privacy">
          <PresenceSwitch />
          <ListRow icon={Eye} title="See what others see" onPress={() => router.push("/memories/preview")} />
          <ListRow icon={Ban} title="Block list" onPress={() => router.push("/me/blocked")} />
          {me.isModerator && (
            <ListRow icon={ShieldCheck} title="Moderation" onPress={() => router.push("/me/moderation")} />
          )}
        </ListGroup>
        <ListGroup title="What's yours">
          <ListRow icon={Cloud} title="Storage" detail={storageDetail} onPress={() => router.push("/me/storage")} />
          <ListRow icon={Trash} title="Recently deleted" onPress={openRecentlyDeleted} />
          <ListRow icon={Download} title="Export everything" onPress={() => router.push("/me/export")} />
        </ListGroup>
        <ListGroup title="Account">
          <ListRow icon={Bell} title="Notification settings" onPress={() => router.push("/me/notifications")} />
          <ListRow icon={MonitorSmartphone} title="Signed-in devices" onPress={() => router.push("/me/devices")} />
          <ListRow icon={LogOut} title="Sign out" trailing={null} onPress={signOut} />
          <ListRow icon={UserRoundX} title="Delete account" destructive onPress={() => router.push("/me/delete")} />
        </ListGroup>
      </ScrollBody>
    </Screen>
  );
}
