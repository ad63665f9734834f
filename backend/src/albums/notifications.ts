import { HOUR_MS } from "@moonthread/core";

import type { ServerContext } from "../context";
import type { Row, Transaction } from "../database/schema";
import { createNotifications } from "../notifications/create";
import { listMemberIds } from "./frames";

type AlbumNotificationType = "albumInvite" | "albumItemBinned" | "albumPublished";

/** One actor's repeats in one album notify once an hour, so binning 200 photos is one notification. */
export async function notifyAboutAlbum(
  context: ServerContext,
  transaction: Transaction,
  {
    type,
    albumId,
    actorId,
    userIds,
  }: { type: AlbumNotificationType; albumId: string; actorId: string; userIds: string[] },
): Promise<void> {
  const hourIndex = Math.floor(context.clock.now().getTime() / HOUR_MS);
  await createNotifications(context, transaction, {
    userIds: [...new Set(userIds)],
    type,
    actorId,
    targetId: albumId,
    dedupeKey: `${type}:${albumId}:${actorId}:${hourIndex}`,
  });
}

export async function notifyAlbumPublished(
  context: ServerContext,
  transaction: Transaction,
  album: Row<"albums">,
): Promise<void> {
  const userIds = await listMemberIds(transaction, album.id);
  await notifyAboutAlbum(context, transaction, {
    type: "albumPublished",
    albumId: album.id,
    actorId: album.owner_id,
    userIds,
  });
}
