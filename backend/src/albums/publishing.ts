import { ApiError } from "@moonthread/core";

import { lockVisibleAlbum } from "../access/albums";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import { runTransaction } from "../database/transaction";
import { checkCanPostPublicly } from "../square/publicPosting";
import { sendToMembers } from "./frames";

/** Records the uploader's consent. It covers the items that they see in the grid, so not those in the recycle bin. */
export async function publishOwnUploads(context: ServerContext, { userId }: Session, albumId: string): Promise<void> {
  await checkCanPostPublicly(context, userId);
  await runTransaction(context.database, async (transaction) => {
    const album = await lockVisibleAlbum(transaction, userId, albumId);
    if (album.visibility !== "public") throw new ApiError("conflict", "This album is private, so only members see it.");
    const { numUpdatedRows } = await transaction
      .updateTable("album_items")
      .set({ is_members_only: false })
      .where("album_id", "=", albumId)
      .where("uploader_id", "=", userId)
      .where("is_members_only", "=", true)
      .where("deleted_at", "is", null)
      .executeTakeFirst();
    if (numUpdatedRows > 0n) await sendToMembers(context, transaction, album);
  });
}
