import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/theme/tokens";

export const LONG_PRESS_MS = 350;
/** A swipe starts after this much travel to the right, unless it has first strayed `SWIPE_FAIL_DISTANCE` vertically. */
export const SWIPE_START_DISTANCE = spacing.lg;
export const SWIPE_FAIL_DISTANCE = spacing.md;
export const REPLY_DISTANCE = 56;
const MAX_SWIPE_DISTANCE = 76;

export interface MessageGesturesProps {
  onLongPress(): void;
  /** Undefined disables the swipe. */
  onSwipe?(): void;
  children: ReactNode;
}

export function clampSwipeOffset(translationX: number): number {
  "worklet";
  return Math.min(MAX_SWIPE_DISTANCE, Math.max(0, translationX));
}

export function getReplyIconStyle(offset: number): { opacity: number; transform: { scale: number }[] } {
  "worklet";
  const progress = Math.min(1, offset / REPLY_DISTANCE);
  return { opacity: progress, transform: [{ scale: 0.6 + 0.4 * progress }] };
}

export const gestureStyles = StyleSheet.create({
  replyIcon: { position: "absolute", top: 0, bottom: 0, left: spacing.md, justifyContent: "center" },
});
