// The kit animates with React Native's Animated: Reanimated would be the largest library in the web's first load.
import { AccessibilityInfo, Animated, Easing, Platform } from "react-native";

import { motion } from "@/theme/tokens";
import { ObservableValue } from "@/utils/ObservableValue";

const CURVE_SEGMENT_COUNT = 48;
const useNativeDriver = Platform.OS !== "web";

export type SpringOptions = Omit<Animated.SpringAnimationConfig, "toValue" | "useNativeDriver">;
export type TimingOptions = Partial<Pick<Animated.TimingAnimationConfig, "easing" | "useNativeDriver">>;

/** The system's "reduce motion" setting. */
export const reducedMotion = new ObservableValue(false);
void AccessibilityInfo.isReduceMotionEnabled().then((isEnabled) => reducedMotion.setValue(isEnabled));
AccessibilityInfo.addEventListener("reduceMotionChanged", (isEnabled) => reducedMotion.setValue(isEnabled));

/** Springs `value` to `toValue`; with reduced motion it jumps there. */
export function springTo(value: Animated.Value, toValue: number, options: SpringOptions = motion.quickSpring): void {
  if (reducedMotion.getValue()) value.setValue(toValue);
  else Animated.spring(value, { ...options, toValue, useNativeDriver }).start();
}

/** Returns an animation, not yet started, that runs `progress` to 1. It is linear unless `options` has an easing. */
export function createTiming(
  progress: Animated.Value,
  durationMs: number,
  options?: TimingOptions,
): Animated.CompositeAnimation {
  return Animated.timing(progress, {
    toValue: 1,
    duration: durationMs,
    easing: Easing.linear,
    useNativeDriver,
    ...options,
  });
}

/** Maps `progress` (0 to 1) through `getOutput`, sampled in advance because the native driver runs no JavaScript. */
export function interpolateCurve<Output extends number | string>(
  progress: Animated.AnimatedInterpolation<number>,
  getOutput: (progress: number) => Output,
): Animated.AnimatedInterpolation<Output> {
  const inputRange = Array.from({ length: CURVE_SEGMENT_COUNT + 1 }, (_, index) => index / CURVE_SEGMENT_COUNT);
  return progress.interpolate({ inputRange, outputRange: inputRange.map(getOutput) as number[] | string[] });
}
