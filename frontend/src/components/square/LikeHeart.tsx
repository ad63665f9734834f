import Heart from "lucide-react-native/icons/heart";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withSpring, withTiming } from "react-native-reanimated";

import { motion } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

const SIZE = 22;
/** Underdamped, so that the heart overshoots its outline. */
const FILL_SPRING = { ...motion.quickSpring, damping: 9 };

export function LikeHeart({ isLiked }: { isLiked: boolean }): ReactNode {
  const { colors } = useTheme();
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scale: isLiked ? withSpring(1, FILL_SPRING) : withTiming(0, { duration: motion.fadeMs / 2 }) }],
  }));
  return (
    <View aria-hidden>
      <Heart size={SIZE} color={isLiked ? colors.thread : colors.textSecond} />
      <Animated.View style={[StyleSheet.absoluteFill, fillStyle]}>
        <Heart size={SIZE} color={colors.thread} fill={colors.thread} />
      </Animated.View>
    </View>
  );
}
