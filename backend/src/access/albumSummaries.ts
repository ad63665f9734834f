import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from "kysely";

import type { Database, Tables } from "../database/schema";
import {
  buildRoleExpression,
  selectOwnAlbums,
  selectVisibleAlbumItems,
  selectVisibleAlbumMembers,
  selectVisibleAlbums,
  selectVisibleItemCounts,
  type AlbumWithRole,
} from "./albums";

export interface AlbumSummaryRow extends AlbumWithRole {
  owner_nickname: string;
  owner_avatar_key: string | null;
  visible_cover_item_id: string | null;
  item_count: number | null;
  binned_item_count: number | null;
  own_upload_count: number | null;
  own_members_only_count: number | null;
  member_count: number | null;
  first_member_nickname: string | null;
}

const albumId = sql.ref<string>("albums.id");

/** The chosen cover if the viewer may see it, otherwise the newest item that they may. */
function buildCoverExpression(database: Database, viewerId: string): RawBuilder<string | null> {
  const candidates = selectVisibleAlbumItems(database, viewerId)
    .select("album_items.id")
    .where("album_items.album_id", "=", albumId)
    .where("album_items.deleted_at", "is", null);
  const chosen = candidates.where("album_items.id", "=", sql.ref<string>("albums.cover_item_id"));
  const newest = candidates.orderBy("album_items.taken_at", "desc").orderBy("album_items.id", "desc").limit(1);
  // The extra condition changes no result; it lets PostgreSQL use the partial index of public items.
  const newestPublic = newest.where(sql<SqlBool>`NOT album_items.is_members_only`);
  return sql`COALESCE(${chosen}, CASE WHEN ${buildRoleExpression(viewerId)} IS NULL THEN ${newestPublic} ELSE ${newest} END)`;
}

/** `albums` with the viewer's cover and counts. No column's cost depends on the number of items. */
export function selectAlbumSummaries(
  database: Database,
  viewerId: string,
  albums = selectVisibleAlbums(database, viewerId),
): SelectQueryBuilder<Tables, "albums" | "users", AlbumSummaryRow> {
  const itemCount = selectVisibleItemCounts(database, viewerId)
    .select((builder) => builder.fn.sum<number>("item_count").as("item_count"))
    .where("album_item_counts.album_id", "=", albumId);
  const ownItemCount = itemCount.where("uploader_id", "=", viewerId);
  const members = selectVisibleAlbumMembers(database, viewerId).where("album_members.album_id", "=", albumId);

  return albums
    .innerJoin("users", "users.id", "albums.owner_id")
    .selectAll("albums")
    .select([
      "users.nickname as owner_nickname",
      "users.avatar_key as owner_avatar_key",
      buildRoleExpression(viewerId).as("role"),
      buildCoverExpression(database, viewerId).as("visible_cover_item_id"),
      itemCount.where("is_binned", "=", false).as("item_count"),
      itemCount.where("is_binned", "=", true).as("binned_item_count"),
      ownItemCount.as("own_upload_count"),
      ownItemCount.where("is_members_only", "=", true).where("is_binned", "=", false).as("own_members_only_count"),
      members.select((builder) => builder.fn.countAll<number>().as("member_count")).as("member_count"),
      members
        .innerJoin("users as member", "member.id", "album_members.user_id")
        .select("member.nickname")
        .orderBy("album_members.created_at")
        .limit(1)
        .as("first_member_nickname"),
    ]);
}

/** A deleted album is visible to its owner alone, and only as an entry in this list. */
export function selectOwnDeletedAlbums(
  database: Database,
  ownerId: string,
): SelectQueryBuilder<Tables, "albums", { item_count: number; deleted_at: Date }> {
  return selectOwnAlbums(database, ownerId)
    .where("albums.deleted_at", "is not", null)
    .select([
      sql<Date>`albums.deleted_at`.as("deleted_at"),
      sql<number>`(SELECT COALESCE(sum(item_count), 0) FROM album_item_counts
        WHERE album_id = albums.id AND NOT is_binned)`.as("item_count"),
    ]);
}
