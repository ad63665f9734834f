import type { ReactNode, Ref } from "react";
import { Animated } from "react-native";
import { Path } from "react-native-svg";

import type { TimingOptions } from "@/components/ui/motion/animation";

import { KNOT_PATH, KNOT_PATH_LENGTH } from "./shapes";

/** The native driver does not animate SVG attributes. */
export const STROKE_TIMING: TimingOptions = { useNativeDriver: false };

interface Props {
  strokeWidth: number;
  /** 0 draws the whole knot and `KNOT_PATH_LENGTH` none of it. */
  strokeDashoffset: number;
  ref?: Ref<Path>;
}

// Animated adds `collapsable` to its props, which is not an SVG attribute, so only the named props pass.
function DashedKnot({ strokeWidth, strokeDashoffset, ref }: Props): ReactNode {
  return (
    <Path
      ref={ref}
      d={KNOT_PATH}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={[KNOT_PATH_LENGTH, KNOT_PATH_LENGTH]}
      strokeDashoffset={strokeDashoffset}
    />
  );
}

export const KnotStroke = Animated.createAnimatedComponent(DashedKnot);
