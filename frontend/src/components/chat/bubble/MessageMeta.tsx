import Check from "lucide-react-native/icons/check";
import CheckCheck from "lucide-react-native/icons/check-check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Typography, type TextColor } from "@/components/ui/Typography";
import { formatMessageTime, STATUS_LABELS } from "@/services/chat/chatFormat";
import type { ThreadMessage } from "@/services/chat/threadMessages";
import { darkColors } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

const STATUS_ICONS = { sending: Clock, sent: Check, delivered: CheckCheck, read: CheckCheck, failed: CircleAlert };

/** The time, the "edited" mark and, on the user's own messages, the status. */
export function MessageMeta({ message, color }: { message: ThreadMessage; color: TextColor }): ReactNode {
  const { colors } = useTheme();
  const { status, isOwn, isEdited, createdAt } = message;
  const StatusIcon = STATUS_ICONS[status];
  const isRead = status === "read";
  const readColor = color === "onButton" ? darkColors.moon : colors.accent;
  return (
    <View style={styles.meta}>
      <Typography variant="caption" color={color} maxFontSizeMultiplier={1.5} style={styles.time}>
        {isEdited && "edited · "}
        {formatMessageTime(createdAt)}
      </Typography>
      {isOwn && (
        <View accessible role="img" aria-label={STATUS_LABELS[status]}>
          <StatusIcon size={14} strokeWidth={isRead ? 3 : 2} color={isRead ? readColor : colors[color]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  meta: { flexDirection: "row", alignItems: "center", gap: 3, marginLeft: "auto", maxWidth: "100%" },
  time: { flexShrink: 1, userSelect: "none" },
});
