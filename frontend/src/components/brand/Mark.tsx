import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/theme/useTheme";

import { createHandDrawnPath } from "./handDrawnPath";
import { CRESCENT_PATH, MARK, SPARKLE_PATH } from "./shapes";

const threadPath = createHandDrawnPath(MARK.threadPath, 0.7);

/** The gold crescent with the red thread. It fills its parent's width; the thread runs off both sides. */
export function Mark({ height }: { height: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height={height} viewBox={`0 0 ${MARK.width} ${MARK.height}`}>
      <Path d={CRESCENT_PATH} transform={MARK.crescentTransform} fill={colors.moon} />
      {MARK.stars.map(([x, y, scale]) => (
        <Path key={x} d={SPARKLE_PATH} transform={`translate(${x} ${y}) scale(${scale})`} fill={colors.moon} />
      ))}
      <Path d={threadPath} fill="none" stroke={colors.thread} strokeWidth={2.2} strokeLinecap="round" />
    </Svg>
  );
}
