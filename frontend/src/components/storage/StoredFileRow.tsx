import type { MediaKind, StoredFile } from "@moonthread/core/base";
import { router } from "expo-router";
import Mic from "lucide-react-native/icons/mic";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MediaTile } from "@/components/media/MediaTile";
import { ListRow } from "@/components/ui/ListRow";
import { describeFileLocation } from "@/services/storage/fileLocations";
import { radius } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { formatBytes } from "@/utils/format";

const KIND_LABELS: Record<MediaKind, string> = { image: "Photo", video: "Video", audio: "Voice message" };

export function StoredFileRow({ file: { media, location } }: { file: StoredFile }): ReactNode {
  const { colors } = useTheme();
  const { label, href } = describeFileLocation(location);
  const preview =
    media.kind === "audio" ? (
      <View style={[styles.preview, { backgroundColor: colors.accentWash }]}>
        <Mic size={22} color={colors.accent} />
      </View>
    ) : (
      <MediaTile media={media} compact showsVideoBadge={false} style={styles.preview} />
    );
  return (
    <ListRow
      leading={preview}
      title={formatBytes(media.sizeBytes)}
      detail={`${KIND_LABELS[media.kind]} in ${label}`}
      // The chat is a tab below this screen; pushing it would mount the tabs a second time.
      onPress={() => (location.type === "chat" ? router.dismissTo(href) : router.push(href))}
    />
  );
}

const styles = StyleSheet.create({
  preview: { width: 52, height: 52, borderRadius: radius.small, alignItems: "center", justifyContent: "center" },
});
