import type { AlbumServerFrame } from "@moonthread/core";

import { selectUnfilteredAlbumMembers } from "../access/albums";
import type { ServerContext } from "../context";
import type { Row, Transaction } from "../database/schema";
import { runAfterCommit } from "../database/transaction";
import { sendToPublicViewers } from "../sharing/publicFrames";

export async function listMemberIds(transaction: Transaction, albumId: string): Promise<string[]> {
  const members = await selectUnfilteredAlbumMembers(transaction)
    .select("user_id")
    .where("album_id", "=", albumId)
    .execute();
  return members.map((member) => member.user_id);
}

/** Sends `frame` to the owner and the current members once `transaction` has committed. */
export async function sendToMembers(
  context: ServerContext,
  transaction: Transaction,
  album: Row<"albums">,
  frame: AlbumServerFrame = { type: "album.changed", albumId: album.id },
): Promise<void> {
  const userIds = [album.owner_id, ...(await listMemberIds(transaction, album.id))];
  runAfterCommit(transaction, () => context.sockets.sendToUsers(userIds, frame));
}

/** `album` is the row before the change. Anyone may have a public album on screen, so everyone is told. */
export async function announcePublicNarrowing(
  context: ServerContext,
  transaction: Transaction,
  album: Row<"albums">,
): Promise<void> {
  if (album.visibility !== "public" || album.deleted_at) return;
  await sendToPublicViewers(context, transaction, {
    ownerId: album.owner_id,
    excludedUserIds: [],
    frame: { type: "publicAlbum.narrowed", albumId: album.id },
  });
}
