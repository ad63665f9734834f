import { randomUUID } from "node:crypto";

import { ApiError, hasErrorCode, type AddedAlbumItem, type api, type RouteBody } from "@moonthread/core";

import {
  buildRoleExpression,
  selectVisibleAlbumItems,
  selectVisibleAlbums,
  type AlbumWithRole,
} from "../access/albums";
import { lockUsers } from "../access/users";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import { isRecordPurged } from "../database/purgedRecords";
import type { Row, Transaction } from "../database/schema";
import { runTransaction } from "../database/transaction";
import { attachMedia, releaseMedia } from "../media/attachments";
import { releaseUpload } from "../media/uploads";
import { checkIsNotBarred } from "../square/publicPosting";
import { sendToMembers } from "./frames";
import { getAlbumItem } from "./itemLists";
import { lockPermittedAlbum } from "./permissions";

type NewItem = RouteBody<typeof api.addAlbumItem>;
type UploadResult = Pick<Row<"album_uploads">, "item_id" | "is_duplicate">;

/** A file that the album already shows is not stored again. The uploader's own binned copy of it is restored. */
async function storeUpload(
  context: ServerContext,
  transaction: Transaction,
  album: AlbumWithRole,
  uploaderId: string,
  { objectKey, seenVisibility }: NewItem,
): Promise<UploadResult> {
  const itemId = randomUUID();
  const [file] = await attachMedia(transaction, uploaderId, { type: "album_item", id: itemId }, [objectKey]);
  if (!file) throw new Error(`attachMedia returned no file for objectKey ${objectKey}`);
  const isMembersOnly = album.role !== "owner" && (album.visibility === "private" || seenVisibility === "private");

  const existingItem = await selectVisibleAlbumItems(transaction, uploaderId)
    .select(["id", "deleted_at"])
    .where("album_id", "=", album.id)
    .where("content_hash", "=", file.content_hash)
    .where((builder) => builder("deleted_at", "is", null).or("uploader_id", "=", uploaderId))
    .orderBy("deleted_at", (order) => order.nullsFirst())
    .executeTakeFirst();
  if (existingItem) {
    await releaseMedia(transaction, "album_item", [itemId]);
    if (existingItem.deleted_at === null) return { item_id: existingItem.id, is_duplicate: true };
    await transaction
      .updateTable("album_items")
      .set({ deleted_at: null, is_members_only: isMembersOnly })
      .where("id", "=", existingItem.id)
      .execute();
    return { item_id: existingItem.id, is_duplicate: false };
  }

  const now = context.clock.now();
  await transaction
    .insertInto("album_items")
    .values({
      id: itemId,
      album_id: album.id,
      uploader_id: uploaderId,
      content_hash: file.content_hash,
      is_members_only: isMembersOnly,
      taken_at: file.taken_at ?? now,
      created_at: now,
    })
    .execute();
  return { item_id: itemId, is_duplicate: false };
}

function recordUpload(
  context: ServerContext,
  session: Session,
  albumId: string,
  newItem: NewItem,
): Promise<UploadResult> {
  const uploaderId = session.userId;
  return runTransaction(context.database, async (transaction) => {
    // Releasing a duplicate updates the uploader's row, which must be locked before the album.
    await lockUsers(transaction, [uploaderId]);
    const album = await lockPermittedAlbum(transaction, uploaderId, albumId, "canUpload");
    const firstResult = await transaction
      .selectFrom("album_uploads")
      .select(["item_id", "is_duplicate"])
      .where("uploader_id", "=", uploaderId)
      .where("client_id", "=", newItem.clientId)
      .executeTakeFirst();
    if (firstResult) return firstResult;
    if (await isRecordPurged(transaction, "album_item", { userId: uploaderId, clientId: newItem.clientId })) {
      // On this route `not_found` means that the uploader has no access to the album.
      throw new ApiError("conflict", "That file was added earlier, and has since been deleted forever.");
    }
    if (album.visibility === "public") await checkIsNotBarred(transaction, uploaderId);

    const result = await storeUpload(context, transaction, album, uploaderId, newItem);
    await transaction
      .insertInto("album_uploads")
      .values({ uploader_id: uploaderId, client_id: newItem.clientId, ...result })
      .execute();
    await sendToMembers(context, transaction, album);
    return result;
  });
}

/** Someone who was removed in the middle of an upload is not charged for it. */
async function releaseUploadOfNonMember(
  context: ServerContext,
  userId: string,
  albumId: string,
  objectKey: string,
): Promise<void> {
  const album = await selectVisibleAlbums(context.database, userId)
    .select(buildRoleExpression(userId).as("role"))
    .where("id", "=", albumId)
    .executeTakeFirst();
  if (!album?.role) await releaseUpload(context, userId, objectKey);
}

export async function addAlbumItem(
  context: ServerContext,
  session: Session,
  albumId: string,
  newItem: NewItem,
): Promise<AddedAlbumItem> {
  const result = await recordUpload(context, session, albumId, newItem).catch(async (error: unknown) => {
    if (hasErrorCode(error, "not_found", "forbidden")) {
      await releaseUploadOfNonMember(context, session.userId, albumId, newItem.objectKey);
    }
    throw error;
  });
  return { ...(await getAlbumItem(context, session, albumId, result.item_id)), isDuplicate: result.is_duplicate };
}
