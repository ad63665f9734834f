import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Svg, { Path } from "react-native-svg";

import { createHandDrawnPath } from "@/components/brand/handDrawnPath";
import { MoonAndStars } from "@/components/brand/MoonAndStars";
import { radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

/** Room outside the card for the stroke's wobble. */
const FRAME_MARGIN = 4;

function createFramePath(width: number, height: number): string {
  const corner = radius.card;
  const arc = `a${corner} ${corner} 0 0 1`;
  const [sideWidth, sideHeight] = [width - 2 * corner, height - 2 * corner];
  const outline = [
    `M${FRAME_MARGIN + corner} ${FRAME_MARGIN}`,
    `h${sideWidth} ${arc} ${corner} ${corner}`,
    `v${sideHeight} ${arc} ${-corner} ${corner}`,
    `h${-sideWidth} ${arc} ${-corner} ${-corner}`,
    `v${-sideHeight} ${arc} ${corner} ${-corner}`,
  ];
  return createHandDrawnPath(outline.join(" "), 0.8);
}

interface Props {
  children: ReactNode;
  /** Hides the moon in the top corner, for centred content. */
  plain?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The card with the hand-drawn red frame. A screen has at most one. */
export function FramedCard({ children, plain, style }: Props): ReactNode {
  const { colors } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const framePath = useMemo(() => (width > 0 ? createFramePath(width, height) : undefined), [width, height]);
  return (
    <View
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      style={[styles.card, { backgroundColor: colors.raised }, style]}
    >
      <View aria-hidden style={styles.frame}>
        <Svg width={width + 2 * FRAME_MARGIN} height={height + 2 * FRAME_MARGIN}>
          {framePath && (
            <Path d={framePath} fill="none" stroke={colors.thread} strokeWidth={1.4} strokeLinecap="round" />
          )}
        </Svg>
      </View>
      {!plain && (
        <View style={styles.ornament}>
          <MoonAndStars size={52} />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.page, borderRadius: radius.card },
  frame: { position: "absolute", top: -FRAME_MARGIN, left: -FRAME_MARGIN, pointerEvents: "none" },
  ornament: { position: "absolute", top: spacing.lg, right: spacing.lg, pointerEvents: "none" },
});
