import { selectOwnAlbums } from "../access/albums";
import type { ServerContext } from "../context";
import type { Transaction } from "../database/schema";
import { endMemberships } from "./membership";
import { purgeAlbum } from "./purge";

/** Deletes the user's albums and uploads. Members keep their own uploads to those albums. */
export async function deleteUserData(context: ServerContext, transaction: Transaction, userId: string): Promise<void> {
  // This first moves the user's uploads out of other people's albums, so the purge below covers them too.
  await endMemberships(context, transaction, userId);
  const albums = await selectOwnAlbums(transaction, userId).selectAll().orderBy("id").forNoKeyUpdate().execute();
  for (const album of albums) await purgeAlbum(context, transaction, album);
  await transaction.deleteFrom("album_uploads").where("uploader_id", "=", userId).execute();
}
