import ImageIcon from "lucide-react-native/icons/image";
import Play from "lucide-react-native/icons/play";
import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { useMediaSource } from "@/hooks/media/useMediaSource";
import { isLocalFile, type DisplayMedia } from "@/services/media/LocalFile";
import { radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { formatDuration } from "@/utils/format";

import { MediaBadge } from "./MediaBadge";
import { MediaImage } from "./MediaImage";

interface Props {
  media: DisplayMedia;
  /** Sets the size, so the layout does not depend on the picture's arrival. */
  style?: StyleProp<ViewStyle>;
  /** A grid cell: it loads the smallest copy and has no large play mark. */
  compact?: boolean;
  showsVideoBadge?: boolean;
}

/** A photo, or a video's poster, over its blurred preview. */
export function MediaTile({ media, style, compact, showsVideoBadge = true }: Props): ReactNode {
  const { colors } = useTheme();
  const source = useMediaSource(media, compact ? "tile" : "thumbnail");
  const thumbhash = isLocalFile(media) ? null : media.thumbhash;
  const hasVideoBadge = media.kind === "video" && showsVideoBadge;
  // The centre of an unsent file belongs to its upload ring.
  const hasPlayMark = hasVideoBadge && !compact && !isLocalFile(media);

  return (
    <View style={[styles.tile, { backgroundColor: colors.input }, style]}>
      {source.failure && !thumbhash && (
        <View style={isLocalFile(media) && styles.corner}>
          <ImageIcon size={20} color={colors.textQuiet} />
        </View>
      )}
      <MediaImage source={source} thumbhash={thumbhash} />
      {hasPlayMark && (
        <View style={[styles.playMark, { backgroundColor: colors.scrim }]}>
          <Play size={22} color={colors.onButton} fill={colors.onButton} />
        </View>
      )}
      {hasVideoBadge && (
        <MediaBadge
          edge="bottom"
          icon={hasPlayMark ? undefined : Play}
          text={media.durationSec ? formatDuration(media.durationSec) : "Video"}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: "hidden", alignItems: "center", justifyContent: "center" },
  corner: { position: "absolute", top: spacing.sm, left: spacing.sm },
  playMark: { width: 52, height: 52, borderRadius: radius.pill, alignItems: "center", justifyContent: "center" },
});
