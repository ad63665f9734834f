import type { MediaRef } from "@moonthread/core/base";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MediaTile } from "@/components/media/MediaTile";
import { Typography } from "@/components/ui/Typography";
import { radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { formatNumber } from "@/utils/format";

export function CoverBanner({ cover, itemCount }: { cover: MediaRef; itemCount: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: colors.viewerGround }]}>
      <MediaTile media={cover} showsVideoBadge={false} style={StyleSheet.absoluteFill} />
      <LinearGradient colors={["transparent", colors.scrim]} style={styles.caption}>
        <Typography variant="serifTitle" color="onButton">
          {formatNumber(itemCount)}
          <Typography variant="smallStrong" color="onButton">
            {itemCount === 1 ? "  item" : "  items"}
          </Typography>
        </Typography>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { aspectRatio: 2.1, borderRadius: radius.card, overflow: "hidden", justifyContent: "flex-end" },
  caption: { paddingHorizontal: spacing.page, paddingTop: spacing.xxl, paddingBottom: spacing.md },
});
