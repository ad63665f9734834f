import { api, type AlbumVisibility, type ErrorDetail, type RouteBody } from "@moonthread/core/base";

import type { Account, OutboxOperation } from "@/services/account/Account";
import { selectOperationEntries } from "@/services/account/outboxEntries";
import type { OutboxEntry } from "@/store/outboxSlice";
import { formatCount } from "@/utils/format";

import { insertCachedItem, refreshAlbum, removeCachedItems, updateCachedAlbum } from "./albumCache";
import { albumKeys } from "./albumKeys";
import { recordUploadResult } from "./uploadResults";

/** An insertion moves every tile on screen, so most of a large batch reaches the grid through the throttled refetch. */
const MAX_DIRECT_INSERTS = 6;

interface AlbumPayload {
  albumId: string;
  albumName: string;
}

export type AlbumUpload = OutboxEntry<AlbumPayload & { seenVisibility: AlbumVisibility }>;
export type AlbumChanges = RouteBody<typeof api.updateAlbum>;

export function hasLostAccess({ error }: AlbumUpload): boolean {
  return error?.code === "not_found" || error?.code === "forbidden";
}

export function describeUploadFailure({ error, payload }: AlbumUpload): string {
  return error?.code === "not_found" ? `You can no longer add to “${payload.albumName}”.` : (error?.message ?? "");
}

export function countUploads({ store }: Account, status: AlbumUpload["status"]): number {
  return selectOperationEntries(store.getState(), uploadOperation).filter((entry) => entry.status === status).length;
}

/** For a write that holds no content: the screen goes back to the server's state. */
function rollBackEntry(account: Account, { clientId, payload }: OutboxEntry<AlbumPayload>, error: ErrorDetail): void {
  account.outbox.removeEntry(clientId);
  account.showNotice(`“${payload.albumName}” wasn't changed. ${error.message}`);
  refreshAlbum(account.queryClient, payload.albumId);
}

export const uploadOperation: OutboxOperation<AlbumUpload["payload"]> = {
  name: "albums.upload",
  describeEntry: ({ files, payload }) => `${files[0]?.kind === "video" ? "Video" : "Photo"} for ${payload.albumName}`,
  async sendEntry(account, { clientId, payload: { albumId, seenVisibility } }, [objectKey]) {
    if (!objectKey) throw new Error(`outbox entry ${clientId} has no file`);
    const item = await account.client.call(api.addAlbumItem, {
      params: { id: albumId },
      body: { clientId, objectKey, seenVisibility },
    });
    const isEndOfBatch = countUploads(account, "sending") <= MAX_DIRECT_INSERTS;
    if (isEndOfBatch && !item.deletedAt) insertCachedItem(account.queryClient, item);
    recordUploadResult(account, item);
  },
  handleFailure(account, entry) {
    // The user may be on another screen. One notice is enough when hundreds fail for the same reason.
    if (countUploads(account, "failed") === 1) account.showNotice(describeUploadFailure(entry));
  },
};

export const binOperation: OutboxOperation<AlbumPayload & { itemIds: string[]; isBinned: boolean }> = {
  name: "albums.bin",
  describeEntry: ({ payload }) =>
    `${payload.isBinned ? "Delete" : "Restore"} ${formatCount(payload.itemIds.length, "item")} in ${payload.albumName}`,
  async sendEntry({ client, queryClient }, { payload: { albumId, itemIds, isBinned } }) {
    await client.call(isBinned ? api.binAlbumItems : api.restoreAlbumItems, {
      params: { id: albumId },
      body: { itemIds },
    });
    removeCachedItems(queryClient, isBinned ? albumKeys.items(albumId) : albumKeys.bin(albumId), itemIds);
    refreshAlbum(queryClient, albumId);
  },
  handleFailure: rollBackEntry,
};

export const editOperation: OutboxOperation<AlbumPayload & { changes: AlbumChanges }> = {
  name: "albums.edit",
  describeEntry: ({ payload }) => `Changes to ${payload.albumName}`,
  async sendEntry({ client, queryClient }, { payload: { albumId, changes } }) {
    const album = await client.call(api.updateAlbum, { params: { id: albumId }, body: changes });
    updateCachedAlbum(queryClient, albumId, album);
  },
  handleFailure: rollBackEntry,
};

export const albumOperations: OutboxOperation[] = [uploadOperation, binOperation, editOperation];
