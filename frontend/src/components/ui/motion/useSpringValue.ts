import { useEffect, useRef } from "react";
import type { Animated } from "react-native";

import { springTo, type SpringOptions } from "./animation";
import { useAnimatedValue } from "./useAnimatedValue";

/** Starts at `target` and springs to it whenever it changes. */
export function useSpringValue(target: number, options?: SpringOptions): Animated.Value {
  const value = useAnimatedValue(target);
  const previousTarget = useRef(target);
  useEffect(() => {
    if (target !== previousTarget.current) springTo(value, target, options);
    previousTarget.current = target;
  }, [options, target, value]);
  return value;
}
