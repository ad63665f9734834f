import ChevronLeft from "lucide-react-native/icons/chevron-left";
import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Typography } from "@/components/ui/Typography";
import type { VoiceRecorderControls } from "@/hooks/media/useVoiceRecorder";
import { layout, MAX_LABEL_SCALE, radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { RecordingMeter } from "./RecordingMeter";
import { VoicePlayer } from "./VoicePlayer";

/** Replaces the composer's text box while recording, and while a kept recording waits for Send or Discard. */
export function VoiceRecordingBar({ recorder }: { recorder: VoiceRecorderControls }): ReactNode {
  const { colors } = useTheme();
  const { mode, keptFile, meter, discardRecording } = recorder;
  const colorStyle = { backgroundColor: colors.raised, boxShadow: `inset 0 0 0 1px ${colors.fieldBorder}` };
  return (
    <View style={[styles.bar, mode === "held" && styles.heldBar]}>
      {mode !== "held" && <IconButton icon={Trash2} label="Discard recording" onPress={discardRecording} />}
      <View style={[styles.pill, !keptFile && styles.meterPill, colorStyle]}>
        {keptFile ? (
          <VoicePlayer media={keptFile} isOwn={false} style={styles.player} />
        ) : (
          <RecordingMeter meter={meter} />
        )}
        {mode === "held" && (
          <View style={styles.hint}>
            <ChevronLeft size={16} color={colors.textSecond} />
            <Typography
              variant="small"
              color="textSecond"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              style={styles.hintText}
            >
              Slide to cancel
            </Typography>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, flexDirection: "row", alignItems: "center", gap: 6, userSelect: "none" },
  heldBar: { marginHorizontal: spacing.sm },
  pill: {
    flex: 1,
    minHeight: layout.minTargetSize,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.pill,
  },
  meterPill: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  player: { width: "100%" },
  hint: { flexShrink: 1, flexDirection: "row", alignItems: "center" },
  hintText: { flexShrink: 1 },
});
