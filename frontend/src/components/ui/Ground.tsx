import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { useTheme } from "@/theme/useTheme";

/** The page gradient. */
export function Ground({ children, style }: { children?: ReactNode; style?: StyleProp<ViewStyle> }): ReactNode {
  const { colors } = useTheme();
  return (
    <LinearGradient colors={colors.ground} locations={[0, 0.4, 1]} style={style}>
      {children}
    </LinearGradient>
  );
}
