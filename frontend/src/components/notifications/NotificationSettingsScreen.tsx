import type { NotificationKind } from "@moonthread/core/base";
import * as Linking from "expo-linking";
import type { LucideIcon } from "lucide-react-native";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import Heart from "lucide-react-native/icons/heart";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import Images from "lucide-react-native/icons/images";
import Mail from "lucide-react-native/icons/mail";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Reply from "lucide-react-native/icons/reply";
import Sparkles from "lucide-react-native/icons/sparkles";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useNotificationSettings } from "@/hooks/notifications/useNotificationSettings";

import { AlertPermissionCard } from "./AlertPermissionCard";

interface SettingsSection {
  title: string;
  footnote?: string;
  switches: { kind: NotificationKind; icon: LucideIcon; title: string; detail?: string }[];
}

const SECTIONS: SettingsSection[] = [
  {
    title: "Close to you",
    switches: [
      { kind: "messages", icon: MessageCircle, title: "Messages" },
      { kind: "reminders", icon: CalendarHeart, title: "Anniversary reminders" },
      { kind: "sharing", icon: HeartHandshake, title: "Shared with you", detail: "New memories and dates." },
      { kind: "albums", icon: Images, title: "Album activity" },
    ],
  },
  {
    title: "The Square",
    footnote: "What you switch off stays silent. You can still find it in the app.",
    switches: [
      { kind: "newPosts", icon: Sparkles, title: "New memories", detail: "From people you follow." },
      { kind: "follows", icon: UserPlus, title: "New followers" },
      { kind: "likes", icon: Heart, title: "Likes" },
      { kind: "comments", icon: Reply, title: "Comments and replies" },
    ],
  },
  {
    title: "While the app is closed",
    footnote: Platform.select({
      web: "A browser shows alerts only while Moonthread is open in a tab. E-mails never include what was written.",
      default:
        "Reminders still arrive at 9 am. Other alerts wait until your phone lets Moonthread check, which can take hours. E-mails never include what was written.",
    }),
    switches: [
      {
        kind: "email",
        icon: Mail,
        title: "E-mail me",
        detail: "When messages wait 15 minutes, or no phone has a reminder set.",
      },
    ],
  },
];

/** From Android 12 (API level 31), an alarm is inexact until the user allows exact ones. */
const needsExactAlarmAccess = Platform.OS === "android" && Platform.Version >= 31;

export function NotificationSettingsScreen(): ReactNode {
  const { query, changeSwitch } = useNotificationSettings();
  const settings = query.data;
  return (
    <Screen header={<ScreenHeader title="Notification settings" />}>
      <ScrollBody>
        <AlertPermissionCard />
        {needsExactAlarmAccess && (
          <ListGroup>
            <ListRow
              icon={AlarmClock}
              title="Reminders on the dot"
              detail="A reminder can be late unless you allow alarms for Moonthread."
              onPress={() => Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM")}
            />
          </ListGroup>
        )}
        {settings ? (
          SECTIONS.map(({ title, footnote, switches }) => (
            <ListGroup key={title} title={title} footnote={footnote}>
              {switches.map(({ kind, ...row }) => (
                <SwitchRow
                  key={kind}
                  {...row}
                  value={settings[kind]}
                  onChange={(isEnabled) => changeSwitch({ kind, isEnabled })}
                />
              ))}
            </ListGroup>
          ))
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollBody>
    </Screen>
  );
}
