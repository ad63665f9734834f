import { ApiError, createNotFoundError } from "@moonthread/core";

import { canDeleteItemForever, lockAlbumUploaders, selectVisibleAlbumItems } from "../access/albums";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import type { Transaction } from "../database/schema";
import { runTransaction } from "../database/transaction";
import { notifyItemsBinned } from "./binNotifications";
import { announcePublicNarrowing, sendToMembers } from "./frames";
import { selectBinnedItems } from "./itemLists";
import { lockPermittedAlbum, runAlbumWrite } from "./permissions";
import { purgeItems } from "./purge";

/** Drops the ids that are not visible items of the album, and throws `not_found` when none is left. */
async function filterVisibleItemIds(
  transaction: Transaction,
  viewerId: string,
  albumId: string,
  itemIds: string[],
): Promise<string[]> {
  const items = await selectVisibleAlbumItems(transaction, viewerId)
    .select("id")
    .where("album_id", "=", albumId)
    .where("id", "in", itemIds)
    .execute();
  if (items.length === 0) throw createNotFoundError();
  return items.map((item) => item.id);
}

/** An item that is already binned keeps its days left. */
export function binItems(
  context: ServerContext,
  session: Session,
  albumId: string,
  requestedIds: string[],
): Promise<void> {
  return runAlbumWrite(context, session, albumId, "canUseBin", async (transaction, album) => {
    const itemIds = await filterVisibleItemIds(transaction, session.userId, albumId, requestedIds);
    const binnedItems = await transaction
      .updateTable("album_items")
      .set({ deleted_at: context.clock.now() })
      .where("id", "in", itemIds)
      .where("deleted_at", "is", null)
      .returning("uploader_id")
      .execute();

    const uploaderIds = binnedItems.map((item) => item.uploader_id);
    await notifyItemsBinned(context, transaction, { albumId, actorId: session.userId, uploaderIds });
    await sendToMembers(context, transaction, album, { type: "albumItems.binned", albumId, itemIds });
    await announcePublicNarrowing(context, transaction, album);
  });
}

/** Restores the items among `requestedIds` or, without `requestedIds`, the whole bin. */
export function restoreItems(
  context: ServerContext,
  session: Session,
  albumId: string,
  requestedIds?: string[],
): Promise<void> {
  return runAlbumWrite(context, session, albumId, "canUseBin", async (transaction, album) => {
    const itemIds = requestedIds
      ? await filterVisibleItemIds(transaction, session.userId, albumId, requestedIds)
      : selectBinnedItems(transaction, session.userId, albumId).select("id");
    await transaction.updateTable("album_items").set({ deleted_at: null }).where("id", "in", itemIds).execute();
    await sendToMembers(context, transaction, album);
  });
}

/** Deletes the binned items among `itemIds` or, without `itemIds`, every binned item that the user may delete. */
export function deleteItemsForever(
  context: ServerContext,
  session: Session,
  albumId: string,
  itemIds?: string[],
): Promise<void> {
  return runTransaction(context.database, async (transaction) => {
    await lockAlbumUploaders(transaction, albumId);
    const album = await lockPermittedAlbum(transaction, session.userId, albumId, "canUseBin");
    let items = selectBinnedItems(transaction, session.userId, albumId);
    if (itemIds) items = items.where("id", "in", itemIds);

    const uploaders = await items.select("uploader_id").distinct().orderBy("uploader_id").execute();
    for (const { uploader_id: uploaderId } of uploaders) {
      if (canDeleteItemForever(album, session.userId, uploaderId)) {
        await purgeItems(transaction, items.where("uploader_id", "=", uploaderId));
      } else if (itemIds) {
        throw new ApiError("forbidden", "Only the album's owner can delete someone else's uploads forever.");
      }
    }
    await sendToMembers(context, transaction, album);
  });
}
