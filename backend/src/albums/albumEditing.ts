import { ApiError, createNotFoundError, type api, type RouteBody } from "@moonthread/core";

import { selectVisibleAlbumItems } from "../access/albums";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import { checkCanPostPublicly } from "../square/publicPosting";
import { announcePublicNarrowing, sendToMembers } from "./frames";
import { notifyAlbumPublished } from "./notifications";
import { runAlbumWrite } from "./permissions";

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
