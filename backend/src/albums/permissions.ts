import { ApiError, HOUR_MS } from "@moonthread/core";

import { getAlbumPermissions, lockVisibleAlbum, type AlbumWithRole } from "../access/albums";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import type { Transaction } from "../database/schema";
import { runTransaction } from "../database/transaction";
import { enforceRateLimit, type RateLimit } from "../http/rateLimit";

/** A change to a public album can send a frame to every connected device. */
const CHANGES_PER_USER: RateLimit = { name: "album changes an hour", maxCount: 3000, windowMs: HOUR_MS };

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
export async function runAlbumWrite<Result>(
  context: ServerContext,
  session: Session,
  albumId: string,
  permission: WritePermission,
  work: (transaction: Transaction, album: AlbumWithRole) => Promise<Result>,
): Promise<Result> {
  await enforceRateLimit(context, CHANGES_PER_USER, session.userId);
  return runTransaction(context.database, async (transaction) =>
    work(transaction, await lockPermittedAlbum(transaction, session.userId, albumId, permission)),
  );
}
