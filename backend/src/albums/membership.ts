import { countCharacters, MAX_CHARACTERS } from "@moonthread/core";

import { selectUnfilteredAlbumItems, selectUnfilteredAlbumMembers, selectUnfilteredAlbums } from "../access/albums";
import type { ServerContext } from "../context";
import type { Row, Transaction } from "../database/schema";
import { runAfterCommit } from "../database/transaction";
import { retargetBinNotifications } from "./binNotifications";
import { announcePublicNarrowing, sendToMembers } from "./frames";

function buildMovedAlbumName(sourceName: string): string {
  const name = `From ${sourceName}`;
  return countCharacters(name) <= MAX_CHARACTERS.albumName ? name : sourceName;
}

/** Returns false when `userId` has no upload in `album`. Binned items stay binned, with their days left. */
async function moveUploadsToOwnAlbum(
  context: ServerContext,
  transaction: Transaction,
  album: Row<"albums">,
  userId: string,
): Promise<boolean> {
  const upload = await selectUnfilteredAlbumItems(transaction)
    .select("id")
    .where("album_id", "=", album.id)
    .where("uploader_id", "=", userId)
    .limit(1)
    .executeTakeFirst();
  if (!upload) return false;

  // Always a new album: one from an earlier membership may have been shared since.
  const ownAlbum = await transaction
    .insertInto("albums")
    .values({
      owner_id: userId,
      name: buildMovedAlbumName(album.name),
      visibility: "private",
      created_at: context.clock.now(),
    })
    .returning("id")
    .executeTakeFirstOrThrow();
  await transaction
    .updateTable("album_items")
    .set({ album_id: ownAlbum.id, is_members_only: false })
    .where("album_id", "=", album.id)
    .where("uploader_id", "=", userId)
    .execute();
  await retargetBinNotifications(context, transaction, {
    uploaderId: userId,
    sourceAlbumId: album.id,
    targetAlbumId: ownAlbum.id,
  });
  return true;
}

/** The only way a membership ends. The caller holds the album's lock. */
export async function endMembership(
  context: ServerContext,
  transaction: Transaction,
  album: Row<"albums">,
  userId: string,
): Promise<void> {
  const albumId = album.id;
  await transaction.deleteFrom("album_members").where("album_id", "=", albumId).where("user_id", "=", userId).execute();
  const hasMovedUploads = await moveUploadsToOwnAlbum(context, transaction, album, userId);

  runAfterCommit(transaction, () => context.sockets.sendToUsers([userId], { type: "album.narrowed", albumId }));
  const type = hasMovedUploads ? "album.narrowed" : "album.changed";
  await sendToMembers(context, transaction, album, { type, albumId });
  if (hasMovedUploads) await announcePublicNarrowing(context, transaction, album);
}

/** Ends the memberships of `memberId`, deleted albums included: all of them, or those in albums of `ownerId`. */
export async function endMemberships(
  context: ServerContext,
  transaction: Transaction,
  memberId: string,
  ownerId?: string,
): Promise<void> {
  const albumIds = selectUnfilteredAlbumMembers(transaction).select("album_id").where("user_id", "=", memberId);
  let query = selectUnfilteredAlbums(transaction).selectAll().where("id", "in", albumIds);
  if (ownerId) query = query.where("owner_id", "=", ownerId);
  const albums = await query.orderBy("id").forNoKeyUpdate().execute();
  for (const album of albums) await endMembership(context, transaction, album, memberId);
}

/** Ends two users' memberships of each other's albums. The caller holds `lockUsers` on both. */
export async function endMutualMemberships(
  context: ServerContext,
  transaction: Transaction,
  userId: string,
  otherUserId: string,
): Promise<void> {
  await endMemberships(context, transaction, userId, otherUserId);
  await endMemberships(context, transaction, otherUserId, userId);
}
