import { useEffect, type ReactNode } from "react";
import Animated, { useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/theme/useTheme";

import { KNOT_PATH, KNOT_PATH_LENGTH } from "./shapes";

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface Props {
  width: number;
  /** "loose" is unpaired, "tying" draws the knot once, and "glowing" shows that both partners are present. */
  state?: "loose" | "tying" | "tied" | "glowing";
}

/** The thread between two avatars. */
export function ThreadKnot({ width, state = "tied" }: Props): ReactNode {
  const { colors } = useTheme();
  const progress = useSharedValue(state === "tying" ? 0 : 1);
  useEffect(() => progress.set(withTiming(1, { duration: 1400 })), [progress]);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: KNOT_PATH_LENGTH * (1 - progress.get()) }));
  return (
    <Svg aria-hidden width={width} height={width * 0.4} viewBox="0 0 120 48" fill="none" stroke={colors.thread}>
      {state === "glowing" &&
        [9, 5].map((glowWidth) => (
          <Path key={glowWidth} d={KNOT_PATH} strokeWidth={glowWidth} strokeOpacity={0.14} strokeLinejoin="round" />
        ))}
      {state === "loose" ? (
        <Path d={KNOT_PATH} strokeWidth={1.8} strokeLinecap="round" strokeDasharray={[1, 5]} />
      ) : (
        <AnimatedPath
          d={KNOT_PATH}
          strokeWidth={1.8}
          strokeLinejoin="round"
          strokeDasharray={[KNOT_PATH_LENGTH, KNOT_PATH_LENGTH]}
          animatedProps={animatedProps}
        />
      )}
    </Svg>
  );
}
