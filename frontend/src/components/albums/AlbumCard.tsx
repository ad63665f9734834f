import type { Album } from "@moonthread/core/base";
import { router } from "expo-router";
import Images from "lucide-react-native/icons/images";
import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { MediaTile } from "@/components/media/MediaTile";
import { InlineIcon } from "@/components/ui/InlineIcon";
import { Touchable } from "@/components/ui/motion/Touchable";
import { Typography } from "@/components/ui/Typography";
import { describeAlbum, getAlbumIcon } from "@/services/albums/albumLabels";
import { radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

export function AlbumCard({ album, style }: { album: Album; style?: StyleProp<ViewStyle> }): ReactNode {
  const { colors } = useTheme();
  const detail = describeAlbum(album);
  return (
    <Touchable aria-label={`${album.name}, ${detail}`} onPress={() => router.push(`/albums/${album.id}`)} style={style}>
      <View aria-hidden style={[styles.cover, { backgroundColor: colors.accentWash }]}>
        {album.cover ? (
          <MediaTile media={album.cover} showsVideoBadge={false} style={StyleSheet.absoluteFill} />
        ) : (
          <Images size={32} strokeWidth={1.5} color={colors.accent} />
        )}
      </View>
      <Typography variant="bodyStrong" numberOfLines={2}>
        {album.name}
      </Typography>
      <View style={styles.detail}>
        <InlineIcon icon={getAlbumIcon(album)} size={13} color={colors.textSecond} />
        <Typography variant="caption" color="textSecond" numberOfLines={2} style={styles.detailText}>
          {detail}
        </Typography>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cover: {
    aspectRatio: 1.2,
    marginBottom: spacing.sm,
    borderRadius: radius.card,
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
  },
  detail: { flexDirection: "row", alignItems: "center", gap: spacing.xs, marginTop: 2 },
  detailText: { flex: 1 },
});
