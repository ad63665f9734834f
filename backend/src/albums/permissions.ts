import { ApiError } from "@moonthread/core";

import { getAlbumPermissions, lockVisibleAlbum, type AlbumWithRole } from "../access/albums";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import type { Transaction } from "../database/schema";
import { runTransaction } from "../database/transaction";

const REFUSAL_MESSAGES = {
  canEdit: "Only the album's owner can do that.",
  canUpload: "Only the album's owner and admins can add to it.",
  canUseBin: "Only the album's owner and admins can delete and restore.",
};

/** Runs `work` in a transaction that holds the album's lock, if the session's user has `permission`. */
export function runAlbumWrite<Result>(
  context: ServerContext,
  session: Session,
  albumId: string,
  permission: keyof typeof REFUSAL_MESSAGES,
  work: (transaction: Transaction, album: AlbumWithRole) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context.database, async (transaction) => {
    const album = await lockVisibleAlbum(transaction, session.userId, albumId);
    if (!getAlbumPermissions(album)[permission]) throw new ApiError("forbidden", REFUSAL_MESSAGES[permission]);
    return work(transaction, album);
  });
}
