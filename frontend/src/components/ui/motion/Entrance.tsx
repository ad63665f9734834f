import { useEffect, type ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withSpring } from "react-native-reanimated";

import { motion, spacing } from "@/theme/tokens";

interface Props {
  children: ReactNode;
  /** The position among siblings that enter one after another. */
  index?: number;
  style?: StyleProp<ViewStyle>;
}

/** Fades and lifts its children in. Reanimated skips the animation when the system reduces motion. */
export function Entrance({ children, index = 0, style }: Props): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withDelay(index * motion.staggerMs, withSpring(1, motion.softSpring)));
  }, [index, progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.md }],
  }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
