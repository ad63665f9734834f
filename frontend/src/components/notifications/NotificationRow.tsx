import { countDaysBetween, describeDaysLeft } from "@moonthread/core/base";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Touchable } from "@/components/ui/motion/Touchable";
import { TimeAgo } from "@/components/ui/TimeAgo";
import { Typography } from "@/components/ui/Typography";
import { useToday } from "@/hooks/useToday";
import { formatActorNames, type NotificationGroup } from "@/services/notifications/notificationGroups";
import { radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { NotificationIcon } from "./NotificationIcon";

/** Keeps the sentence left to right when it starts with an Arabic or Hebrew name. */
const LEFT_TO_RIGHT_MARK = "\u200e";

export function NotificationRow({ group, onPress }: { group: NotificationGroup; onPress(): void }): ReactNode {
  const { colors } = useTheme();
  const today = useToday();
  const { latest, actors, unreadIds } = group;
  const isUnread = unreadIds.length > 0;
  const { subject, message, preview } = latest.occurrenceDate
    ? {
        subject: latest.preview,
        message: describeDaysLeft(countDaysBetween(today, latest.occurrenceDate)),
        preview: null,
      }
    : { subject: formatActorNames(actors), message: latest.message, preview: latest.preview };
  return (
    <Touchable onPress={onPress} style={styles.target}>
      <Card style={styles.card}>
        <NotificationIcon notification={latest} />
        <View style={styles.texts}>
          <Typography variant="small">
            {LEFT_TO_RIGHT_MARK}
            {subject ? <Typography variant="smallStrong">{subject} </Typography> : null}
            {message}
          </Typography>
          {preview ? (
            <Typography variant="small" color="textSecond" numberOfLines={2}>
              {preview}
            </Typography>
          ) : null}
          <Typography variant="caption" color={isUnread ? "accent" : "textQuiet"}>
            <TimeAgo instant={latest.createdAt} />
          </Typography>
        </View>
        {isUnread && <View role="img" aria-label="Unread" style={[styles.dot, { backgroundColor: colors.thread }]} />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: radius.card },
  card: { flexDirection: "row", alignItems: "center", gap: spacing.lg, padding: 14, paddingRight: spacing.xxl },
  texts: { flex: 1, gap: 2 },
  dot: { position: "absolute", right: 14, width: 9, height: 9, borderRadius: radius.pill },
});
