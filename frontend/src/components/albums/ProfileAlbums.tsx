import type { ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { SectionHeader } from "@/components/ui/SectionHeader";
import { useProfileAlbums } from "@/hooks/albums/useAlbumQueries";
import { spacing } from "@/theme/tokens";

import { AlbumCard } from "./AlbumCard";

/** A user's public albums in a row that scrolls past the page margins. Renders nothing when there are none. */
export function ProfileAlbums({ userId }: { userId: string }): ReactNode {
  const { items: albums, query } = useProfileAlbums(userId);
  if (albums.length === 0) return null;
  return (
    <View>
      <SectionHeader title="Public albums" />
      <FlatList
        horizontal
        data={albums}
        renderItem={({ item }) => <AlbumCard album={item} style={styles.card} />}
        onEndReached={() => query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false })}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.page },
  content: { gap: spacing.md, paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
  card: { width: 150 },
});
