import { api, RETENTION_DAYS, type Album, type AlbumItem, type DeletedAlbum } from "@moonthread/core/base";

import type { Account } from "@/services/account/Account";
import { confirmAction } from "@/services/dialogs";
import { showErrorToast, showToast, showToastWhilePending } from "@/services/toasts";
import { navigateToTab } from "@/utils/navigation";

import { discardCachedAlbum, refreshAlbum, updateCachedAlbum } from "./albumCache";
import { editOperation, type AlbumChanges } from "./operations";

function enqueueEdit({ outbox }: Account, album: Album, changes: AlbumChanges): void {
  outbox.enqueueEntry(editOperation, { albumId: album.id, albumName: album.name, changes }, { queueKey: album.id });
}

export function renameAlbum(account: Account, album: Album, name: string): void {
  updateCachedAlbum(account.queryClient, album.id, { name });
  enqueueEdit(account, album, { name });
}

export function setAlbumCover(account: Account, album: Album, { id, media }: AlbumItem): void {
  updateCachedAlbum(account.queryClient, album.id, { cover: media, coverKey: media.objectKey });
  enqueueEdit(account, album, { coverItemId: id });
  showToast("Cover changed", { tone: "success" });
}

/** The album keeps showing as public until the server has the change. */
export function makeAlbumPrivate(account: Account, album: Album): void {
  enqueueEdit(account, album, { visibility: "private" });
  if (!account.socket.isReady) showToast("Not in effect yet. The album stays public until you're back online.");
}

export function confirmPublicAlbum(name: string): Promise<boolean> {
  return confirmAction({
    title: `Make “${name}” public?`,
    consequences: [
      "Everyone on Moonthread can view and download it from your profile.",
      "What others added while it was private stays for members until they agree.",
      "The members, and where each photo was taken, stay hidden.",
    ],
    confirmLabel: "Make public",
  });
}

export async function makeAlbumPublic({ client, queryClient }: Account, { id, name }: Album): Promise<void> {
  if (!(await confirmPublicAlbum(name))) return;
  const album = await showToastWhilePending(
    "Making it public…",
    client.call(api.updateAlbum, { params: { id }, body: { visibility: "public" } }),
  );
  updateCachedAlbum(queryClient, id, album);
}

async function restoreAlbum({ client, queryClient }: Account, id: string): Promise<void> {
  const { name } = await showToastWhilePending("Restoring…", client.call(api.restoreAlbum, { params: { id } }));
  refreshAlbum(queryClient, id);
  showToast(`“${name}” is back`, { tone: "success" });
}

export async function restoreDeletedAlbum(account: Account, { id, name, visibility }: DeletedAlbum): Promise<void> {
  const isConfirmed =
    visibility === "private" ||
    (await confirmAction({
      title: `Restore “${name}”?`,
      message: "It is a public album, so it returns to your profile.",
      confirmLabel: "Restore as public",
    }));
  if (isConfirmed) await restoreAlbum(account, id);
}

export async function deleteAlbum(account: Account, { id, name, memberCount }: Album): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Delete “${name}”?`,
    consequences: [
      `You can restore it for ${RETENTION_DAYS} days. After that, your photos and videos in it are gone for good.`,
      ...(memberCount > 0
        ? ["Members lose access now. Once it's gone, their uploads move to albums of their own."]
        : []),
    ],
    confirmLabel: "Delete album",
  });
  if (!isConfirmed) return;
  await showToastWhilePending("Deleting…", account.client.call(api.deleteAlbum, { params: { id } }));
  navigateToTab("/albums");
  discardCachedAlbum(account.queryClient, id);
  showToast("Moved to Recently deleted", {
    action: { label: "Undo", onPress: () => void restoreAlbum(account, id).catch(showErrorToast) },
  });
}

export async function deleteAlbumForever({ client, queryClient }: Account, { id, name }: DeletedAlbum): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Delete “${name}” forever?`,
    consequences: [
      "Your photos and videos in it are erased. This can't be undone.",
      "Anything that members added moves to a private album of their own.",
    ],
    confirmLabel: "Delete forever",
  });
  if (!isConfirmed) return;
  await showToastWhilePending("Deleting…", client.call(api.purgeAlbum, { params: { id } }));
  refreshAlbum(queryClient, id);
}
