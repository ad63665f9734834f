import type { ReactNode } from "react";

import { AlbumLoader } from "../AlbumLoader";
import { AlbumDetail } from "./AlbumDetail";

export function AlbumScreen(): ReactNode {
  return <AlbumLoader title="Album">{(album) => <AlbumDetail album={album} />}</AlbumLoader>;
}
