import type { Notification, NotificationType } from "@moonthread/core/base";
import type { LucideIcon } from "lucide-react-native";
import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import Globe from "lucide-react-native/icons/globe";
import Heart from "lucide-react-native/icons/heart";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import Hourglass from "lucide-react-native/icons/hourglass";
import Images from "lucide-react-native/icons/images";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Reply from "lucide-react-native/icons/reply";
import Shield from "lucide-react-native/icons/shield";
import Sparkles from "lucide-react-native/icons/sparkles";
import Trash from "lucide-react-native/icons/trash";
import Unlink from "lucide-react-native/icons/unlink";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { useCouple } from "@/hooks/useCouple";
import { radius } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

const SIZE = 44;

const TYPE_ICONS: Record<NotificationType, LucideIcon> = {
  follow: UserPlus,
  newPost: Sparkles,
  like: Heart,
  comment: MessageCircle,
  reply: Reply,
  anniversary: CalendarHeart,
  sharedMemory: Sparkles,
  sharedAnniversary: CalendarHeart,
  albumInvite: Images,
  albumItemBinned: Trash,
  albumPublished: Globe,
  pairRequest: HeartHandshake,
  unpaired: Unlink,
  chatExpiring: Hourglass,
  moderation: Shield,
};

/** The actor's avatar with the type's icon on its corner, or the icon alone. */
export function NotificationIcon({ notification: { type, actor } }: { notification: Notification }): ReactNode {
  const { colors } = useTheme();
  const partnerId = useCouple()?.partner.id;
  const Icon = TYPE_ICONS[type];
  if (!actor) {
    return (
      <View style={[styles.disc, { backgroundColor: colors.accentWash }]}>
        <Icon size={22} color={colors.accent} />
      </View>
    );
  }
  return (
    <View>
      <Avatar user={actor} size={SIZE} tone={actor.id === partnerId ? "partner" : undefined} />
      <View style={[styles.disc, styles.corner, { backgroundColor: colors.button[0], borderColor: colors.card }]}>
        <Icon size={11} strokeWidth={2.6} color={colors.onButton} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { width: SIZE, height: SIZE, borderRadius: radius.pill, alignItems: "center", justifyContent: "center" },
  corner: { position: "absolute", right: -5, bottom: -4, width: 23, height: 23, borderWidth: 2 },
});
