import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { useTheme } from "@/theme/useTheme";

import { createHandDrawnPath } from "./handDrawnPath";
import { CRESCENT_PATH, SPARKLE_PATH } from "./shapes";

const threadPath = createHandDrawnPath(
  "M4 96C30 116 52 104 46 90C40 78 26 92 44 106C76 130 130 124 158 100C176 84 196 84 216 96",
  0.7,
);

/** An empty state's drawing: `icon` on a disc that the thread cradles, under the moon. */
export function Illustration({ icon: Icon }: { icon: LucideIcon }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={220} height={132} viewBox="0 0 220 132">
        <Circle cx={110} cy={66} r={56} fill={colors.accentWash} />
        <Circle cx={110} cy={66} r={42} fill={colors.raised} stroke={colors.border} />
        <Path d={CRESCENT_PATH} transform="translate(136 6) scale(0.36)" fill={colors.moon} />
        <Path d={SPARKLE_PATH} transform="translate(52 30) scale(0.8)" fill={colors.moon} />
        <Path d={SPARKLE_PATH} transform="translate(186 56) scale(0.55)" fill={colors.moon} />
        <Path d={threadPath} fill="none" stroke={colors.thread} strokeWidth={1.6} strokeLinecap="round" />
      </Svg>
      <View style={styles.icon}>
        <Icon size={36} strokeWidth={1.5} color={colors.accent} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
