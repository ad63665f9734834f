import type { Album, AlbumItem } from "@moonthread/core";

import { canDeleteItemForever, getAlbumPermissions, type AlbumWithRole } from "../access/albums";
import type { AlbumSummaryRow } from "../access/albumSummaries";
import type { Session } from "../auth/Session";
import { countRetentionDaysLeft } from "../clock";
import type { ServerContext } from "../context";
import type { Row } from "../database/schema";
import { loadMediaRefs } from "../media/mediaRefs";
import { presentUserSummary } from "../users/summaries";

export async function presentAlbums(
  context: ServerContext,
  session: Session,
  rows: AlbumSummaryRow[],
): Promise<Album[]> {
  const coverItemIds = rows.flatMap((row) => row.visible_cover_item_id ?? []);
  const mediaByItemId = await loadMediaRefs(context, session, "album_item", coverItemIds);
  return rows.map((row) => {
    const cover = mediaByItemId.get(row.visible_cover_item_id ?? "")?.[0] ?? null;
    const owner = { id: row.owner_id, nickname: row.owner_nickname, avatar_key: row.owner_avatar_key };
    return {
      id: row.id,
      ownerId: row.owner_id,
      owner: presentUserSummary(context, session, owner),
      name: row.name,
      visibility: row.visibility,
      coverKey: cover?.objectKey ?? null,
      cover,
      itemCount: row.item_count ?? 0,
      binnedItemCount: row.binned_item_count ?? 0,
      myUploadCount: row.own_upload_count ?? 0,
      myUnpublishedCount: row.visibility === "public" ? (row.own_members_only_count ?? 0) : 0,
      role: row.role,
      memberCount: row.member_count,
      firstMemberNickname: row.first_member_nickname,
      createdAt: row.created_at.toISOString(),
      ...getAlbumPermissions(row),
    };
  });
}

export async function presentAlbumItems(
  context: ServerContext,
  session: Session,
  album: AlbumWithRole,
  rows: Row<"album_items">[],
): Promise<AlbumItem[]> {
  const itemIds = rows.map((row) => row.id);
  const mediaByItemId = await loadMediaRefs(context, session, "album_item", itemIds);
  return rows.flatMap((row) => {
    const media = mediaByItemId.get(row.id)?.[0];
    // The item was purged between the two queries.
    if (!media) return [];
    return {
      id: row.id,
      albumId: row.album_id,
      uploaderId: row.uploader_id,
      media,
      takenAt: row.taken_at.toISOString(),
      deletedAt: row.deleted_at?.toISOString() ?? null,
      daysLeft: row.deleted_at && countRetentionDaysLeft(row.deleted_at, context.clock.now()),
      canDeleteForever: row.deleted_at !== null && canDeleteItemForever(album, session.userId, row.uploader_id),
      createdAt: row.created_at.toISOString(),
    };
  });
}
