import Reply from "lucide-react-native/icons/reply";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, PointerType } from "react-native-gesture-handler";
import type { GestureStateManager, GestureTouchEvent } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { motion, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { playTapHaptic } from "@/utils/haptics";

export const LONG_PRESS_MS = 350;
const REPLY_DISTANCE = 56;
const MAX_SWIPE_DISTANCE = 76;

interface Props {
  onLongPress(): void;
  /** Undefined disables the swipe. */
  onSwipe?(): void;
  children: ReactNode;
}

/** A mouse drag selects text. */
function failForMouse(event: GestureTouchEvent, stateManager: GestureStateManager): void {
  "worklet";
  if (event.pointerType === PointerType.MOUSE) stateManager.fail();
}

/** The touch gestures of a message row: a long press, and a swipe to the right. */
export function MessageGestures({ onLongPress, onSwipe, children }: Props): ReactNode {
  const { colors } = useTheme();
  const offset = useSharedValue(0);

  const longPress = Gesture.LongPress()
    .minDuration(LONG_PRESS_MS)
    .onTouchesDown(failForMouse)
    .onStart(() => {
      scheduleOnRN(playTapHaptic);
      scheduleOnRN(onLongPress);
    });
  const swipe = Gesture.Pan()
    .enabled(onSwipe !== undefined)
    .activeOffsetX(spacing.lg)
    .failOffsetY([-spacing.md, spacing.md])
    .onTouchesDown(failForMouse)
    .onUpdate(({ translationX }) => {
      if (offset.get() < REPLY_DISTANCE && translationX >= REPLY_DISTANCE) scheduleOnRN(playTapHaptic);
      offset.set(Math.min(MAX_SWIPE_DISTANCE, Math.max(0, translationX)));
    })
    .onEnd((_event, isCompleted) => {
      if (onSwipe && isCompleted && offset.get() >= REPLY_DISTANCE) scheduleOnRN(onSwipe);
      offset.set(withSpring(0, motion.quickSpring));
    });

  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const iconStyle = useAnimatedStyle(() => {
    const progress = Math.min(1, offset.get() / REPLY_DISTANCE);
    return { opacity: progress, transform: [{ scale: 0.6 + 0.4 * progress }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(longPress, swipe)} touchAction="pan-y" userSelect="auto" enableContextMenu>
      <View collapsable={false}>
        <Animated.View aria-hidden style={[styles.replyIcon, iconStyle]}>
          <Reply size={20} color={colors.accent} />
        </Animated.View>
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  replyIcon: { position: "absolute", top: 0, bottom: 0, left: spacing.md, justifyContent: "center" },
});
