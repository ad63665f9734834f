import { useEffect } from "react";
import {
  cancelAnimation,
  Easing,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";

/** Runs from 0 to 1 repeatedly; with `reverses` it runs back to 0 between repeats. */
export function useLoopingProgress(durationMs: number, reverses: boolean): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: durationMs, easing: Easing.linear }), -1, reverses));
    return () => cancelAnimation(progress);
  }, [durationMs, progress, reverses]);
  return progress;
}
