import { createNotFoundError, type Album, type DeletedAlbum, type Page } from "@moonthread/core";

import { selectUnfilteredAlbumMembers, selectVisibleAlbums } from "../access/albums";
import { selectAlbumSummaries, selectOwnDeletedAlbums } from "../access/albumSummaries";
import { checkUserIsVisible } from "../access/users";
import type { Session } from "../auth/Session";
import { countRetentionDaysLeft } from "../clock";
import type { ServerContext } from "../context";
import { buildPage, selectPage } from "../database/pagination";
import type { TableQuery } from "../database/schema";
import { presentAlbums } from "./presenter";

const SORT_COLUMNS: [string, string] = ["albums.created_at", "albums.id"];

export async function getAlbum(
  context: ServerContext,
  session: Session,
  albumId: string,
  albums = selectVisibleAlbums(context.database, session.userId),
): Promise<Album> {
  const rows = await selectAlbumSummaries(context.database, session.userId, albums)
    .where("albums.id", "=", albumId)
    .execute();
  const [album] = await presentAlbums(context, session, rows);
  if (!album) throw createNotFoundError();
  return album;
}

/** Takes one page of ids from each of `sources`, so that only those albums are summarized and sorted. */
async function loadAlbumPage(
  context: ServerContext,
  session: Session,
  sources: TableQuery<"albums">[],
  cursor: string | undefined,
): Promise<Page<Album>> {
  const { database } = context;
  const candidateIds = sources
    .map((source) => selectPage(source.select("albums.id"), SORT_COLUMNS, cursor))
    .map((sourcePage) => database.selectFrom(sourcePage.as("source_page")).select("id"))
    .reduce((union, query) => union.unionAll(query));
  const albums = selectAlbumSummaries(database, session.userId).where("albums.id", "in", candidateIds);
  const rows = await selectPage(albums, SORT_COLUMNS, cursor).execute();
  const page = buildPage(rows, (row) => [row.created_at, row.id]);
  return { ...page, items: await presentAlbums(context, session, page.items) };
}

export function listAlbums(context: ServerContext, session: Session, cursor?: string): Promise<Page<Album>> {
  const { database } = context;
  const albums = selectVisibleAlbums(database, session.userId);
  const sharedIds = selectUnfilteredAlbumMembers(database).select("album_id").where("user_id", "=", session.userId);
  const sources = [albums.where("albums.owner_id", "=", session.userId), albums.where("albums.id", "in", sharedIds)];
  return loadAlbumPage(context, session, sources, cursor);
}

export async function listUserAlbums(
  context: ServerContext,
  session: Session,
  ownerId: string,
  cursor?: string,
): Promise<Page<Album>> {
  await checkUserIsVisible(context.database, session.userId, ownerId);
  const albums = selectVisibleAlbums(context.database, session.userId)
    .where("albums.owner_id", "=", ownerId)
    .where("albums.visibility", "=", "public");
  return loadAlbumPage(context, session, [albums], cursor);
}

export async function listDeletedAlbums(
  context: ServerContext,
  session: Session,
  cursor?: string,
): Promise<Page<DeletedAlbum>> {
  const query = selectOwnDeletedAlbums(context.database, session.userId).select(["id", "name", "visibility"]);
  const rows = await selectPage(query, ["albums.deleted_at", "albums.id"], cursor).execute();
  const page = buildPage(rows, (row) => [row.deleted_at, row.id]);
  const items = page.items.map((row) => ({
    id: row.id,
    name: row.name,
    visibility: row.visibility,
    itemCount: row.item_count,
    deletedAt: row.deleted_at.toISOString(),
    daysLeft: countRetentionDaysLeft(row.deleted_at, context.clock.now()),
  }));
  return { ...page, items };
}
