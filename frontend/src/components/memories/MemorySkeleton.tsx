import type { ReactNode } from "react";
import { Animated, StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { usePulsingOpacity } from "@/components/ui/motion/usePulsingOpacity";
import { radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

/** The outline of a `MemoryCard`, shown while a list of memories loads. */
export function MemorySkeleton(): ReactNode {
  const fill = { backgroundColor: useTheme().colors.border };
  const opacity = usePulsingOpacity(1800, 0.5);
  return (
    <Animated.View role="progressbar" aria-label="Loading" style={{ opacity }}>
      <Card style={styles.card}>
        <View style={styles.byline}>
          <View style={[styles.avatar, fill]} />
          <View style={[styles.line, styles.shortLine, fill]} />
        </View>
        <View style={[styles.line, fill]} />
        <View style={[styles.line, styles.shortLine, fill]} />
        <View style={[styles.picture, fill]} />
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  byline: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  avatar: { width: 40, height: 40, borderRadius: radius.pill },
  line: { height: 12, borderRadius: radius.pill },
  shortLine: { width: "40%" },
  picture: { height: 200, borderRadius: radius.small },
});
