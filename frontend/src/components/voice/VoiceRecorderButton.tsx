import ArrowUp from "lucide-react-native/icons/arrow-up";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Lock from "lucide-react-native/icons/lock";
import Mic from "lucide-react-native/icons/mic";
import type { ReactNode } from "react";
import { Animated, StyleSheet, View } from "react-native";

import { createKeyDownProps } from "@/components/media/keyDownProps";
import { AccentFill } from "@/components/ui/AccentFill";
import { useSpringValue } from "@/components/ui/motion/useSpringValue";
import type { VoiceRecorderControls } from "@/hooks/media/useVoiceRecorder";
import { layout, radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { useRecordGesture } from "./useRecordGesture";

const HELD_SCALE = 1.35;

/** The microphone, which becomes Send once a recording is locked or kept. It must stay mounted during a hold. */
export function VoiceRecorderButton({ recorder }: { recorder: VoiceRecorderControls }): ReactNode {
  const { colors } = useTheme();
  const { handlers, offsetX, offsetY } = useRecordGesture(recorder);
  const isHeld = recorder.mode === "held";
  const isSend = recorder.isActive && !isHeld;
  const Icon = isSend ? ArrowUp : Mic;
  const scale = useSpringValue(isHeld ? HELD_SCALE : 1);

  /** A keyboard or a screen reader cannot hold, so it starts a locked recording. */
  function handleActivation(): void {
    if (recorder.isActive) recorder.sendRecording();
    else recorder.startRecording("locked");
  }

  return (
    <View
      accessible
      role="button"
      tabIndex={0}
      aria-label={isSend ? "Send voice message" : "Record a voice message"}
      accessibilityActions={[{ name: "activate" }]}
      onAccessibilityAction={handleActivation}
      onAccessibilityTap={handleActivation}
      {...createKeyDownProps({ Enter: handleActivation, " ": handleActivation, Escape: recorder.keepRecording })}
      {...handlers}
      style={styles.target}
    >
      {isHeld && (
        <View style={[styles.lockHint, { backgroundColor: colors.raised, boxShadow: colors.floatingShadow }]}>
          <Lock size={16} color={colors.textMain} />
          <ChevronUp size={16} color={colors.textSecond} />
        </View>
      )}
      <Animated.View
        style={[styles.face, { transform: [{ translateX: offsetX }, { translateY: offsetY }, { scale }] }]}
      >
        <AccentFill style={styles.circle}>
          <Icon size={22} color={colors.onButton} />
        </AccentFill>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    alignItems: "center",
    borderRadius: radius.pill,
    cursor: "pointer",
    userSelect: "none",
    touchAction: "none",
  },
  // The icon changes during a press, and a touch whose target is removed never ends.
  face: { pointerEvents: "none" },
  circle: {
    width: layout.minTargetSize,
    height: layout.minTargetSize,
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  lockHint: {
    position: "absolute",
    bottom: layout.minTargetSize + spacing.xl,
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: 10,
    borderRadius: radius.pill,
    pointerEvents: "none",
  },
});
