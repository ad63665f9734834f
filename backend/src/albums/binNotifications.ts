// A binned item is purged whatever happens between the two users, so its uploader's notification must stay visible.
import { sql } from "kysely";

import type { ServerContext } from "../context";
import { matchAny } from "../database/arrays";
import type { Transaction } from "../database/schema";
import { runAfterCommit } from "../database/transaction";
import { notifyAboutAlbum } from "./notifications";

/** Replaces a notification that is already read, which would otherwise suppress this one as a duplicate. */
export async function notifyItemsBinned(
  context: ServerContext,
  transaction: Transaction,
  { albumId, actorId, uploaderIds }: { albumId: string; actorId: string; uploaderIds: string[] },
): Promise<void> {
  await transaction
    .deleteFrom("notifications")
    .where("type", "=", "albumItemBinned")
    .where("user_id", "=", matchAny(uploaderIds))
    .where("actor_id", "=", actorId)
    .where("target_id", "=", albumId)
    .where("is_read", "=", true)
    .execute();
  await notifyAboutAlbum(context, transaction, { type: "albumItemBinned", albumId, actorId, userIds: uploaderIds });
}

/** Points the uploader's notifications at the album that their uploads have moved to. */
export async function retargetBinNotifications(
  context: ServerContext,
  transaction: Transaction,
  { uploaderId, sourceAlbumId, targetAlbumId }: { uploaderId: string; sourceAlbumId: string; targetAlbumId: string },
): Promise<void> {
  await transaction
    .updateTable("notifications")
    .set({ target_id: targetAlbumId, dedupe_key: sql`id::text` })
    .where("type", "=", "albumItemBinned")
    .where("user_id", "=", uploaderId)
    .where("target_id", "=", sourceAlbumId)
    .execute();
  runAfterCommit(transaction, () => context.sockets.sendToUsers([uploaderId], { type: "notifications.changed" }));
}

/** Removes `actorId`, whom a block or an account deletion hides, from the notifications of `uploaderId` or everyone. */
export async function anonymizeBinNotifications(
  transaction: Transaction,
  actorId: string,
  uploaderId?: string,
): Promise<void> {
  const update = transaction
    .updateTable("notifications")
    // The original `dedupe_key` contains `actorId`.
    .set({ actor_id: null, dedupe_key: sql`id::text` })
    .where("type", "=", "albumItemBinned")
    .where("actor_id", "=", actorId);
  await (uploaderId ? update.where("user_id", "=", uploaderId) : update).execute();
}
