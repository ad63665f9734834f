import type { ReactNode } from "react";

import { AlbumLoader } from "../AlbumLoader";
import { MemberList } from "./MemberList";

export function MembersScreen(): ReactNode {
  return <AlbumLoader title="Members">{(album) => <MemberList album={album} />}</AlbumLoader>;
}
