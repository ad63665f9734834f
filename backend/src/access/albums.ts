import { createNotFoundError, type AlbumPermissions, type AlbumRole } from "@moonthread/core";
import { sql, type RawBuilder, type SqlBool } from "kysely";

import type { Database, Row, TableQuery, Transaction } from "../database/schema";
import { isNotBlocked, lockUsers } from "./users";

/** An album with the viewer's role, which is null for a non-member who sees it because it is public. */
export type AlbumWithRole = Row<"albums"> & { role: AlbumRole | null };

/** The viewer's role in the current `albums` row. */
export function buildRoleExpression(viewerId: string): RawBuilder<AlbumRole | null> {
  return sql`CASE WHEN albums.owner_id = ${viewerId} THEN 'owner' ELSE (
    SELECT viewer.role FROM album_members AS viewer WHERE viewer.album_id = albums.id AND viewer.user_id = ${viewerId}
  ) END`;
}

export function selectVisibleAlbums(database: Database, viewerId: string): TableQuery<"albums"> {
  return database
    .selectFrom("albums")
    .where("albums.deleted_at", "is", null)
    .where(isNotBlocked(viewerId, "albums.owner_id"))
    .where(sql<SqlBool>`(albums.visibility = 'public' OR ${buildRoleExpression(viewerId)} IS NOT NULL)`);
}

/** The owner's albums, including deleted ones that are not purged yet. */
export function selectOwnAlbums(database: Database, ownerId: string): TableQuery<"albums"> {
  return database.selectFrom("albums").where("albums.owner_id", "=", ownerId);
}

/** The item rule, for `album_items` and for `album_item_counts`, which groups items by the same columns. */
function isItemVisible(
  database: Database,
  viewerId: string,
  table: "album_items" | "album_item_counts",
  isBinned: RawBuilder<SqlBool>,
): RawBuilder<SqlBool> {
  // A scalar subquery, null for a hidden album. Unlike EXISTS it never becomes a join, so lists keep their index order.
  const decision = selectVisibleAlbums(database, viewerId)
    .where("albums.id", "=", sql.ref<string>(`${table}.album_id`))
    .select(
      sql`CASE ${buildRoleExpression(viewerId)}
        WHEN 'owner' THEN true
        WHEN 'admin' THEN true
        WHEN 'guest' THEN NOT ${isBinned}
        ELSE NOT ${isBinned} AND NOT ${sql.ref(`${table}.is_members_only`)} END`.as("is_visible"),
    );
  return sql`${isNotBlocked(viewerId, `${table}.uploader_id`)} AND ${decision}`;
}

/** Includes binned items for the owner and admins. */
export function selectVisibleAlbumItems(database: Database, viewerId: string): TableQuery<"album_items"> {
  const isBinned = sql<SqlBool>`(album_items.deleted_at IS NOT NULL)`;
  return database.selectFrom("album_items").where(isItemVisible(database, viewerId, "album_items", isBinned));
}

export function selectVisibleItemCounts(database: Database, viewerId: string): TableQuery<"album_item_counts"> {
  const isBinned = sql<SqlBool>`album_item_counts.is_binned`;
  return database
    .selectFrom("album_item_counts")
    .where(isItemVisible(database, viewerId, "album_item_counts", isBinned));
}

/** Members are visible to the owner and to each other, never to a viewer of a public album. */
export function selectVisibleAlbumMembers(database: Database, viewerId: string): TableQuery<"album_members"> {
  const viewerRole = selectVisibleAlbums(database, viewerId)
    .where("albums.id", "=", sql.ref<string>("album_members.album_id"))
    .select(buildRoleExpression(viewerId).as("role"));
  return database
    .selectFrom("album_members")
    .where(isNotBlocked(viewerId, "album_members.user_id"))
    .where(viewerRole, "is not", null);
}

/** Throws `not_found` unless the viewer may see the album. */
export function getVisibleAlbum(database: Database, viewerId: string, albumId: string): Promise<AlbumWithRole> {
  return selectVisibleAlbums(database, viewerId)
    .where("albums.id", "=", albumId)
    .selectAll("albums")
    .select(buildRoleExpression(viewerId).as("role"))
    .executeTakeFirstOrThrow(createNotFoundError);
}

// The unfiltered queries serve jobs, and the consequences of an action that is already authorized.

export function selectUnfilteredAlbums(database: Database): TableQuery<"albums"> {
  return database.selectFrom("albums");
}

export function selectUnfilteredAlbumMembers(database: Database): TableQuery<"album_members"> {
  return database.selectFrom("album_members");
}

export function selectUnfilteredAlbumItems(database: Database): TableQuery<"album_items"> {
  return database.selectFrom("album_items");
}

/** Every write to an album, its members or its items holds this lock. Take `lockUsers` first where both are needed. */
export function lockUnfilteredAlbum(transaction: Transaction, albumId: string): Promise<Row<"albums"> | undefined> {
  return transaction.selectFrom("albums").selectAll().where("id", "=", albumId).forNoKeyUpdate().executeTakeFirst();
}

/** Freeing storage updates the uploaders' rows, so a purge locks them before the album. The other order deadlocks. */
export async function lockAlbumUploaders(transaction: Transaction, albumId: string): Promise<void> {
  const counts = await transaction
    .selectFrom("album_item_counts")
    .select("uploader_id")
    .where("album_id", "=", albumId)
    .execute();
  const uploaderIds = counts.map((count) => count.uploader_id);
  if (uploaderIds.length > 0) await lockUsers(transaction, uploaderIds);
}

/** Like `getVisibleAlbum`. The role is read after the lock is held, so it is valid until `transaction` ends. */
export async function lockVisibleAlbum(
  transaction: Transaction,
  viewerId: string,
  albumId: string,
): Promise<AlbumWithRole> {
  await lockUnfilteredAlbum(transaction, albumId);
  return getVisibleAlbum(transaction, viewerId, albumId);
}

export function getAlbumPermissions({ role, visibility }: AlbumWithRole): AlbumPermissions {
  const isOwner = role === "owner";
  const isAdmin = role === "admin";
  return {
    canEdit: isOwner,
    canUpload: isOwner || isAdmin,
    canUseBin: isOwner || isAdmin,
    canSeeMembers: role !== null,
    canLeave: role !== null && !isOwner,
    canReport: visibility === "public" && !isOwner,
    assignableRoles: isOwner ? ["guest", "admin"] : isAdmin ? ["guest"] : [],
  };
}

export function canDeleteItemForever(album: AlbumWithRole, viewerId: string, uploaderId: string): boolean {
  return album.role === "owner" || (album.role === "admin" && uploaderId === viewerId);
}
