import type { FileLocation, StorageCategory } from "@moonthread/core";
import { sql, type RawBuilder } from "kysely";
import { jsonBuildObject } from "kysely/helpers/postgres";

import type { Database } from "../database/schema";
import { selectVisibleAlbumItems } from "./albums";
import { selectOwnMediaFiles } from "./media";
import { selectOwnMemories } from "./memories";
import { selectVisibleMessages } from "./messages";

/** Covers every file that counts against the user's quota, also one in an album that its owner has deleted. */
export function sumOwnBytesByCategory(
  database: Database,
  userId: string,
): Promise<{ category: StorageCategory; sizeBytes: number }[]> {
  const category = sql<StorageCategory>`CASE
    WHEN coalesce(memories.deleted_at, album_items.deleted_at, albums.deleted_at) IS NOT NULL THEN 'bin'
    WHEN owner_type = 'message' THEN 'chat'
    WHEN owner_type = 'memory' THEN 'memories'
    WHEN owner_type = 'album_item' THEN 'albums'
    ELSE 'other' END`;
  return selectOwnMediaFiles(database, userId)
    .leftJoin("memories", "memories.id", "media_files.owner_id")
    .leftJoin("album_items", "album_items.id", "media_files.owner_id")
    .leftJoin("albums", "albums.id", "album_items.album_id")
    .select(({ fn }) => [category.as("category"), fn.sum<number>("size_bytes").as("sizeBytes")])
    .groupBy("category")
    .execute();
}

/** Where `userId` can open the current `media_files` row. Null when no screen shows it to them. */
export function buildLocationExpression(
  database: Database,
  userId: string,
  now: Date,
): RawBuilder<FileLocation | null> {
  const ownerId = sql.ref<string>("media_files.owner_id");
  const inChat = selectVisibleMessages(database, userId, now)
    .innerJoin("chats", "chats.id", "messages.chat_id")
    .where("messages.id", "=", ownerId)
    .select(
      sql`CASE WHEN chats.closed_at IS NULL THEN json_build_object('type', 'chat', 'messageId', messages.id)
        ELSE json_build_object('type', 'closedChat', 'chatId', chats.id) END`.as("location"),
    );
  const inMemory = selectOwnMemories(database, userId)
    .where("memories.id", "=", ownerId)
    .select(
      sql`CASE WHEN memories.deleted_at IS NULL THEN json_build_object('type', 'memory', 'memoryId', memories.id)
        ELSE json_build_object('type', 'deletedMemories') END`.as("location"),
    );
  const inAlbum = selectVisibleAlbumItems(database, userId)
    .innerJoin("albums as album", "album.id", "album_items.album_id")
    .where("album_items.id", "=", ownerId)
    .select(({ ref }) =>
      jsonBuildObject({
        type: sql`CASE WHEN album_items.deleted_at IS NULL THEN 'album' ELSE 'albumBin' END`,
        albumId: ref("album.id"),
        albumName: ref("album.name"),
        itemId: ref("album_items.id"),
      }).as("location"),
    );
  const inDeletedAlbum = database
    .selectFrom("album_items")
    .innerJoin("albums", "albums.id", "album_items.album_id")
    .where("album_items.id", "=", ownerId)
    .where("albums.owner_id", "=", userId)
    .where("albums.deleted_at", "is not", null)
    .select(sql`json_build_object('type', 'deletedAlbums')`.as("location"));
  return sql`CASE media_files.owner_type
    WHEN 'message' THEN ${inChat}
    WHEN 'memory' THEN ${inMemory}
    WHEN 'album_item' THEN coalesce(${inAlbum}, ${inDeletedAlbum}) END`;
}
