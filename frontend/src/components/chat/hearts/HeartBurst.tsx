import { BlurView } from "expo-blur";
import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, Animated, StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { createTiming, reducedMotion } from "@/components/ui/motion/animation";
import { useAnimatedValue } from "@/components/ui/motion/useAnimatedValue";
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
  const motionProgress = useAnimatedValue(reducedMotion.getValue() ? 1 : 0);
  const fadeProgress = useAnimatedValue(0);

  useEffect(() => {
    if (!reducedMotion.getValue()) createTiming(motionProgress, HEART_ANIMATION_MS).start();
    createTiming(fadeProgress, HEART_ANIMATION_MS).start();
    playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(caption);
  }, [caption, fadeProgress, motionProgress]);

  const opacity = fadeProgress.interpolate({ inputRange: [0, 0.07, 0.84, 1], outputRange: [0, 1, 1, 0] });
  const scale = motionProgress.interpolate({ inputRange: BEAT_KEYFRAMES, outputRange: BEAT_SCALES });

  return (
    <Animated.View style={[styles.layer, { opacity }]}>
      <BlurView intensity={40} style={StyleSheet.absoluteFill} />
      <View style={[styles.backdrop, { backgroundColor: colors.ground[0] }]} />
      <View aria-hidden style={styles.stage}>
        {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
          <RisingParticle key={index} index={index} progress={motionProgress} />
        ))}
        <Animated.View style={{ transform: [{ scale }] }}>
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
