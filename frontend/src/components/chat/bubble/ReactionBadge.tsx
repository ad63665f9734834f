import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Typography } from "@/components/ui/Typography";
import { useThreadContext } from "@/hooks/chat/useThreadContext";
import type { ThreadMessage } from "@/services/chat/threadMessages";
import { radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

/** Both partners' reactions, overlapping the bubble's lower edge. */
export function ReactionBadge({ message: { ownReaction, partnerReaction } }: { message: ThreadMessage }): ReactNode {
  const { colors } = useTheme();
  const { partner } = useThreadContext();
  if (!ownReaction && !partnerReaction) return null;
  const descriptions = [
    partnerReaction && `${partner.nickname} reacted ${partnerReaction}`,
    ownReaction && `You reacted ${ownReaction}`,
  ];
  const colorStyle = { backgroundColor: colors.raised, borderColor: colors.border, boxShadow: colors.cardShadow };
  return (
    <View accessible role="img" aria-label={descriptions.filter(Boolean).join(", ")} style={[styles.badge, colorStyle]}>
      <Typography variant="small">{[partnerReaction, ownReaction].filter(Boolean).join(" ")}</Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: "flex-start",
    marginTop: -7,
    marginBottom: 2,
    marginLeft: 10,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});
