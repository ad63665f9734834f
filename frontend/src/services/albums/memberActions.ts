import { api, type Album, type AlbumMember, type AlbumMemberRole } from "@moonthread/core/base";

import type { Account } from "@/services/account/Account";
import { confirmAction } from "@/services/dialogs";
import { showToastWhilePending } from "@/services/toasts";
import { formatCount } from "@/utils/format";
import { navigateToTab } from "@/utils/navigation";

import { discardCachedAlbum, refreshAlbum, updateCachedAlbum } from "./albumCache";

export async function setMemberRole(
  { client, queryClient }: Account,
  albumId: string,
  userId: string,
  role: AlbumMemberRole,
): Promise<void> {
  await client.call(api.setAlbumMember, { params: { id: albumId, userId }, body: { role } });
  refreshAlbum(queryClient, albumId);
}

export async function removeMember({ client, queryClient }: Account, member: AlbumMember): Promise<void> {
  const { albumId, userId, user, uploadCount } = member;
  const uploads = uploadCount > 0 ? `The ${formatCount(uploadCount, "item")}` : "Anything";
  const isConfirmed = await confirmAction({
    title: `Remove ${user.nickname}?`,
    consequences: [
      "The album leaves their Albums at once.",
      `${uploads} they added will move to a private album of their own.`,
    ],
    confirmLabel: "Remove",
  });
  if (!isConfirmed) return;
  await showToastWhilePending(
    `Removing ${user.nickname}…`,
    client.call(api.removeAlbumMember, { params: { id: albumId, userId } }),
  );
  refreshAlbum(queryClient, albumId);
}

export async function leaveAlbum({ client, queryClient, userId }: Account, album: Album): Promise<void> {
  const uploads = album.myUploadCount > 0 ? `The ${formatCount(album.myUploadCount, "item")}` : "Anything";
  const isConfirmed = await confirmAction({
    title: `Leave “${album.name}”?`,
    consequences: [
      "You'll need a new invitation to join again.",
      `${uploads} you added will move to a private album of your own.`,
    ],
    confirmLabel: "Leave album",
  });
  if (!isConfirmed) return;
  await showToastWhilePending("Leaving…", client.call(api.removeAlbumMember, { params: { id: album.id, userId } }));
  navigateToTab("/albums");
  discardCachedAlbum(queryClient, album.id);
  refreshAlbum(queryClient, album.id);
}

export async function publishOwnUploads({ client, queryClient }: Account, album: Album): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Show ${formatCount(album.myUnpublishedCount, "item")} to everyone?`,
    message: `Everyone on Moonthread can view and download this album from ${album.owner.nickname}'s profile.`,
    confirmLabel: "Show to everyone",
  });
  if (!isConfirmed) return;
  const request = client.call(api.publishAlbumUploads, { params: { id: album.id } });
  updateCachedAlbum(queryClient, album.id, await showToastWhilePending("Saving…", request));
}
