import type { UserSummary } from "@moonthread/core/base";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Typography } from "@/components/ui/Typography";
import { useAccount } from "@/hooks/useAccount";
import { useCouple } from "@/hooks/useCouple";
import { layout, spacing } from "@/theme/tokens";

export function MemoryByline({ author, caption }: { author: UserSummary; caption: string }): ReactNode {
  const { userId } = useAccount();
  const partnerTone = useCouple()?.partner.id === author.id ? "partner" : undefined;
  return (
    <View style={styles.byline}>
      <Avatar user={author} size={38} tone={author.id === userId ? "me" : partnerTone} />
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
