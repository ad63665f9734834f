import { useRef } from "react";
import { Platform, type Animated, type GestureResponderEvent, type GestureResponderHandlers } from "react-native";

import { springTo } from "@/components/ui/motion/animation";
import { useAnimatedValue } from "@/components/ui/motion/useAnimatedValue";
import type { VoiceRecorderControls } from "@/hooks/media/useVoiceRecorder";
import { MIN_RECORDING_SECONDS } from "@/services/voice/VoiceRecorder";
import { layout } from "@/theme/tokens";

const CANCEL_DISTANCE = 110;
const LOCK_DISTANCE = 64;

interface RecordGesture {
  handlers: GestureResponderHandlers;
  /** How far the finger has slid towards Cancel and towards Lock; both are zero or negative. */
  offsetX: Animated.Value;
  offsetY: Animated.Value;
}

/** Hold to record and let go to send; slide left to cancel or up to lock. A press on a locked recording sends it. */
export function useRecordGesture(recorder: VoiceRecorderControls): RecordGesture {
  const offsetX = useAnimatedValue(0);
  const offsetY = useAnimatedValue(0);
  const press = useRef<{ pageX: number; pageY: number; isHold: boolean }>(undefined);

  function endPress(action?: () => void): void {
    press.current = undefined;
    springTo(offsetX, 0);
    springTo(offsetY, 0);
    action?.();
  }

  function handleGrant({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    press.current = { pageX, pageY, isHold: !recorder.isActive };
    if (!recorder.isActive) recorder.startRecording("held");
  }

  function handleMove({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    if (!press.current) return;
    const deltaX = pageX - press.current.pageX;
    const deltaY = pageY - press.current.pageY;
    if (!press.current.isHold) {
      if (Math.hypot(deltaX, deltaY) > layout.minTargetSize) endPress();
      return;
    }
    if (deltaX <= -CANCEL_DISTANCE) return endPress(recorder.discardRecording);
    if (deltaY <= -LOCK_DISTANCE) return endPress(recorder.lockRecording);
    offsetX.setValue(deltaX < deltaY ? Math.min(0, deltaX) : 0);
    offsetY.setValue(deltaX < deltaY ? 0 : Math.min(0, deltaY));
  }

  function handleRelease(): void {
    if (!press.current) return;
    if (!press.current.isHold) return endPress(recorder.sendRecording);
    // An interruption or the time limit has already ended the recording, and letting go must not send it.
    if (recorder.keptFile) return endPress();
    // Holding a mouse button down is awkward, so in a browser a click starts a locked recording.
    const isClick = recorder.meter.getValue().durationSec < MIN_RECORDING_SECONDS;
    endPress(Platform.OS === "web" && isClick ? recorder.lockRecording : recorder.sendRecording);
  }

  const handlers: GestureResponderHandlers = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: handleGrant,
    onResponderMove: handleMove,
    onResponderRelease: handleRelease,
    // The system took the touch, as an incoming call does.
    onResponderTerminate: () => endPress(press.current?.isHold ? recorder.keepRecording : undefined),
  };
  return { handlers, offsetX, offsetY };
}
