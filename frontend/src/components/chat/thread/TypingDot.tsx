import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { useLoopingProgress } from "@/components/ui/motion/useLoopingProgress";
import { radius } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

/** `phase` is the fraction of a cycle by which this dot lags behind the first. */
export function TypingDot({ phase }: { phase: number }): ReactNode {
  const { colors } = useTheme();
  const progress = useLoopingProgress(1200, false);
  const animatedStyle = useAnimatedStyle(() => {
    const lift = Math.max(0, Math.sin((progress.get() - phase) * 2 * Math.PI));
    return { opacity: 0.55 + 0.45 * lift, transform: [{ translateY: -4 * lift }] };
  });
  return <Animated.View style={[styles.dot, { backgroundColor: colors.textSecond }, animatedStyle]} />;
}

const styles = StyleSheet.create({
  dot: { width: 7, height: 7, borderRadius: radius.pill },
});
