import type { UserSummary } from "@moonthread/core/base";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PersonAvatar } from "@/components/square/PersonAvatar";
import { Typography } from "@/components/ui/Typography";
import { layout, spacing } from "@/theme/tokens";

export function MemoryByline({ author, caption }: { author: UserSummary; caption: ReactNode }): ReactNode {
  return (
    <View style={styles.byline}>
      <PersonAvatar user={author} size={38} />
      <View style={styles.texts}>
        <Typography variant="bodyStrong" numberOfLines={1} style={styles.name}>
          {author.nickname}
        </Typography>
        <Typography variant="caption" color="textSecond">
          {caption}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  byline: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm + 2,
    minHeight: layout.minTargetSize,
  },
  texts: { flexShrink: 1 },
  name: { alignSelf: "flex-start", maxWidth: "100%" },
});
