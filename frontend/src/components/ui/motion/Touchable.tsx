import { useMemo, type ReactNode } from "react";
import { Animated, Pressable } from "react-native";

import { springTo } from "./animation";
import { DISABLED_OPACITY, PRESSED_VALUES, type TouchableProps } from "./touchableFeedback";
import { useAnimatedValue } from "./useAnimatedValue";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control. Its role is "button" unless `role` says otherwise; never nest one inside another. */
export function Touchable({ style, feedback = "shrink", disabled, ...props }: TouchableProps): ReactNode {
  const pressProgress = useAnimatedValue(0);
  // New nodes on each render would rebuild the native animation graph of every control in a list.
  const animatedStyle = useMemo(() => {
    const { opacity, scale } = PRESSED_VALUES[feedback];
    const opacityRange = disabled ? [DISABLED_OPACITY, DISABLED_OPACITY] : [1, opacity];
    return {
      opacity: pressProgress.interpolate({ inputRange: [0, 1], outputRange: opacityRange }),
      transform: [{ scale: pressProgress.interpolate({ inputRange: [0, 1], outputRange: [1, scale] }) }],
    };
  }, [disabled, feedback, pressProgress]);
  return (
    <AnimatedPressable
      role="button"
      {...props}
      disabled={disabled}
      onPressIn={() => springTo(pressProgress, 1)}
      onPressOut={() => springTo(pressProgress, 0)}
      style={[style, animatedStyle]}
    />
  );
}
