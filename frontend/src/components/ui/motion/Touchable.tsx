import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

import { motion } from "@/theme/tokens";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, "style" | "children" | "onPressIn" | "onPressOut"> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** "fade" suits full-width rows, where shrinking would show the row's edges. */
  feedback?: "shrink" | "fade";
}

/** The base of every control. Its role is "button" unless `role` says otherwise; never nest one inside another. */
export function Touchable({ style, feedback = "shrink", disabled, ...props }: TouchableProps): ReactNode {
  const pressProgress = useSharedValue(0);
  const restingOpacity = disabled ? 0.45 : 1;
  const scaleChange = feedback === "shrink" ? 1 - motion.pressedScale : 0;
  const opacityChange = feedback === "shrink" ? 0.1 : 0.4;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity - pressProgress.get() * opacityChange,
    transform: [{ scale: 1 - pressProgress.get() * scaleChange }],
  }));
  return (
    <AnimatedPressable
      role="button"
      {...props}
      disabled={disabled}
      onPressIn={() => pressProgress.set(withSpring(1, motion.quickSpring))}
      onPressOut={() => pressProgress.set(withSpring(0, motion.quickSpring))}
      style={[style, animatedStyle]}
    />
  );
}
