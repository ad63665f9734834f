import { useEvent, useEventListener } from "expo";
import type { VideoPlayer } from "expo-video";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Typography } from "@/components/ui/Typography";
import { MAX_LABEL_SCALE, radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { formatDuration } from "@/utils/format";

import { Scrubber } from "../Scrubber";

const THUMB_SIZE = 14;
/** A finished player stops within a frame of its duration. */
const END_TOLERANCE_SEC = 0.05;

export function VideoControls({ player }: { player: VideoPlayer }): ReactNode {
  const { colors } = useTheme();
  const { isPlaying } = useEvent(player, "playingChange", { isPlaying: true });
  const [positionSec, setPositionSec] = useState(0);
  useEventListener(player, "timeUpdate", ({ currentTime }) => setPositionSec(currentTime));
  // A WebM recording may have no duration in its header.
  const durationSec = Number.isFinite(player.duration) ? player.duration : positionSec;

  function seekTo(targetSec: number): void {
    // Unlike `seekBy`, which lands on a key frame, the property seeks exactly.
    Object.assign(player, { currentTime: targetSec });
    setPositionSec(targetSec);
  }

  function togglePlayback(): void {
    if (player.playing) return player.pause();
    if (player.currentTime >= player.duration - END_TOLERANCE_SEC) seekTo(0);
    player.play();
  }

  return (
    <View style={styles.controls}>
      <IconButton
        icon={isPlaying ? Pause : Play}
        label={isPlaying ? "Pause video" : "Play video"}
        color="onButton"
        onPress={togglePlayback}
      />
      <Scrubber
        positionSec={positionSec}
        durationSec={durationSec}
        onSeek={seekTo}
        renderTrack={(fraction) => (
          <View style={styles.track}>
            <View style={[styles.segment, { flex: fraction * 100, backgroundColor: colors.thread }]} />
            <View style={[styles.thumb, { backgroundColor: colors.onButton }]} />
            <View style={[styles.segment, { flex: (1 - fraction) * 100, backgroundColor: colors.outline }]} />
          </View>
        )}
      />
      <Typography variant="timer" color="onButton" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {`${formatDuration(positionSec)} / ${formatDuration(durationSec)}`}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingRight: spacing.md,
  },
  track: { flexDirection: "row", alignItems: "center" },
  segment: { height: 3, borderRadius: radius.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.pill },
});
