import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { useMarkTargetRead } from "@/hooks/notifications/useMarkTargetRead";

import { AlbumLoader } from "../AlbumLoader";
import { AlbumDetail } from "./AlbumDetail";

export function AlbumScreen(): ReactNode {
  useMarkTargetRead(useLocalSearchParams<{ id: string }>().id);
  return <AlbumLoader title="Album">{(album) => <AlbumDetail album={album} />}</AlbumLoader>;
}
