import { useEffect, type ReactNode } from "react";
import { Animated, type StyleProp, type ViewStyle } from "react-native";

import { motion, spacing } from "@/theme/tokens";

import { reducedMotion, springTo } from "./animation";
import { useAnimatedValue } from "./useAnimatedValue";

interface Props {
  children: ReactNode;
  /** The position among siblings that enter one after another. */
  index?: number;
  style?: StyleProp<ViewStyle>;
}

/** Fades and lifts its children in, unless the system reduces motion. */
export function Entrance({ children, index = 0, style }: Props): ReactNode {
  const progress = useAnimatedValue(reducedMotion.getValue() ? 1 : 0);
  useEffect(() => {
    springTo(progress, 1, { ...motion.softSpring, delay: index * motion.staggerMs });
  }, [index, progress]);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [spacing.md, 0] });
  return <Animated.View style={[style, { opacity: progress, transform: [{ translateY }] }]}>{children}</Animated.View>;
}
