import { useEffect, type ReactNode } from "react";
import { Easing } from "react-native";
import Svg, { Path } from "react-native-svg";

import { createTiming, reducedMotion } from "@/components/ui/motion/animation";
import { useAnimatedValue } from "@/components/ui/motion/useAnimatedValue";
import { useTheme } from "@/theme/useTheme";

import { KnotStroke, STROKE_TIMING } from "./KnotStroke";
import { KNOT_PATH, KNOT_PATH_LENGTH } from "./shapes";

interface Props {
  width: number;
  /** "loose" is unpaired, "tying" draws the knot once, and "glowing" shows that both partners are present. */
  state?: "loose" | "tying" | "tied" | "glowing";
}

/** The thread between two avatars. */
export function ThreadKnot({ width, state = "tied" }: Props): ReactNode {
  const { colors } = useTheme();
  const isAnimated = state === "tying" && !reducedMotion.getValue();
  const progress = useAnimatedValue(isAnimated ? 0 : 1);
  useEffect(() => {
    if (isAnimated) createTiming(progress, 1400, { ...STROKE_TIMING, easing: Easing.inOut(Easing.quad) }).start();
  }, [isAnimated, progress]);
  const dashOffset = progress.interpolate({ inputRange: [0, 1], outputRange: [KNOT_PATH_LENGTH, 0] });
  return (
    <Svg aria-hidden width={width} height={width * 0.4} viewBox="0 0 120 48" fill="none" stroke={colors.thread}>
      {state === "glowing" &&
        [9, 5].map((glowWidth) => (
          <Path key={glowWidth} d={KNOT_PATH} strokeWidth={glowWidth} strokeOpacity={0.14} strokeLinejoin="round" />
        ))}
      {state === "loose" ? (
        <Path d={KNOT_PATH} strokeWidth={1.8} strokeLinecap="round" strokeDasharray={[1, 5]} />
      ) : (
        <KnotStroke strokeWidth={1.8} strokeDashoffset={dashOffset} />
      )}
    </Svg>
  );
}
