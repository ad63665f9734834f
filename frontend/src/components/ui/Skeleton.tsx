import type { ReactNode } from "react";
import { Animated, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { usePulsingOpacity } from "./motion/usePulsingOpacity";

interface Props {
  blockCount?: number;
  blockHeight?: number;
  style?: StyleProp<ViewStyle>;
  blockStyle?: StyleProp<ViewStyle>;
}

/** Pulsing blocks in the shape of the content that is loading. */
export function Skeleton({ blockCount = 3, blockHeight = 96, style, blockStyle }: Props): ReactNode {
  const { colors } = useTheme();
  const opacity = usePulsingOpacity(1800, 0.5);
  return (
    <Animated.View role="progressbar" aria-label="Loading" style={[styles.container, style, { opacity }]}>
      {Array.from({ length: blockCount }, (_, index) => (
        <View key={index} style={[styles.block, { height: blockHeight, backgroundColor: colors.border }, blockStyle]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  block: { borderRadius: radius.card },
});
