import { useState } from "react";
import { Animated } from "react-native";

/** React Native's hook of this name is missing from react-native-web. */
export function useAnimatedValue(initialValue: number): Animated.Value {
  const [value] = useState(() => new Animated.Value(initialValue));
  return value;
}
