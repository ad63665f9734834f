import { createNotFoundError } from "@moonthread/core";

import { lockUnfilteredAlbum, lockAlbumUploaders } from "../access/albums";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import type { Row, Transaction } from "../database/schema";
import { runTransaction } from "../database/transaction";
import { isBarred } from "../square/publicPosting";
import { announcePublicNarrowing, sendToMembers } from "./frames";
import { runAlbumWrite } from "./permissions";
import { purgeAlbum } from "./purge";

async function lockOwnAlbum(transaction: Transaction, ownerId: string, albumId: string): Promise<Row<"albums">> {
  const album = await lockUnfilteredAlbum(transaction, albumId);
  if (album?.owner_id !== ownerId) throw createNotFoundError();
  return album;
}

export function deleteAlbum(context: ServerContext, session: Session, albumId: string): Promise<void> {
  return runAlbumWrite(context, session, albumId, "canEdit", async (transaction, album) => {
    await transaction
      .updateTable("albums")
      .set({ deleted_at: context.clock.now() })
      .where("id", "=", albumId)
      .execute();
    await sendToMembers(context, transaction, album, { type: "album.narrowed", albumId });
    await announcePublicNarrowing(context, transaction, album);
  });
}

export function restoreAlbum(context: ServerContext, { userId }: Session, albumId: string): Promise<void> {
  return runTransaction(context.database, async (transaction) => {
    const album = await lockOwnAlbum(transaction, userId, albumId);
    if (!album.deleted_at) return;
    const visibility = (await isBarred(transaction, userId)) ? "private" : album.visibility;
    await transaction.updateTable("albums").set({ deleted_at: null, visibility }).where("id", "=", albumId).execute();
    await sendToMembers(context, transaction, album);
  });
}

export function deleteAlbumForever(context: ServerContext, { userId }: Session, albumId: string): Promise<void> {
  return runTransaction(context.database, async (transaction) => {
    await lockAlbumUploaders(transaction, albumId);
    const album = await lockOwnAlbum(transaction, userId, albumId);
    if (!album.deleted_at) throw createNotFoundError();
    await purgeAlbum(context, transaction, album);
  });
}
