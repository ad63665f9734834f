import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useLoopingProgress } from "@/components/ui/motion/useLoopingProgress";
import { useTheme } from "@/theme/useTheme";

import { KnotStroke, STROKE_TIMING } from "./KnotStroke";
import { KNOT_PATH, KNOT_PATH_LENGTH } from "./shapes";

interface Props {
  width?: number;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

/** The loading indicator: the thread ties and unties its knot. */
export function ThreadLoader({ width = 96, color, style }: Props): ReactNode {
  const { colors } = useTheme();
  const progress = useLoopingProgress(2000, STROKE_TIMING);
  const dashOffset = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [3 * KNOT_PATH_LENGTH, KNOT_PATH_LENGTH],
  });
  return (
    <View role="progressbar" aria-label="Loading" style={style}>
      <Svg width={width} height={width * 0.4} viewBox="-2 0 124 48" fill="none" stroke={color ?? colors.thread}>
        <Path d={KNOT_PATH} strokeWidth={3} strokeOpacity={0.3} />
        <KnotStroke strokeWidth={3} strokeDashoffset={dashOffset} />
      </Svg>
    </View>
  );
}
