import { BlurView } from "expo-blur";
import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { Typography } from "@/components/ui/Typography";
import { HEART_ANIMATION_MS } from "@/services/chat/hearts";
import { spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { playSuccessHaptic } from "@/utils/haptics";

import { HEART_PATH } from "./heartShape";
import { RisingParticle } from "./RisingParticle";

const PARTICLE_COUNT = 20;
const GLOW_WIDTHS = [7, 3.5];
/** The heart springs in, then gives two double beats. */
const BEAT_KEYFRAMES = [0, 0.09, 0.16, 0.26, 0.3, 0.35, 0.39, 0.47, 0.6, 0.64, 0.69, 0.73, 0.81, 1];
const BEAT_SCALES = [0.2, 1.15, 1, 1, 1.14, 1.02, 1.18, 1, 1, 1.14, 1.02, 1.18, 1, 1];

/** A beating heart over the whole screen. With reduced motion it only fades in and out. */
export function HeartBurst({ caption }: { caption: string }): ReactNode {
  const { colors } = useTheme();
  const motionProgress = useSharedValue(0);
  const fadeProgress = useSharedValue(0);

  useEffect(() => {
    const timing = { duration: HEART_ANIMATION_MS, easing: Easing.linear };
    motionProgress.set(withTiming(1, timing));
    fadeProgress.set(withTiming(1, { ...timing, reduceMotion: ReduceMotion.Never }));
    playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(caption);
  }, [caption, fadeProgress, motionProgress]);

  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(fadeProgress.get(), [0, 0.07, 0.84, 1], [0, 1, 1, 0]),
  }));
  const beatStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(motionProgress.get(), BEAT_KEYFRAMES, BEAT_SCALES) }],
  }));

  return (
    <Animated.View style={[styles.layer, fadeStyle]}>
      <BlurView intensity={40} style={StyleSheet.absoluteFill} />
      <View style={[styles.backdrop, { backgroundColor: colors.ground[0] }]} />
      <View aria-hidden style={styles.stage}>
        {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
          <RisingParticle key={index} index={index} progress={motionProgress} />
        ))}
        <Animated.View style={beatStyle}>
          <Svg width={168} height={168} viewBox="-14 -14 28 28" fill={colors.thread} strokeLinejoin="round">
            {GLOW_WIDTHS.map((glowWidth) => (
              <Path
                key={glowWidth}
                d={HEART_PATH}
                stroke={colors.thread}
                strokeWidth={glowWidth}
                strokeOpacity={0.14}
              />
            ))}
          </Svg>
        </Animated.View>
      </View>
      <Typography role="status" variant="serifTitle" centered style={styles.caption}>
        {caption}
      </Typography>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  backdrop: { position: "absolute", inset: 0, opacity: 0.9 },
  stage: { alignItems: "center", justifyContent: "center" },
  caption: { maxWidth: "100%", padding: spacing.page },
});
