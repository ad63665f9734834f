import { useEffect } from "react";
import { Animated } from "react-native";

import { createTiming, reducedMotion, type TimingOptions } from "./animation";
import { useAnimatedValue } from "./useAnimatedValue";

/** Runs from 0 to 1 repeatedly; with reduced motion it stays at 0. A new `options` object restarts it. */
export function useLoopingProgress(durationMs: number, options?: TimingOptions): Animated.Value {
  const progress = useAnimatedValue(0);
  useEffect(() => {
    if (reducedMotion.getValue()) return;
    const loop = Animated.loop(createTiming(progress, durationMs, options));
    loop.start();
    return () => loop.stop();
  }, [durationMs, options, progress]);
  return progress;
}
