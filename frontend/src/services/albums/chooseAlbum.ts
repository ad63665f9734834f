import { api, type Album } from "@moonthread/core/base";
import Plus from "lucide-react-native/icons/plus";

import { fetchAllPages } from "@/api/pagedData";
import type { Account } from "@/services/account/Account";
import { chooseOption, confirmAction, type MenuOption } from "@/services/dialogs";
import { showToastWhilePending } from "@/services/toasts";
import { createClientId } from "@/utils/clientId";

import { describeAlbum, getAlbumIcon } from "./albumLabels";

const DEFAULT_ALBUM_NAME = "Saved";

async function fetchWritableAlbums({ client }: Account): Promise<Album[]> {
  const albums = await fetchAllPages((cursor) => client.call(api.listAlbums, { query: { cursor } }));
  return albums.filter((album) => album.canUpload);
}

/** Asks for an album that the user can add to, and offers a new private one. Undefined when dismissed. */
export async function chooseAlbum(account: Account, title: string): Promise<Album | undefined> {
  const albums = await showToastWhilePending("Finding your albums…", fetchWritableAlbums(account));
  const hasDefaultAlbum = albums.some((album) => album.name === DEFAULT_ALBUM_NAME && album.canEdit);
  const options = albums.map((album): MenuOption<Album> => ({
    value: album,
    title: album.name,
    detail: describeAlbum(album),
    icon: getAlbumIcon(album),
  }));
  const choice = await chooseOption<Album | "new">(title, [
    ...options,
    !hasDefaultAlbum && { value: "new", title: `New album “${DEFAULT_ALBUM_NAME}”`, detail: "Private", icon: Plus },
  ]);

  if (choice === "new") {
    const body = { clientId: createClientId(), name: DEFAULT_ALBUM_NAME, visibility: "private" } as const;
    return account.client.call(api.createAlbum, { body });
  }
  if (choice?.visibility !== "public") return choice;
  const isConfirmed = await confirmAction({
    title: "Add to a public album?",
    message: `Everyone on Moonthread can see what is in “${choice.name}”.`,
    confirmLabel: "Add for everyone",
  });
  return isConfirmed ? choice : undefined;
}
