import { createNotFoundError, HOUR_MS, type Album, type api, type RouteBody } from "@moonthread/core";

import { selectOwnAlbums } from "../access/albums";
import { lockActiveCouple } from "../access/couples";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import { isRecordPurged } from "../database/purgedRecords";
import { runTransaction } from "../database/transaction";
import { enforceRateLimit, type RateLimit } from "../http/rateLimit";
import { checkCanPostPublicly } from "../square/publicPosting";
import { getAlbum } from "./albumLists";
import { sendToMembers } from "./frames";
import { addMember } from "./members";

type NewAlbum = RouteBody<typeof api.createAlbum>;

const ALBUMS_PER_USER: RateLimit = { name: "new albums an hour", maxCount: 1000, windowMs: HOUR_MS };

/** Returns the album's id. If the couple has ended, the album is created without the former partner. */
async function insertAlbum(
  context: ServerContext,
  userId: string,
  { clientId, name, visibility, shareWithPartner, coupleId }: NewAlbum,
): Promise<string> {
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
    if (await isRecordPurged(transaction, "album", { userId, clientId })) throw createNotFoundError();
    if (couple) {
      await addMember(context, transaction, { albumId: album.id, userId: couple.partnerId, role: "admin" }, userId);
    }
    await sendToMembers(context, transaction, album);
    return album.id;
  });
}

/** A repeat returns the first result even if that has been deleted since. */
export async function createAlbum(context: ServerContext, session: Session, body: NewAlbum): Promise<Album> {
  const ownAlbums = selectOwnAlbums(context.database, session.userId);
  const existingAlbum = await ownAlbums.select("id").where("client_id", "=", body.clientId).executeTakeFirst();
  const albumId = existingAlbum?.id ?? (await insertAlbum(context, session.userId, body));
  return getAlbum(context, session, albumId, ownAlbums);
}
