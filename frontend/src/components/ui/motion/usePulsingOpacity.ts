import type { Animated } from "react-native";

import { useLoopingProgress } from "./useLoopingProgress";

/** Falls from 1 to `minOpacity` and rises again in each `periodMs`. */
export function usePulsingOpacity(periodMs: number, minOpacity: number): Animated.AnimatedInterpolation<number> {
  return useLoopingProgress(periodMs).interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, minOpacity, 1] });
}
