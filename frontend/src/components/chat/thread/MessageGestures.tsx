import Reply from "lucide-react-native/icons/reply";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector, PointerType } from "react-native-gesture-handler";
import type { GestureStateManager, GestureTouchEvent } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { motion } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { playTapHaptic } from "@/utils/haptics";

import {
  clampSwipeOffset,
  gestureStyles,
  getReplyIconStyle,
  LONG_PRESS_MS,
  REPLY_DISTANCE,
  SWIPE_FAIL_DISTANCE,
  SWIPE_START_DISTANCE,
  type MessageGesturesProps,
} from "./messageGestureConfig";

/** A mouse drag selects text. */
function failForMouse(event: GestureTouchEvent, stateManager: GestureStateManager): void {
  "worklet";
  if (event.pointerType === PointerType.MOUSE) stateManager.fail();
}

/** The touch gestures of a message row: a long press, and a swipe to the right. */
export function MessageGestures({ onLongPress, onSwipe, children }: MessageGesturesProps): ReactNode {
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
    .activeOffsetX(SWIPE_START_DISTANCE)
    .failOffsetY([-SWIPE_FAIL_DISTANCE, SWIPE_FAIL_DISTANCE])
    .onTouchesDown(failForMouse)
    .onUpdate(({ translationX }) => {
      if (offset.get() < REPLY_DISTANCE && translationX >= REPLY_DISTANCE) scheduleOnRN(playTapHaptic);
      offset.set(clampSwipeOffset(translationX));
    })
    .onEnd((_event, isCompleted) => {
      if (onSwipe && isCompleted && offset.get() >= REPLY_DISTANCE) scheduleOnRN(onSwipe);
      offset.set(withSpring(0, motion.quickSpring));
    });

  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const iconStyle = useAnimatedStyle(() => getReplyIconStyle(offset.get()));

  return (
    <GestureDetector gesture={Gesture.Race(longPress, swipe)} touchAction="pan-y" userSelect="auto" enableContextMenu>
      <View collapsable={false}>
        <Animated.View aria-hidden style={[gestureStyles.replyIcon, iconStyle]}>
          <Reply size={20} color={colors.accent} />
        </Animated.View>
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
