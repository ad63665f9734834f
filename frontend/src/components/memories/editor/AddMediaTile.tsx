import { MAX_IMAGES_PER_MEMORY } from "@moonthread/core/base";
import ImagePlus from "lucide-react-native/icons/image-plus";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ThreadLoader } from "@/components/brand/ThreadLoader";
import { Touchable } from "@/components/ui/motion/Touchable";
import { Typography } from "@/components/ui/Typography";
import { radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

interface Props {
  /** The form for a memory without files, which also states the limits. */
  isWide?: boolean;
  isBusy: boolean;
  onPress(): void;
}

export function AddMediaTile({ isWide, isBusy, onPress }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={isWide ? undefined : "Add photos"}
      feedback={isWide ? "fade" : "shrink"}
      onPress={() => onPress()}
      style={[styles.tile, isWide ? styles.wide : styles.square, { borderColor: colors.outline }]}
    >
      {isBusy ? <ThreadLoader width={44} /> : <ImagePlus size={22} color={colors.textSecond} />}
      {isWide && (
        <View style={styles.texts}>
          <Typography variant="bodyStrong">Add photos or a video</Typography>
          <Typography variant="caption" color="textSecond">
            Up to {MAX_IMAGES_PER_MEMORY} photos, or one minute of video.
          </Typography>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: "row", alignItems: "center", justifyContent: "center", borderWidth: 1, borderStyle: "dashed" },
  square: { width: "100%", aspectRatio: 1, borderRadius: radius.small },
  wide: { marginBottom: spacing.sm, gap: spacing.md, padding: spacing.lg, borderRadius: radius.medium },
  texts: { flex: 1 },
});
