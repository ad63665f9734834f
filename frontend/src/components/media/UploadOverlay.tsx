import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ProgressCircle } from "react-native-progress/Circle";

import { Touchable } from "@/components/ui/motion/Touchable";
import { useUploadProgress } from "@/hooks/media/useUploadProgress";
import type { LocalFile } from "@/services/media/LocalFile";
import { layout, radius } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { MediaBadge } from "./MediaBadge";

/** A short arc shows that a queued upload is waiting, not broken. */
const MIN_VISIBLE_PROGRESS = 0.03;
const TRACK_COLOR = "rgba(255, 255, 255, 0.3)";

interface Props {
  files: readonly LocalFile[];
  onCancel(): void;
  /** A grid cell: a smaller ring and no percentage. */
  compact?: boolean;
}

/** A progress ring with Cancel, centred over its parent. */
export function UploadOverlay({ files, onCancel, compact }: Props): ReactNode {
  const { colors } = useTheme();
  const progress = useUploadProgress(files);
  const percent = Math.round(progress * 100);
  const size = compact ? layout.minTargetSize : 52;

  return (
    <View style={[StyleSheet.absoluteFill, styles.centered, styles.overlay]}>
      <View style={[styles.ring, { backgroundColor: colors.scrim }]}>
        <View role="progressbar" aria-label="Uploading" aria-valuemin={0} aria-valuemax={100} aria-valuenow={percent}>
          <ProgressCircle
            progress={Math.max(MIN_VISIBLE_PROGRESS, progress)}
            animated={false}
            size={size}
            thickness={3}
            borderWidth={0}
            strokeCap="round"
            fill="none"
            color={colors.onButton}
            unfilledColor={TRACK_COLOR}
          />
        </View>
        <Touchable
          aria-label="Cancel upload"
          onPress={() => onCancel()}
          style={[StyleSheet.absoluteFill, styles.centered]}
        >
          <X size={20} color={colors.onButton} />
        </Touchable>
      </View>
      {!compact && percent > 0 && <MediaBadge edge="top" text={`${percent}%`} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: "box-none" },
  centered: { alignItems: "center", justifyContent: "center" },
  ring: { borderRadius: radius.pill },
});
