import { api, type Album, type AlbumItem } from "@moonthread/core/base";
import { MAX_ALBUM_BULK_ITEMS } from "@moonthread/core/contract";

import type { Account } from "@/services/account/Account";
import { confirmAction } from "@/services/dialogs";
import { showToast, showToastWhilePending } from "@/services/toasts";
import { formatBytes, formatCount } from "@/utils/format";

import { refreshAlbum, removeCachedItems } from "./albumCache";
import { albumKeys } from "./albumKeys";
import { splitIntoChunks } from "./gridRows";
import type { GridItem } from "./itemPages";
import { binOperation } from "./operations";

function enqueueBinChange({ outbox }: Account, album: Album, allItemIds: string[], isBinned: boolean): void {
  for (const itemIds of splitIntoChunks(allItemIds, MAX_ALBUM_BULK_ITEMS)) {
    const payload = { albumId: album.id, albumName: album.name, itemIds, isBinned };
    outbox.enqueueEntry(binOperation, payload, { queueKey: album.id });
  }
}

export function binItems(account: Account, album: Album, items: GridItem[]): void {
  const itemIds = items.map((item) => item.id);
  enqueueBinChange(account, album, itemIds, true);
  const outcome = account.socket.isReady ? "moved to the recycle bin" : "will be deleted when you're back online";
  showToast(`${formatCount(items.length, "item")} ${outcome}`, {
    action: { label: "Undo", onPress: () => enqueueBinChange(account, album, itemIds, false) },
  });
}

export function restoreItem(account: Account, album: Album, item: AlbumItem): void {
  enqueueBinChange(account, album, [item.id], false);
  if (!account.socket.isReady) return showToast("It will be restored when you're back online");
  showToast(`Back in “${album.name}”`, { tone: "success" });
}

export async function restoreAllItems({ client, queryClient }: Account, { id, name }: Album): Promise<void> {
  await showToastWhilePending("Restoring…", client.call(api.restoreAlbumBin, { params: { id } }));
  refreshAlbum(queryClient, id);
  showToast(`Everything is back in “${name}”`, { tone: "success" });
}

export async function deleteItemForever(
  { client, queryClient }: Account,
  { id, albumId, media }: AlbumItem,
): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Delete this ${media.kind === "video" ? "video" : "photo"} forever?`,
    message: `This frees ${formatBytes(media.sizeBytes)} and can't be undone.`,
    confirmLabel: "Delete forever",
  });
  if (!isConfirmed) return;
  await showToastWhilePending(
    "Deleting…",
    client.call(api.purgeAlbumItems, { params: { id: albumId }, body: { itemIds: [id] } }),
  );
  removeCachedItems(queryClient, albumKeys.bin(albumId), [id]);
  refreshAlbum(queryClient, albumId);
}

export async function emptyBin({ client, queryClient }: Account, { id, role, binnedItemCount }: Album): Promise<void> {
  const subject = role === "owner" ? formatCount(binnedItemCount, "item") : "Your own uploads in it";
  const isConfirmed = await confirmAction({
    title: "Empty the recycle bin?",
    message: `${subject} will be erased. This can't be undone.`,
    confirmLabel: "Delete forever",
  });
  if (!isConfirmed) return;
  await showToastWhilePending("Emptying the bin…", client.call(api.emptyAlbumBin, { params: { id } }));
  refreshAlbum(queryClient, id);
}
