import type { MessageQuote } from "@moonthread/core/base";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MediaTile } from "@/components/media/MediaTile";
import { Typography } from "@/components/ui/Typography";
import { summarizeMessage } from "@/services/chat/messageSummary";
import { layout, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

interface Props {
  title: string;
  quote: Pick<MessageQuote, "kind" | "text"> & Partial<MessageQuote>;
  /** Inside the user's own red bubble. */
  isOnAccent?: boolean;
}

export function QuoteCard({ title, quote, isOnAccent }: Props): ReactNode {
  const { colors } = useTheme();
  const washStyle = isOnAccent
    ? { backgroundColor: colors.scrim, opacity: 0.32 }
    : { backgroundColor: colors.accentWash };
  return (
    <View style={styles.card}>
      <View style={[StyleSheet.absoluteFill, washStyle]} />
      <View style={[styles.rule, { backgroundColor: isOnAccent ? colors.onButton : colors.thread }]} />
      <View style={styles.texts}>
        <Typography variant="captionStrong" color={isOnAccent ? "onButton" : "accent"} numberOfLines={1}>
          {title}
        </Typography>
        <Typography variant="small" color={isOnAccent ? "onButton" : "textMain"} numberOfLines={1}>
          {quote.isUnsent ? "This message was unsent" : summarizeMessage(quote)}
        </Typography>
      </View>
      {quote.media && quote.kind !== "voice" && (
        <MediaTile media={quote.media} compact showsVideoBadge={false} style={styles.thumbnail} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: layout.minTargetSize,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: 14,
    overflow: "hidden",
  },
  rule: { alignSelf: "stretch", width: 3, marginVertical: 2, borderRadius: 2 },
  texts: { flexGrow: 1, flexShrink: 1 },
  thumbnail: { width: 34, height: 34, borderRadius: spacing.sm },
});
