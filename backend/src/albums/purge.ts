import {
  lockUnfilteredAlbum,
  lockAlbumUploaders,
  selectUnfilteredAlbumItems,
  selectUnfilteredAlbums,
} from "../access/albums";
import { getRetentionCutoff } from "../clock";
import type { ServerContext } from "../context";
import { markAsPurged } from "../database/purgedRecords";
import type { Row, Transaction } from "../database/schema";
import { runTransaction } from "../database/transaction";
import { releaseMedia } from "../media/attachments";
import { announcePublicNarrowing, listMemberIds, sendToMembers } from "./frames";
import { endMembership } from "./membership";

/** Bounds the memory that purging a large album takes. */
const PURGE_BATCH_SIZE = 1000;

/** Deletes the selected items, and frees their files and their uploaders' quota. The caller holds the album's lock. */
export async function purgeItems(
  transaction: Transaction,
  items: ReturnType<typeof selectUnfilteredAlbumItems>,
): Promise<void> {
  const batch = items.select("album_items.id").limit(PURGE_BATCH_SIZE);
  for (;;) {
    const rows = await batch.execute();
    if (rows.length === 0) return;
    const itemIds = rows.map((row) => row.id);
    const purgedKeys = await transaction
      .deleteFrom("album_uploads")
      .where("item_id", "in", itemIds)
      .returning(["uploader_id as userId", "client_id as clientId"])
      .execute();
    await markAsPurged(transaction, "album_item", purgedKeys);
    await transaction.deleteFrom("album_items").where("id", "in", itemIds).execute();
    await releaseMedia(transaction, "album_item", itemIds);
  }
}

/** Members keep their uploads; the owner's are deleted. The caller holds the album's lock. */
export async function purgeAlbum(
  context: ServerContext,
  transaction: Transaction,
  album: Row<"albums">,
): Promise<void> {
  for (const memberId of await listMemberIds(transaction, album.id)) {
    await endMembership(context, transaction, album, memberId);
  }
  await purgeItems(transaction, selectUnfilteredAlbumItems(transaction).where("album_id", "=", album.id));
  await transaction.deleteFrom("albums").where("id", "=", album.id).execute();
  if (album.client_id !== null) {
    await markAsPurged(transaction, "album", [{ userId: album.owner_id, clientId: album.client_id }]);
  }
  await sendToMembers(context, transaction, album);
  await announcePublicNarrowing(context, transaction, album);
}

/** The daily job. Each album is its own transaction, so an interrupted run keeps its progress. */
export async function purgeExpiredAlbumContent(context: ServerContext): Promise<void> {
  const { database } = context;
  const cutoff = getRetentionCutoff(context.clock.now());
  const candidates = await selectUnfilteredAlbums(database)
    .select("id")
    .where("deleted_at", "<=", cutoff)
    .union(selectUnfilteredAlbumItems(database).select("album_id as id").where("deleted_at", "<=", cutoff))
    .execute();

  for (const { id } of candidates) {
    await runTransaction(database, async (transaction) => {
      await lockAlbumUploaders(transaction, id);
      // Read again under the lock: the album or its items may have been restored meanwhile.
      const album = await lockUnfilteredAlbum(transaction, id);
      if (!album) return;
      if (album.deleted_at && album.deleted_at <= cutoff) return purgeAlbum(context, transaction, album);
      const items = selectUnfilteredAlbumItems(transaction)
        .where("album_id", "=", id)
        .where("deleted_at", "<=", cutoff);
      await purgeItems(transaction, items);
      await sendToMembers(context, transaction, album);
    });
  }
}
