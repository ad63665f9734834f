import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { layout } from "@/theme/tokens";
import { formatDuration } from "@/utils/format";

import { createKeyDownProps } from "./keyDownProps";
import { ScrubGestures } from "./ScrubGestures";

const STEPS_PER_DURATION = 10;

interface Props {
  positionSec: number;
  durationSec: number;
  onSeek(positionSec: number): void;
  /** Draws the track with `fraction` of it played. During a drag, `fraction` follows the finger. */
  renderTrack(fraction: number): ReactNode;
}

/** A playback position that a tap, a drag, the arrow keys or a screen reader can change. */
export function Scrubber({ positionSec, durationSec, onSeek, renderTrack }: Props): ReactNode {
  const [width, setWidth] = useState(1);
  const [dragX, setDragX] = useState<number>();
  const playedFraction = durationSec > 0 ? positionSec / durationSec : 0;

  const clampFraction = (fraction: number): number => Math.min(1, Math.max(0, fraction));
  const seekToFraction = (fraction: number): void => onSeek(clampFraction(fraction) * durationSec);
  const seekBySteps = (stepCount: number): void => seekToFraction(playedFraction + stepCount / STEPS_PER_DURATION);

  return (
    <ScrubGestures onDrag={setDragX} onSelect={(x) => seekToFraction(x / width)}>
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label="Playback position"
        aria-valuemin={0}
        aria-valuemax={Math.ceil(durationSec)}
        aria-valuenow={Math.round(positionSec)}
        aria-valuetext={`${formatDuration(positionSec)} of ${formatDuration(durationSec)}`}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={(event) => seekBySteps(event.nativeEvent.actionName === "increment" ? 1 : -1)}
        {...createKeyDownProps({ ArrowLeft: () => seekBySteps(-1), ArrowRight: () => seekBySteps(1) })}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.target}
      >
        {renderTrack(clampFraction(dragX === undefined ? playedFraction : dragX / width))}
      </View>
    </ScrubGestures>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, height: layout.minTargetSize, justifyContent: "center", cursor: "pointer" },
});
