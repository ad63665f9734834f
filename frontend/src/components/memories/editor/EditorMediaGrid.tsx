import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowLeftToLine from "lucide-react-native/icons/arrow-left-to-line";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import Maximize from "lucide-react-native/icons/maximize-2";
import X from "lucide-react-native/icons/x";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MediaTile } from "@/components/media/MediaTile";
import { MediaViewer } from "@/components/media/MediaViewer";
import { Touchable } from "@/components/ui/motion/Touchable";
import { useLayout } from "@/hooks/useLayout";
import { chooseOption } from "@/services/dialogs";
import { getMediaKey, type DisplayMedia } from "@/services/media/LocalFile";
import { layout, radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { formatDuration } from "@/utils/format";

import { AddMediaTile } from "./AddMediaTile";

/** Leaves room to tap a tile beside its remove button. */
const MIN_CELL_WIDTH = 92;
const CELL_PADDING = 3;

interface Props {
  media: DisplayMedia[];
  onChange(media: DisplayMedia[]): void;
  /** Undefined when the memory can take no more files. */
  onAdd: (() => void) | undefined;
  isImporting: boolean;
}

export function EditorMediaGrid({ media, onChange, onAdd, isImporting }: Props): ReactNode {
  const { colors } = useTheme();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const columnCount = Math.floor(useLayout().columnWidth / MIN_CELL_WIDTH);
  const cellStyle = [styles.cell, { width: `${100 / columnCount}%` as const }];

  async function openTileMenu(file: DisplayMedia, index: number): Promise<void> {
    if (media.length === 1) return setViewerIndex(index);
    const choice = await chooseOption<number | "view">(`Photo ${index + 1} of ${media.length}`, [
      { value: "view", title: "View", icon: Maximize },
      index > 1 && { value: 0, title: "Move to the front", icon: ArrowLeftToLine },
      index > 0 && { value: index - 1, title: "Move earlier", icon: ArrowLeft },
      index < media.length - 1 && { value: index + 1, title: "Move later", icon: ArrowRight },
    ]);
    if (choice === undefined) return;
    if (choice === "view") return setViewerIndex(index);
    const otherFiles = media.filter((candidate) => candidate !== file);
    onChange([...otherFiles.slice(0, choice), file, ...otherFiles.slice(choice)]);
  }

  if (media.length === 0) return onAdd && <AddMediaTile isWide isBusy={isImporting} onPress={onAdd} />;
  return (
    <View style={styles.grid}>
      {media.map((file, index) => {
        const name =
          file.kind === "video" ? `the video, ${formatDuration(file.durationSec ?? 0)}` : `photo ${index + 1}`;
        return (
          <View key={getMediaKey(file)} style={cellStyle}>
            <Touchable aria-label={`View or move ${name}`} onPress={() => void openTileMenu(file, index)}>
              <MediaTile media={file} compact style={styles.tile} />
            </Touchable>
            <Touchable
              aria-label={`Remove ${name}`}
              onPress={() => onChange(media.filter((candidate) => candidate !== file))}
              style={styles.removeTarget}
            >
              <View style={[styles.removeBadge, { backgroundColor: colors.scrim }]}>
                <X size={14} color={colors.onButton} />
              </View>
            </Touchable>
          </View>
        );
      })}
      {onAdd && (
        <View style={cellStyle}>
          <AddMediaTile isBusy={isImporting} onPress={onAdd} />
        </View>
      )}
      <MediaViewer items={media} index={viewerIndex} onClose={() => setViewerIndex(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -CELL_PADDING, marginBottom: spacing.xs },
  cell: { padding: CELL_PADDING },
  tile: { width: "100%", aspectRatio: 1, borderRadius: radius.small },
  removeTarget: {
    position: "absolute",
    top: 0,
    right: 0,
    width: layout.minTargetSize,
    height: layout.minTargetSize,
    padding: spacing.sm,
    alignItems: "flex-end",
  },
  removeBadge: { padding: spacing.xs, borderRadius: radius.pill },
});
