import { sql, type SelectQueryBuilder, type SqlBool } from "kysely";

import type { Database, Tables } from "../database/schema";
import { selectVisibleAlbumItems } from "./albums";
import { selectVisibleMemories } from "./memories";
import { selectVisibleMessages } from "./messages";
import { selectVisibleUsers } from "./users";

type MediaFileQuery = SelectQueryBuilder<Tables, "media_files", object>;

/** The files that `userId` uploaded or copied, including unfinished uploads. */
export function selectOwnMediaFiles(database: Database, userId: string): MediaFileQuery {
  return database.selectFrom("media_files").where("media_files.uploader_id", "=", userId);
}

/** A complete file is visible to its uploader, and otherwise exactly as visible as the record that it is attached to. */
export function selectVisibleMediaFiles(database: Database, viewerId: string, now: Date): MediaFileQuery {
  const ownerId = sql.ref<string>("media_files.owner_id");
  const message = selectVisibleMessages(database, viewerId, now).where("messages.id", "=", ownerId);
  const memory = selectVisibleMemories(database, viewerId).where("memories.id", "=", ownerId);
  const albumItem = selectVisibleAlbumItems(database, viewerId).where("album_items.id", "=", ownerId);
  const user = selectVisibleUsers(database, viewerId).where("users.id", "=", ownerId);
  // Scalar subqueries, because the planner may answer an EXISTS by hashing every row that the viewer can see.
  const isOwnerVisible = sql<SqlBool>`CASE media_files.owner_type
    WHEN 'message' THEN ${message.select("messages.id")}
    WHEN 'memory' THEN ${memory.select("memories.id")}
    WHEN 'album_item' THEN ${albumItem.select("album_items.id")}
    WHEN 'avatar' THEN ${user.select("users.id")}
  END IS NOT NULL`;
  return database
    .selectFrom("media_files")
    .where("media_files.status", "<>", "uploading")
    .where((builder) => builder("media_files.uploader_id", "=", viewerId).or(isOwnerVisible));
}
