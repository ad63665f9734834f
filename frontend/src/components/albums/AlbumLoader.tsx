import type { Album } from "@moonthread/core/base";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { QueryFallback } from "@/components/ui/QueryFallback";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useAlbum } from "@/hooks/albums/useAlbumQueries";

interface Props {
  /** The screen's title while the album is loading or unavailable. */
  title: string;
  children(album: Album): ReactNode;
}

/** Loads the album of the route's `id` for a screen. */
export function AlbumLoader({ title, children }: Props): ReactNode {
  const query = useAlbum(useLocalSearchParams<{ id: string }>().id);
  if (query.data) return children(query.data);
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScrollBody>
        <QueryFallback query={query} />
      </ScrollBody>
    </Screen>
  );
}
