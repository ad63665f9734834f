import { useEffect, type ReactNode } from "react";
import { Animated } from "react-native";

import { motion, spacing } from "@/theme/tokens";

import { reducedMotion, springTo } from "./animation";
import type { EntranceProps } from "./EntranceProps";
import { useAnimatedValue } from "./useAnimatedValue";

/** Fades and lifts its children in, unless the system reduces motion. */
export function Entrance({ children, index = 0, style }: EntranceProps): ReactNode {
  const progress = useAnimatedValue(reducedMotion.getValue() ? 1 : 0);
  useEffect(() => {
    springTo(progress, 1, { ...motion.softSpring, delay: index * motion.staggerMs });
  }, [index, progress]);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [spacing.md, 0] });
  return <Animated.View style={[style, { opacity: progress, transform: [{ translateY }] }]}>{children}</Animated.View>;
}
