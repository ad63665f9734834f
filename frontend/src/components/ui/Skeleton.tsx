import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { useLoopingProgress } from "./motion/useLoopingProgress";

interface Props {
  blockCount?: number;
  blockHeight?: number;
  style?: StyleProp<ViewStyle>;
  blockStyle?: StyleProp<ViewStyle>;
}

/** Pulsing blocks in the shape of the content that is loading. */
export function Skeleton({ blockCount = 3, blockHeight = 96, style, blockStyle }: Props): ReactNode {
  const { colors } = useTheme();
  const progress = useLoopingProgress(900, true);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: 1 - progress.get() / 2 }));
  return (
    <Animated.View role="progressbar" aria-label="Loading" style={[styles.container, style, pulseStyle]}>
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
