import type { ReactNode } from "react";
import Svg, { Circle, Path } from "react-native-svg";

import { useTheme } from "@/theme/useTheme";

const FULL_MOON_DAY = 15;
const CRATERS = [
  { cx: -3.5, cy: -3.5, r: 2.4 },
  { cx: 4.5, cy: 0, r: 1.4 },
  { cx: -0.5, cy: 5, r: 1.8 },
];

/** The moon on a day of the lunar month, as seen from the northern hemisphere. */
export function MoonPhase({ day, size }: { day: number; size: number }): ReactNode {
  const { colors } = useTheme();
  const isWaxing = day <= FULL_MOON_DAY;
  // The lit part lies between a half circle and a half ellipse, whose width is the cosine of the phase angle.
  const cosine = Math.cos((Math.PI * day) / FULL_MOON_DAY);
  const isGibbous = cosine < 0;
  const limb = `M0 -10A10 10 0 0 ${Number(isWaxing)} 0 10`;
  const terminator = `A${Math.abs(cosine * 10).toFixed(2)} 10 0 0 ${Number(isWaxing === isGibbous)} 0 -10`;
  return (
    <Svg width={size} height={size} viewBox="-10 -10 20 20">
      <Circle r={10} fill={colors.outline} opacity={0.3} />
      <Path d={limb + terminator} fill={colors.moon} />
      {CRATERS.map((crater) => (
        <Circle key={crater.cx} {...crater} fill={colors.card} opacity={0.2} />
      ))}
    </Svg>
  );
}
