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

type WritePermission = keyof typeof REFUSAL_MESSAGES;

export async function lockPermittedAlbum(
  transaction: Transaction,
  userId: string,
  albumId: string,
  permission: WritePermission,
): Promise<AlbumWithRole> {
  const album = await lockVisibleAlbum(transaction, userId, albumId);
  if (!getAlbumPermissions(album)[permission]) throw new ApiError("forbidden", REFUSAL_MESSAGES[permission]);
  return album;
}

/** Runs `work` in a transaction that holds the album's lock, if the session's user has `permission`. */
export function runAlbumWrite<Result>(
  context: ServerContext,
  session: Session,
  albumId: string,
  permission: WritePermission,
  work: (transaction: Transaction, album: AlbumWithRole) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context.database, async (transaction) =>
    work(transaction, await lockPermittedAlbum(transaction, session.userId, albumId, permission)),
  );
}
