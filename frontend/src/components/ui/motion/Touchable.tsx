import type { ReactNode } from "react";
import { Animated, Pressable } from "react-native";

import { springTo } from "./animation";
import { DISABLED_OPACITY, PRESSED_VALUES, type TouchableProps } from "./touchableFeedback";
import { useAnimatedValue } from "./useAnimatedValue";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control. Its role is "button" unless `role` says otherwise; never nest one inside another. */
export function Touchable({ style, feedback = "shrink", ...props }: TouchableProps): ReactNode {
  const pressProgress = useAnimatedValue(0);
  const pressed = PRESSED_VALUES[feedback];
  const opacity = pressProgress.interpolate({ inputRange: [0, 1], outputRange: [1, pressed.opacity] });
  const scale = pressProgress.interpolate({ inputRange: [0, 1], outputRange: [1, pressed.scale] });
  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPressIn={() => springTo(pressProgress, 1)}
      onPressOut={() => springTo(pressProgress, 0)}
      style={[
        style,
        { opacity: Animated.multiply(opacity, props.disabled ? DISABLED_OPACITY : 1), transform: [{ scale }] },
      ]}
    />
  );
}
