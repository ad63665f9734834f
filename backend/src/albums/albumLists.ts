import { createNotFoundError, PAGE_SIZE, type Album, type DeletedAlbum, type Page } from "@moonthread/core";
import { sql, type SqlBool } from "kysely";

import { selectAlbumMembersUnfiltered, selectAlbumsUnfiltered } from "../access/albums";
import { selectAlbumSummaries, selectOwnDeletedAlbums } from "../access/albumSummaries";
import { selectVisibleUsers } from "../access/users";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import { buildPage, decodeCursor } from "../database/pagination";
import { countDaysLeft, presentAlbums } from "./presenter";

export async function getAlbum(context: ServerContext, session: Session, albumId: string): Promise<Album> {
  const rows = await selectAlbumSummaries(context.database, session.userId).where("albums.id", "=", albumId).execute();
  const [album] = await presentAlbums(context, session, rows);
  if (!album) throw createNotFoundError();
  return album;
}

async function loadAlbumPage(
  context: ServerContext,
  session: Session,
  albums: ReturnType<typeof selectAlbumSummaries>,
  cursor: string | undefined,
): Promise<Page<Album>> {
  let query = albums.orderBy("albums.created_at", "desc").orderBy("albums.id", "desc");
  if (cursor) {
    const [createdAt, id] = decodeCursor(cursor, ["instant", "uuid"]);
    query = query.where(sql<SqlBool>`(albums.created_at, albums.id) < (${createdAt}, ${id})`);
  }
  const page = buildPage(await query.limit(PAGE_SIZE + 1).execute(), (row) => [row.created_at, row.id]);
  return { ...page, items: await presentAlbums(context, session, page.items) };
}

export function listAlbums(context: ServerContext, session: Session, cursor?: string): Promise<Page<Album>> {
  const { database } = context;
  const albumIds = selectAlbumsUnfiltered(database)
    .select("id")
    .where("owner_id", "=", session.userId)
    .unionAll(selectAlbumMembersUnfiltered(database).select("album_id as id").where("user_id", "=", session.userId));
  const albums = selectAlbumSummaries(database, session.userId).where("albums.id", "in", albumIds);
  return loadAlbumPage(context, session, albums, cursor);
}

export async function listUserAlbums(
  context: ServerContext,
  session: Session,
  ownerId: string,
  cursor?: string,
): Promise<Page<Album>> {
  await selectVisibleUsers(context.database, session.userId)
    .select("users.id")
    .where("users.id", "=", ownerId)
    .executeTakeFirstOrThrow(createNotFoundError);
  const albums = selectAlbumSummaries(context.database, session.userId)
    .where("albums.owner_id", "=", ownerId)
    .where("albums.visibility", "=", "public");
  return loadAlbumPage(context, session, albums, cursor);
}

export async function listDeletedAlbums(
  context: ServerContext,
  session: Session,
  cursor?: string,
): Promise<Page<DeletedAlbum>> {
  let query = selectOwnDeletedAlbums(context.database, session.userId)
    .select(["id", "name", "visibility"])
    .orderBy("albums.deleted_at", "desc")
    .orderBy("albums.id", "desc");
  if (cursor) {
    const [deletedAt, id] = decodeCursor(cursor, ["instant", "uuid"]);
    query = query.where(sql<SqlBool>`(albums.deleted_at, albums.id) < (${deletedAt}, ${id})`);
  }
  const page = buildPage(await query.limit(PAGE_SIZE + 1).execute(), (row) => [row.deleted_at, row.id]);
  const items = page.items.map((row) => ({
    id: row.id,
    name: row.name,
    visibility: row.visibility,
    itemCount: row.item_count,
    deletedAt: row.deleted_at.toISOString(),
    daysLeft: countDaysLeft(context, row.deleted_at),
  }));
  return { ...page, items };
}
