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
  member_count: number;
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

/**
 * `albums` with the viewer's cover and counts. No column's cost depends on the number of items. The counts are joined
 * before any LIMIT applies, so restrict `albums` by id.
 */
export function selectAlbumSummaries(
  database: Database,
  viewerId: string,
  albums = selectVisibleAlbums(database, viewerId),
): SelectQueryBuilder<Tables, "albums" | "users", AlbumSummaryRow> {
  // One subquery for each table, because every subquery reads the viewer's blocks again.
  const itemCounts = selectVisibleItemCounts(database, viewerId)
    .where("album_item_counts.album_id", "=", albumId)
    .select((builder) => {
      const sum = builder.fn.sum<number | null>("item_count");
      const ownSum = sum.filterWhere("uploader_id", "=", viewerId);
      return [
        sum.filterWhere("is_binned", "=", false).as("item_count"),
        sum.filterWhere("is_binned", "=", true).as("binned_item_count"),
        ownSum.as("own_upload_count"),
        ownSum
          .filterWhere("is_members_only", "=", true)
          .filterWhere("is_binned", "=", false)
          .as("own_members_only_count"),
      ];
    });
  const members = selectVisibleAlbumMembers(database, viewerId)
    .where("album_members.album_id", "=", albumId)
    .select((builder) => [
      builder.fn.countAll<number>().as("member_count"),
      sql<string | null>`(array_agg(album_members.user_id ORDER BY album_members.created_at))[1]`.as("first_user_id"),
    ]);
  const firstMemberNickname = database
    .selectFrom("users as member")
    .select("member.nickname")
    .where("member.id", "=", sql.ref<string>("members.first_user_id"));

  return albums
    .innerJoin("users", "users.id", "albums.owner_id")
    .crossJoinLateral(itemCounts.as("item_counts"))
    .crossJoinLateral(members.as("members"))
    .selectAll(["albums", "item_counts"])
    .select([
      "users.nickname as owner_nickname",
      "users.avatar_key as owner_avatar_key",
      buildRoleExpression(viewerId).as("role"),
      buildCoverExpression(database, viewerId).as("visible_cover_item_id"),
      "members.member_count",
      firstMemberNickname.as("first_member_nickname"),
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
