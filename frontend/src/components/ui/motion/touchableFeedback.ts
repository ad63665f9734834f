import type { ReactNode } from "react";
import type { PressableProps, StyleProp, ViewStyle } from "react-native";

import { motion } from "@/theme/tokens";

export const DISABLED_OPACITY = 0.45;

export const PRESSED_VALUES = {
  shrink: { opacity: 0.9, scale: motion.pressedScale },
  fade: { opacity: 0.6, scale: 1 },
};

export interface TouchableProps extends Omit<PressableProps, "style" | "children" | "onPressIn" | "onPressOut"> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** "fade" suits full-width rows, where shrinking would show the row's edges. */
  feedback?: keyof typeof PRESSED_VALUES;
}
