import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { useTheme } from "@/theme/useTheme";

/** The red gradient under white text: buttons, selected chips and the user's own bubbles. */
export function AccentFill({ children, style }: { children?: ReactNode; style?: StyleProp<ViewStyle> }): ReactNode {
  const { colors } = useTheme();
  return (
    <LinearGradient colors={colors.button} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={style}>
      {children}
    </LinearGradient>
  );
}
