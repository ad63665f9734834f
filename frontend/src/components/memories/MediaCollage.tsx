import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { MediaTile } from "@/components/media/MediaTile";
import { Touchable } from "@/components/ui/motion/Touchable";
import { getAspectRatio, getMediaKey, type DisplayMedia } from "@/services/media/LocalFile";
import { radius, spacing } from "@/theme/tokens";
import { formatDuration } from "@/utils/format";

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 16 / 9;

/** Rows of three, led by as many rows of two as leave no gap. */
function splitIntoRows(media: DisplayMedia[]): DisplayMedia[][] {
  if (media.length === 0) return [];
  const rowLength = media.length % 3 === 0 ? 3 : 2;
  return [media.slice(0, rowLength), ...splitIntoRows(media.slice(rowLength))];
}

interface Props {
  media: DisplayMedia[];
  /** Makes each tile a button. */
  onOpen?(index: number): void;
}

/** Lays out one to nine files. The height follows from their stored sizes, so loading never shifts the layout. */
export function MediaCollage({ media, onOpen }: Props): ReactNode {
  const [firstFile, ...otherFiles] = media;
  if (!firstFile) return null;

  function renderTile(file: DisplayMedia, style: ViewStyle, compact = false): ReactNode {
    const key = getMediaKey(file);
    if (!onOpen) return <MediaTile key={key} media={file} compact={compact} style={[styles.tile, style]} />;
    const index = media.indexOf(file);
    const label =
      file.kind === "video"
        ? `Play the video, ${formatDuration(file.durationSec ?? 0)}`
        : `Open photo ${index + 1} of ${media.length}`;
    return (
      <Touchable key={key} aria-label={label} feedback="fade" onPress={() => onOpen(index)} style={style}>
        <MediaTile media={file} compact={compact} style={[styles.tile, styles.fill]} />
      </Touchable>
    );
  }

  if (media.length === 1) {
    const aspectRatio = Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, getAspectRatio(firstFile)));
    return renderTile(firstFile, { width: "100%", aspectRatio });
  }
  if (media.length === 3) {
    return (
      <View style={[styles.row, styles.trio]}>
        {renderTile(firstFile, styles.lead)}
        <View style={[styles.column, styles.fill]}>
          {otherFiles.map((file) => renderTile(file, styles.fill, true))}
        </View>
      </View>
    );
  }
  return (
    <View style={styles.column}>
      {splitIntoRows(media).map((files, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {files.map((file) => renderTile(file, styles.square, files.length === 3))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.xs },
  column: { gap: spacing.xs },
  trio: { width: "100%", aspectRatio: 3 / 2 },
  tile: { borderRadius: radius.small },
  lead: { flex: 2 },
  fill: { flex: 1 },
  square: { flex: 1, aspectRatio: 1 },
});
