import type { ReactNode } from "react";

import { AlbumLoader } from "../AlbumLoader";
import { BinGrid } from "./BinGrid";

export function RecycleBinScreen(): ReactNode {
  return <AlbumLoader title="Recycle bin">{(album) => <BinGrid album={album} />}</AlbumLoader>;
}
