import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { useLoopingProgress } from "@/components/ui/motion/useLoopingProgress";
import { useTheme } from "@/theme/useTheme";

import { KNOT_PATH, KNOT_PATH_LENGTH } from "./shapes";

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface Props {
  width?: number;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

/** The loading indicator: the thread ties and unties its knot. */
export function ThreadLoader({ width = 96, color, style }: Props): ReactNode {
  const { colors } = useTheme();
  const progress = useLoopingProgress(2000, false);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: KNOT_PATH_LENGTH * (3 - 2 * progress.get()) }));
  return (
    <View role="progressbar" aria-label="Loading" style={style}>
      <Svg width={width} height={width * 0.4} viewBox="-2 0 124 48" fill="none" stroke={color ?? colors.thread}>
        <Path d={KNOT_PATH} strokeWidth={3} strokeOpacity={0.3} />
        <AnimatedPath
          d={KNOT_PATH}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray={[KNOT_PATH_LENGTH, KNOT_PATH_LENGTH]}
          animatedProps={animatedProps}
        />
      </Svg>
    </View>
  );
}
