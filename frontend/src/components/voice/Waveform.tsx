import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

const HEIGHT = 28;
const BAR_WIDTH = 3;
const BAR_PITCH = 5;
const UNPLAYED_OPACITY = 0.42;

interface Props {
  /** Returns the levels, from 0 to 1, of the `barCount` bars that fit. */
  getLevels(barCount: number): number[];
  playedFraction: number;
  color: string;
}

function createBarPath(level: number, index: number): string {
  const length = Math.max(0.5, level * (HEIGHT - BAR_WIDTH));
  return `M${index * BAR_PITCH + BAR_WIDTH / 2} ${(HEIGHT - length) / 2}v${length}`;
}

export function Waveform({ getLevels, playedFraction, color }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  const barPaths = getLevels(Math.floor(width / BAR_PITCH)).map(createBarPath);
  const playedCount = Math.round(playedFraction * barPaths.length);
  return (
    <View aria-hidden onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.waveform}>
      <Svg
        width={width}
        height={HEIGHT}
        stroke={color}
        strokeWidth={BAR_WIDTH}
        strokeLinecap="round"
        style={styles.bars}
      >
        <Path d={barPaths.slice(0, playedCount).join("")} />
        <Path d={barPaths.slice(playedCount).join("")} strokeOpacity={UNPLAYED_OPACITY} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: { height: HEIGHT, pointerEvents: "none" },
  bars: { position: "absolute" },
});
