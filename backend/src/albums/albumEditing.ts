import { ApiError, createNotFoundError, HOUR_MS, type api, type RouteBody } from "@moonthread/core";

import { selectUnfilteredAlbums, selectVisibleAlbumItems } from "../access/albums";
import { lockActiveCouple } from "../access/couples";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import type { Database } from "../database/schema";
import { runTransaction } from "../database/transaction";
import { enforceRateLimit, type RateLimit } from "../http/rateLimit";
import { checkCanPostPublicly } from "../square/publicPosting";
import { announcePublicNarrowing, sendToMembers } from "./frames";
import { addMember } from "./members";
import { notifyAlbumPublished } from "./notifications";
import { runAlbumWrite } from "./permissions";

const ALBUMS_PER_USER: RateLimit = { name: "new albums an hour", maxCount: 1000, windowMs: HOUR_MS };

function findAlbumByClientId(
  database: Database,
  ownerId: string,
  clientId: string,
): Promise<{ id: string } | undefined> {
  return selectUnfilteredAlbums(database)
    .select("id")
    .where("owner_id", "=", ownerId)
    .where("client_id", "=", clientId)
    .executeTakeFirst();
}

/** Returns the album's id. If the couple has ended, the album is created without the former partner. */
export async function createAlbum(
  context: ServerContext,
  { userId }: Session,
  { clientId, name, visibility, shareWithPartner, coupleId }: RouteBody<typeof api.createAlbum>,
): Promise<string> {
  const existingAlbum = await findAlbumByClientId(context.database, userId, clientId);
  if (existingAlbum) return existingAlbum.id;
  await enforceRateLimit(context, ALBUMS_PER_USER, userId);
  if (visibility === "public") await checkCanPostPublicly(context, userId);

  return runTransaction(context.database, async (transaction) => {
    const couple = shareWithPartner ? await lockActiveCouple(transaction, userId, coupleId) : undefined;
    const album = await transaction
      .insertInto("albums")
      .values({ owner_id: userId, client_id: clientId, name, visibility, created_at: context.clock.now() })
      // The update changes nothing; it makes a concurrent repeat return the first request's row.
      .onConflict((conflict) => conflict.columns(["owner_id", "client_id"]).doUpdateSet({ client_id: clientId }))
      .returningAll()
      .executeTakeFirstOrThrow();
    if (couple) {
      await addMember(context, transaction, { albumId: album.id, userId: couple.partnerId, role: "admin" }, userId);
    }
    await sendToMembers(context, transaction, album);
    return album.id;
  });
}

export async function updateAlbum(
  context: ServerContext,
  session: Session,
  albumId: string,
  { name, visibility, coverItemId }: RouteBody<typeof api.updateAlbum>,
): Promise<void> {
  if (visibility === "public") await checkCanPostPublicly(context, session.userId);

  await runAlbumWrite(context, session, albumId, "canEdit", async (transaction, album) => {
    if (visibility === "public" && album.taken_down_at) {
      throw new ApiError("forbidden", "A moderator took this album off your profile, so it can't be public again.");
    }
    if (coverItemId) {
      await selectVisibleAlbumItems(transaction, session.userId)
        .select("album_items.id")
        .where("album_items.id", "=", coverItemId)
        .where("album_items.album_id", "=", albumId)
        .where("album_items.deleted_at", "is", null)
        .executeTakeFirstOrThrow(createNotFoundError);
    }
    await transaction
      .updateTable("albums")
      .set({ name: name ?? album.name, visibility, cover_item_id: coverItemId })
      .where("id", "=", albumId)
      .execute();

    if (visibility === "private") await announcePublicNarrowing(context, transaction, album);
    if (visibility === "public" && album.visibility === "private")
      await notifyAlbumPublished(context, transaction, album);
    await sendToMembers(context, transaction, album);
  });
}
