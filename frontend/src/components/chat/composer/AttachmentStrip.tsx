import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { MediaTile } from "@/components/media/MediaTile";
import { Touchable } from "@/components/ui/motion/Touchable";
import { getAspectRatio, type LocalFile } from "@/services/media/LocalFile";
import { layout, radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

const MIN_SINGLE_ASPECT_RATIO = 0.9;

/** One file fills the width; several share it or scroll sideways, each with a button that removes it. */
export function AttachmentStrip({
  files,
  onRemove,
}: {
  files: LocalFile[];
  onRemove(file: LocalFile): void;
}): ReactNode {
  const { colors } = useTheme();
  const [firstFile] = files;
  if (firstFile && files.length === 1) {
    const aspectRatio = getAspectRatio(firstFile);
    const widthFraction = Math.min(1, aspectRatio / MIN_SINGLE_ASPECT_RATIO);
    return <MediaTile media={firstFile} style={[styles.single, { aspectRatio, width: `${widthFraction * 100}%` }]} />;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.tiles}
    >
      {files.map((file, index) => (
        <View key={file.name} style={styles.cell}>
          <MediaTile media={file} style={styles.tile} />
          <Touchable aria-label={`Remove item ${index + 1}`} onPress={() => onRemove(file)} style={styles.remove}>
            <View style={[styles.removeDisc, { backgroundColor: colors.scrim }]}>
              <X size={16} color={colors.onButton} />
            </View>
          </Touchable>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  single: { alignSelf: "center", borderRadius: radius.medium },
  strip: { marginHorizontal: -spacing.page },
  tiles: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.page },
  cell: { flexGrow: 1, width: 132 },
  tile: { height: 208, borderRadius: radius.medium },
  remove: {
    position: "absolute",
    top: 0,
    right: 0,
    width: layout.minTargetSize,
    height: layout.minTargetSize,
    alignItems: "center",
    justifyContent: "center",
  },
  removeDisc: { padding: 6, borderRadius: radius.pill },
});
