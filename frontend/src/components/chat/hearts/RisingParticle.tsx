import type { ReactNode } from "react";
import { Animated, StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";

import { SPARKLE_PATH } from "@/components/brand/shapes";
import { interpolateCurve } from "@/components/ui/motion/animation";
import { useTheme } from "@/theme/useTheme";

import { HEART_PATH } from "./heartShape";

/** Multiples of the golden ratio spread evenly over 0 to 1, which looks random and needs no generator. */
const GOLDEN_RATIO = 1.618;

/** A small heart or star that drifts up and outwards from the centre as `progress` runs from 0 to 1. */
export function RisingParticle({ index, progress }: { index: number; progress: Animated.Value }): ReactNode {
  const { colors } = useTheme();
  const direction = ((index * GOLDEN_RATIO) % 1) * 2 - 1;
  const startProgress = index * 0.018;
  const riseDistance = 190 + (index % 5) * 44;
  const size = 16 + (index % 4) * 7;
  const isStar = index % 3 === 2;

  const ownProgress = progress.interpolate<number>({
    inputRange: [startProgress, startProgress + 0.62],
    outputRange: [0, 1],
    extrapolate: "clamp",
  });
  const getSway = (time: number): number => Math.sin(time * 7 + index) * 12;
  const animatedStyle = {
    opacity: ownProgress.interpolate({ inputRange: [0, 0.12, 0.65, 1], outputRange: [0, 1, 0.9, 0] }),
    transform: [
      { translateX: interpolateCurve(ownProgress, (time) => direction * 170 * Math.sqrt(time) + getSway(time)) },
      { translateY: Animated.multiply(ownProgress, -riseDistance) },
      { rotate: interpolateCurve(ownProgress, (time) => `${(direction * 24 + getSway(time)).toFixed(1)}deg`) },
      { scale: ownProgress.interpolate({ inputRange: [0, 1], outputRange: [0.5, 1.2] }) },
    ],
  };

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
