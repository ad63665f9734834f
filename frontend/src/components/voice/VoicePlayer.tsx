import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import { useEffect, useRef, useState, useSyncExternalStore, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Scrubber } from "@/components/media/Scrubber";
import { Touchable } from "@/components/ui/motion/Touchable";
import { Typography } from "@/components/ui/Typography";
import { useMediaSource } from "@/hooks/media/useMediaSource";
import { getMediaKey, type DisplayMedia } from "@/services/media/LocalFile";
import { showToast } from "@/services/toasts";
import { preparePlayback } from "@/services/voice/audioSession";
import { resampleLevels } from "@/services/voice/waveform";
import { layout, MAX_LABEL_SCALE, radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { formatDuration } from "@/utils/format";
import { ObservableValue } from "@/utils/ObservableValue";

import { AudioPlayback, type AudioPlaybackHandle } from "./AudioPlayback";
import { Waveform } from "./Waveform";

const NEXT_RATES = { 1: 1.5, 1.5: 2, 2: 1 } as const;

/** The chosen speed applies to every voice message. */
const playbackRate = new ObservableValue<keyof typeof NEXT_RATES>(1);

interface Props {
  media: DisplayMedia;
  /** White, for the red of the user's own bubble. */
  isOwn: boolean;
  isUnplayed?: boolean;
  onPlay?(): void;
  style?: StyleProp<ViewStyle>;
}

export function VoicePlayer({ media, isOwn, isUnplayed, onPlay, style }: Props): ReactNode {
  const { colors } = useTheme();
  const source = useMediaSource(media, "view");
  const rate = useSyncExternalStore(playbackRate.subscribe, playbackRate.getValue);
  const playbackRef = useRef<AudioPlaybackHandle>(null);
  const [isStarted, setIsStarted] = useState(false);
  const [positionSec, setPositionSec] = useState(0);

  // A list recycles a row for another message.
  const [mediaKey, setMediaKey] = useState(getMediaKey(media));
  if (mediaKey !== getMediaKey(media)) {
    setMediaKey(getMediaKey(media));
    setIsStarted(false);
    setPositionSec(0);
  }
  // Otherwise the message would start by itself when the connection returns.
  if (source.failure && isStarted) setIsStarted(false);

  useEffect(() => {
    if (source.failure) showToast("This voice message didn't load. Please try again.", { tone: "error" });
  }, [source.failure]);

  async function togglePlayback(): Promise<void> {
    if (isStarted) return setIsStarted(false);
    await preparePlayback();
    if (source.failure) source.retryLoad();
    setIsStarted(true);
    onPlay?.();
  }

  function seekTo(targetSec: number): void {
    setPositionSec(targetSec);
    playbackRef.current?.seekTo(targetSec);
  }

  const color = isOwn ? "onButton" : "textMain";
  const markColor = colors[isUnplayed && !isOwn ? "accent" : color];
  const durationSec = media.durationSec ?? 0;
  const Icon = isStarted ? Pause : Play;

  return (
    <View style={[styles.player, style]}>
      <Touchable
        aria-label={isStarted ? "Pause voice message" : "Play voice message"}
        onPress={() => void togglePlayback()}
        style={styles.button}
      >
        <Icon size={20} color={markColor} fill={markColor} />
      </Touchable>
      <Scrubber
        positionSec={positionSec}
        durationSec={durationSec}
        onSeek={seekTo}
        renderTrack={(fraction) => (
          <Waveform
            getLevels={(barCount) => resampleLevels(media.waveform ?? [], barCount)}
            playedFraction={fraction}
            color={colors[color]}
          />
        )}
      />
      <Typography variant="timer" color={color} maxFontSizeMultiplier={MAX_LABEL_SCALE} style={styles.time}>
        {formatDuration(positionSec || durationSec)}
      </Typography>
      {isStarted || !isUnplayed ? (
        <Touchable
          aria-label={`Playback speed ${rate}×`}
          onPress={() => playbackRate.setValue(NEXT_RATES[rate])}
          style={styles.button}
        >
          <Typography
            variant="captionStrong"
            color={color}
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
          >{`${rate}×`}</Typography>
        </Touchable>
      ) : (
        <View style={styles.dotSlot}>
          <View
            accessible
            role="img"
            aria-label="Not played yet"
            style={[styles.dot, { backgroundColor: markColor }]}
          />
        </View>
      )}
      {isStarted && source.uri && (
        <AudioPlayback
          key={source.uri}
          ref={playbackRef}
          uri={source.uri}
          initialPositionSec={positionSec}
          rate={rate}
          onPosition={setPositionSec}
          onError={source.handleError}
          onStop={(reason) => {
            setIsStarted(false);
            if (reason === "finished") setPositionSec(0);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flexDirection: "row", alignItems: "center", width: 260, maxWidth: "100%" },
  button: {
    minWidth: layout.minTargetSize,
    height: layout.minTargetSize,
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  time: { marginLeft: spacing.sm },
  dotSlot: { width: layout.minTargetSize, alignItems: "center" },
  dot: { width: 7, height: 7, borderRadius: radius.pill },
});
