import { createNotFoundError, PAGE_SIZE, type AlbumItem, type api, type Page, type RouteQuery } from "@moonthread/core";
import { sql, type NotNull, type SqlBool } from "kysely";

import { getAlbumPermissions, getVisibleAlbum, selectVisibleAlbumItems } from "../access/albums";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import { buildPage, decodeCursor, selectPage } from "../database/pagination";
import type { Database } from "../database/schema";
import { presentAlbumItems } from "./presenter";

type ItemQuery = ReturnType<typeof selectVisibleAlbumItems>;

function selectItems(database: Database, viewerId: string, albumId: string): ItemQuery {
  return selectVisibleAlbumItems(database, viewerId).where("album_items.album_id", "=", albumId);
}

export function selectBinnedItems(database: Database, viewerId: string, albumId: string): ItemQuery {
  return selectItems(database, viewerId, albumId).where("album_items.deleted_at", "is not", null);
}

export async function getAlbumItem(
  context: ServerContext,
  session: Session,
  albumId: string,
  itemId: string,
): Promise<AlbumItem> {
  const album = await getVisibleAlbum(context.database, session.userId, albumId);
  const rows = await selectItems(context.database, session.userId, albumId)
    .selectAll()
    .where("id", "=", itemId)
    .execute();
  const [item] = await presentAlbumItems(context, session, album, rows);
  if (!item) throw createNotFoundError();
  return item;
}

export async function listAlbumItems(
  context: ServerContext,
  session: Session,
  albumId: string,
  { cursor, endCursor, limit = PAGE_SIZE }: RouteQuery<typeof api.listAlbumItems>,
): Promise<Page<AlbumItem>> {
  const album = await getVisibleAlbum(context.database, session.userId, albumId);
  let query = selectItems(context.database, session.userId, albumId).selectAll().where("deleted_at", "is", null);
  // The extra condition changes no result; it lets PostgreSQL use the partial index of public items.
  if (album.role === null) query = query.where(sql<SqlBool>`NOT is_members_only`);
  if (endCursor) {
    const [takenAt, id] = decodeCursor(endCursor, ["instant", "uuid"]);
    query = query.where(sql<SqlBool>`(taken_at, id) >= (${takenAt}, ${id})`);
  }
  const rows = await selectPage(query, ["taken_at", "id"], cursor, { pageSize: limit }).execute();
  const page = buildPage(rows, (row) => [row.taken_at, row.id], limit);
  return { ...page, items: await presentAlbumItems(context, session, album, page.items) };
}

export async function listAlbumBin(
  context: ServerContext,
  session: Session,
  albumId: string,
  cursor?: string,
): Promise<Page<AlbumItem>> {
  const album = await getVisibleAlbum(context.database, session.userId, albumId);
  if (!getAlbumPermissions(album).canUseBin) throw createNotFoundError();
  const query = selectBinnedItems(context.database, session.userId, albumId)
    .selectAll()
    .$narrowType<{ deleted_at: NotNull }>();
  const rows = await selectPage(query, ["deleted_at", "id"], cursor).execute();
  const page = buildPage(rows, (row) => [row.deleted_at, row.id]);
  return { ...page, items: await presentAlbumItems(context, session, album, page.items) };
}
