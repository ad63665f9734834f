import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { SPARKLE_PATH } from "@/components/brand/shapes";
import { useTheme } from "@/theme/useTheme";

import { HEART_PATH } from "./heartShape";

/** Multiples of the golden ratio spread evenly over 0 to 1, which looks random and needs no generator. */
const GOLDEN_RATIO = 1.618;

/** A small heart or star that drifts up and outwards from the centre as `progress` runs from 0 to 1. */
export function RisingParticle({ index, progress }: { index: number; progress: SharedValue<number> }): ReactNode {
  const { colors } = useTheme();
  const direction = ((index * GOLDEN_RATIO) % 1) * 2 - 1;
  const startProgress = index * 0.018;
  const riseDistance = 190 + (index % 5) * 44;
  const size = 16 + (index % 4) * 7;
  const isStar = index % 3 === 2;

  const animatedStyle = useAnimatedStyle(() => {
    const ownProgress = interpolate(progress.get(), [startProgress, startProgress + 0.62], [0, 1], "clamp");
    const sway = Math.sin(ownProgress * 7 + index) * 12;
    return {
      opacity: interpolate(ownProgress, [0, 0.12, 0.65, 1], [0, 1, 0.9, 0]),
      transform: [
        { translateX: direction * 170 * Math.sqrt(ownProgress) + sway },
        { translateY: -riseDistance * ownProgress },
        { rotate: `${direction * 24 + sway}deg` },
        { scale: 0.5 + ownProgress * 0.7 },
      ],
    };
  });

  return (
    <Animated.View style={[styles.particle, animatedStyle]}>
      <Svg width={size} height={size} viewBox="-11 -11 22 22">
        <Path d={isStar ? SPARKLE_PATH : HEART_PATH} fill={isStar ? colors.moon : colors.thread} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  particle: { position: "absolute" },
});
