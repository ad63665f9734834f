import Heart from "lucide-react-native/icons/heart";
import type { ReactNode } from "react";
import { Animated, StyleSheet, View } from "react-native";

import { useSpringValue } from "@/components/ui/motion/useSpringValue";
import { motion } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

const SIZE = 22;
/** Underdamped, so that the heart overshoots its outline. */
const FILL_SPRING = { ...motion.quickSpring, damping: 9 };
const EMPTY_SPRING = { ...motion.quickSpring, overshootClamping: true };

export function LikeHeart({ isLiked }: { isLiked: boolean }): ReactNode {
  const { colors } = useTheme();
  const scale = useSpringValue(isLiked ? 1 : 0, isLiked ? FILL_SPRING : EMPTY_SPRING);
  return (
    <View aria-hidden>
      <Heart size={SIZE} color={isLiked ? colors.thread : colors.textSecond} />
      <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ scale }] }]}>
        <Heart size={SIZE} color={colors.thread} fill={colors.thread} />
      </Animated.View>
    </View>
  );
}
