import { lockUnfilteredAlbum } from "../access/albums";
import type { ServerContext } from "../context";
import type { Transaction } from "../database/schema";
import { announcePublicNarrowing, sendToMembers } from "./frames";

/** Makes the album private for good. Its owner and members keep it. */
export async function takeDownAlbum(context: ServerContext, transaction: Transaction, albumId: string): Promise<void> {
  const album = await lockUnfilteredAlbum(transaction, albumId);
  if (!album) return;
  await transaction
    .updateTable("albums")
    .set({ visibility: "private", taken_down_at: context.clock.now() })
    .where("id", "=", albumId)
    .execute();
  await sendToMembers(context, transaction, album);
  await announcePublicNarrowing(context, transaction, album);
}
