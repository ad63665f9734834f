import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/theme/useTheme";

import { CRESCENT_PATH, SPARKLE_PATH } from "./shapes";

export function MoonAndStars({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100" fill={colors.moon}>
      <Path d={CRESCENT_PATH} transform="translate(34 10) scale(0.6)" />
      <Path d={SPARKLE_PATH} transform="translate(16 22) scale(1.2)" />
      <Path d={SPARKLE_PATH} transform="translate(84 86) scale(0.8)" />
    </Svg>
  );
}
