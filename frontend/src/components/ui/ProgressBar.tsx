import type { ReactNode } from "react";
import { View } from "react-native";
import Bar from "react-native-progress/Bar";

import { useTheme } from "@/theme/useTheme";

/** `fraction` is between 0 and 1. */
export function ProgressBar({ fraction, label }: { fraction: number; label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
    >
      <Bar
        progress={fraction}
        width={null}
        height={6}
        borderWidth={0}
        color={colors.thread}
        unfilledColor={colors.border}
      />
    </View>
  );
}
