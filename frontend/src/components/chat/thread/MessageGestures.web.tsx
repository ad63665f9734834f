import Reply from "lucide-react-native/icons/reply";
import { useEffect, useRef, useState, type PointerEvent, type ReactNode } from "react";
import { View } from "react-native";

import { reducedMotion } from "@/components/ui/motion/animation";
import { motion } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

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

/** The same gestures from pointer events. The browser cancels the pointer once it scrolls the list. */
export function MessageGestures({ onLongPress, onSwipe, children }: MessageGesturesProps): ReactNode {
  const { colors } = useTheme();
  const [offset, setOffset] = useState(0);
  const touch = useRef<{ startX: number; longPressTimer: number }>(undefined);
  useEffect(() => () => window.clearTimeout(touch.current?.longPressTimer), []);

  function endTouch(): void {
    window.clearTimeout(touch.current?.longPressTimer);
    touch.current = undefined;
    setOffset(0);
  }

  function handleLongPress(): void {
    endTouch();
    onLongPress();
  }

  function handlePointerDown(event: PointerEvent): void {
    // A mouse drag selects text, and a second finger is not part of either gesture.
    if (event.pointerType === "mouse" || !event.isPrimary) return endTouch();
    touch.current = { startX: event.clientX, longPressTimer: window.setTimeout(handleLongPress, LONG_PRESS_MS) };
  }

  function handlePointerMove(event: PointerEvent): void {
    if (!touch.current) return;
    // A control in the bubble, such as a voice message's scrubber, has taken the drag.
    if (event.defaultPrevented) return endTouch();
    const translationX = event.clientX - touch.current.startX;
    if (Math.abs(translationX) > SWIPE_FAIL_DISTANCE) window.clearTimeout(touch.current.longPressTimer);
    if (onSwipe) setOffset(clampSwipeOffset(translationX - SWIPE_START_DISTANCE));
  }

  function handlePointerUp(event: PointerEvent): void {
    if (touch.current && event.clientX - touch.current.startX >= SWIPE_START_DISTANCE + REPLY_DISTANCE) onSwipe?.();
    endTouch();
  }

  const isSwiping = offset > 0;
  const returnTransition = reducedMotion.getValue() ? undefined : `transform ${motion.fadeMs}ms ease-out`;
  return (
    <div
      onPointerDown={handlePointerDown}
      onPointerMove={handlePointerMove}
      onPointerUp={handlePointerUp}
      onPointerCancel={endTouch}
      style={{ position: "relative", touchAction: "pan-y" }}
    >
      {isSwiping && (
        <View aria-hidden style={[gestureStyles.replyIcon, getReplyIconStyle(offset)]}>
          <Reply size={20} color={colors.accent} />
        </View>
      )}
      <div style={isSwiping ? { transform: `translateX(${offset}px)` } : { transition: returnTransition }}>
        {children}
      </div>
    </div>
  );
}
