import { createNotFoundError, type AlbumMember, type Page } from "@moonthread/core";
import { sql } from "kysely";

import {
  getAlbumPermissions,
  getVisibleAlbum,
  selectVisibleAlbumMembers,
  selectVisibleItemCounts,
} from "../access/albums";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import { buildPage, selectPage } from "../database/pagination";
import { presentUserSummary } from "../users/summaries";

export async function listMembers(
  context: ServerContext,
  session: Session,
  albumId: string,
  { cursor, userId }: { cursor?: string; userId?: string },
): Promise<Page<AlbumMember>> {
  const { database } = context;
  const { canSeeMembers, assignableRoles } = getAlbumPermissions(
    await getVisibleAlbum(database, session.userId, albumId),
  );
  if (!canSeeMembers) throw createNotFoundError();

  const uploadCount = selectVisibleItemCounts(database, session.userId)
    .select((builder) => builder.fn.sum<number>("item_count").as("upload_count"))
    .where("album_item_counts.album_id", "=", albumId)
    .where("uploader_id", "=", sql.ref<string>("users.id"));
  let query = selectVisibleAlbumMembers(database, session.userId)
    .innerJoin("users", "users.id", "album_members.user_id")
    .select(["users.id", "nickname", "avatar_key", "role", "album_members.created_at", uploadCount.as("upload_count")])
    .where("album_members.album_id", "=", albumId);
  if (userId) query = query.where("users.id", "=", userId);
  const rows = await selectPage(query, ["album_members.created_at", "users.id"], cursor, {
    direction: "asc",
  }).execute();

  const page = buildPage(rows, (row) => [row.created_at, row.id]);
  const items = page.items.map((row) => ({
    albumId,
    userId: row.id,
    user: presentUserSummary(context, session, row),
    role: row.role,
    uploadCount: row.upload_count ?? 0,
    canChangeRole: assignableRoles.includes("admin"),
    canRemove: assignableRoles.includes(row.role),
  }));
  return { ...page, items };
}

export async function getMember(
  context: ServerContext,
  session: Session,
  albumId: string,
  userId: string,
): Promise<AlbumMember> {
  const [member] = (await listMembers(context, session, albumId, { userId })).items;
  if (!member) throw createNotFoundError();
  return member;
}
