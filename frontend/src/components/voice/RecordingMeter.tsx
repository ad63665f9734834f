import { MAX_RECORDING_SECONDS } from "@moonthread/core/base";
import { useSyncExternalStore, type ReactNode } from "react";
import { Animated, StyleSheet, View } from "react-native";

import { usePulsingOpacity } from "@/components/ui/motion/usePulsingOpacity";
import { Typography } from "@/components/ui/Typography";
import type { VoiceRecorderControls } from "@/hooks/media/useVoiceRecorder";
import { radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { formatDuration } from "@/utils/format";

import { Waveform } from "./Waveform";

const WARNING_SECONDS = 10;

/** The elapsed time and the live level, which scrolls in from the trailing edge. */
export function RecordingMeter({ meter }: Pick<VoiceRecorderControls, "meter">): ReactNode {
  const { colors } = useTheme();
  const { durationSec, levels } = useSyncExternalStore(meter.subscribe, meter.getValue);
  const opacity = usePulsingOpacity(1400, 0.4);
  const isNearLimit = durationSec >= MAX_RECORDING_SECONDS - WARNING_SECONDS;
  const getLatestLevels = (barCount: number): number[] =>
    Array.from({ length: barCount }, (_, index) => levels[levels.length - barCount + index] ?? 0);

  return (
    <View style={styles.meter}>
      <Animated.View style={[styles.dot, { backgroundColor: colors.thread, opacity }]} />
      <Typography role="timer" variant="timer" color={isNearLimit ? "accent" : "textMain"}>
        {formatDuration(Math.floor(durationSec))}
      </Typography>
      <View style={styles.levels}>
        <Waveform getLevels={getLatestLevels} playedFraction={1} color={colors.accent} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexGrow: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  dot: { width: 9, height: 9, borderRadius: radius.pill },
  levels: { flex: 1 },
});
