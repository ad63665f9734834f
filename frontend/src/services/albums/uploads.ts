import type { Album } from "@moonthread/core/base";

import type { Account } from "@/services/account/Account";
import { confirmAction } from "@/services/dialogs";
import type { LocalFile } from "@/services/media/LocalFile";
import { deleteLocalFile } from "@/services/media/localFileStore";
import { selectOutboxEntries } from "@/store/store";
import { formatCount, formatNumber } from "@/utils/format";

import { chooseAlbum } from "./chooseAlbum";
import { countUploads, uploadOperation, type AlbumUpload } from "./operations";
import { removeUploadResults } from "./uploadResults";

/** Browsers open six connections to a host. Two photo queues and one video queue leave three for everything else. */
const PHOTO_QUEUE_COUNT = 2;

/** The outbox is one storage row of about 700 bytes an entry, and Android cannot read a row above about 2 MB. */
const MAX_OUTBOX_ENTRIES = 1500;

export const ALBUM_PICK_REQUEST = { purpose: "album", kinds: ["image", "video"], maxCount: 1000 } as const;

let enqueuedFileCount = 0;

function chooseQueueKey(file: LocalFile): string {
  enqueuedFileCount += 1;
  return file.kind === "video" ? "albumVideos" : `albumPhotos:${enqueuedFileCount % PHOTO_QUEUE_COUNT}`;
}

/** One outbox entry for each file, so that a refused file stops no other. */
function enqueueUploads(account: Account, album: Album, files: LocalFile[]): void {
  // A new batch counts from zero. Duplicates stay until the user dismisses them.
  if (countUploads(account, "sending") === 0) removeUploadResults(account, (item) => !item.isDuplicate);

  const payload = { albumId: album.id, albumName: album.name, seenVisibility: album.visibility };
  for (const file of files) {
    account.outbox.enqueueEntry(uploadOperation, payload, { files: [file], queueKey: chooseQueueKey(file) });
  }
}

/** Queues as many of `files` as the outbox has room for, and tells the user about the rest. */
export function uploadPickedFiles(account: Account, album: Album, files: LocalFile[]): void {
  const freeCount = Math.max(0, MAX_OUTBOX_ENTRIES - selectOutboxEntries(account.store.getState()).length);
  enqueueUploads(account, album, files.slice(0, freeCount));

  const refusedFiles = files.slice(freeCount);
  if (refusedFiles.length === 0) return;
  void Promise.allSettled(refusedFiles.map((file) => deleteLocalFile(account.userId, file.name)));
  const limit = `Up to ${formatNumber(MAX_OUTBOX_ENTRIES)} uploads can wait at once.`;
  account.showNotice(`${limit} Add the last ${formatCount(refusedFiles.length, "file")} when these have finished.`);
}

/** False when the server refused the file itself, so that the same bytes would fail again. */
export function canRetryUpload({ error }: AlbumUpload): boolean {
  return error?.code !== "unsupported_media" && error?.code !== "too_large";
}

export function retryUploads({ outbox }: Account, uploads: AlbumUpload[]): void {
  for (const { clientId } of uploads) outbox.retryEntry(clientId);
}

export async function cancelUploads({ outbox }: Account, uploads: AlbumUpload[]): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Cancel ${formatCount(uploads.length, "upload")}?`,
    message: "What has already been added stays in the album, and nothing is removed from your photo library.",
    confirmLabel: "Cancel uploads",
    cancelLabel: "Keep them",
  });
  // Last first: removing the entry in progress starts the next one in its queue.
  if (isConfirmed) for (const { clientId } of [...uploads].reverse()) outbox.removeEntry(clientId);
}

export async function redirectUploads(account: Account, uploads: AlbumUpload[]): Promise<void> {
  const album = await chooseAlbum(account, "Add to another album");
  if (!album) return;
  for (const { clientId, files } of uploads) {
    // The server released the refused upload, so its object key cannot be resumed.
    enqueueUploads(
      account,
      album,
      files.map(({ objectKey: _released, ...file }) => file),
    );
    account.outbox.removeEntry(clientId, { keepFiles: true });
  }
}
