import type { ReactNode } from "react";
import { Animated, StyleSheet } from "react-native";

import { interpolateCurve } from "@/components/ui/motion/animation";
import { useLoopingProgress } from "@/components/ui/motion/useLoopingProgress";
import { radius } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

/** `phase` is the fraction of a cycle by which this dot lags behind the first. */
export function TypingDot({ phase }: { phase: number }): ReactNode {
  const { colors } = useTheme();
  const progress = useLoopingProgress(1200);
  const lift = interpolateCurve(progress, (time) => Math.max(0, Math.sin((time - phase) * 2 * Math.PI)));
  const animatedStyle = {
    opacity: lift.interpolate({ inputRange: [0, 1], outputRange: [0.55, 1] }),
    transform: [{ translateY: Animated.multiply(lift, -4) }],
  };
  return <Animated.View style={[styles.dot, { backgroundColor: colors.textSecond }, animatedStyle]} />;
}

const styles = StyleSheet.create({
  dot: { width: 7, height: 7, borderRadius: radius.pill },
});
