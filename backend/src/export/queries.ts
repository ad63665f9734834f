// What an export holds. Each query narrows an access query, so it can only hold less than its owner sees in the app.
import { buildRoleExpression, selectVisibleAlbumItems, selectVisibleAlbums } from "../access/albums";
import { selectVisibleMemories } from "../access/memories";
import { selectVisibleChats, selectVisibleMessages, type ChatQuery } from "../access/messages";
import type { TableQuery } from "../database/schema";
import type { ExportScope } from "./ExportScope";

/** The memories on Home: the user's own, and the partner's from this couple. */
export function selectExportedMemories({ context, session, startedAt }: ExportScope): TableQuery<"memories"> {
  const coupleId = context.database
    .selectFrom("couple_members")
    .select("couple_id")
    .where("user_id", "=", session.userId);
  return selectVisibleMemories(context.database, session.userId)
    .where((builder) => builder("memories.author_id", "=", session.userId).or("memories.couple_id", "=", coupleId))
    .where("memories.created_at", "<=", startedAt);
}

export function selectExportedChats({ context, session, chatId }: ExportScope): ChatQuery {
  const query = selectVisibleChats(context.database, session.userId, context.clock.now());
  return chatId ? query.where("chats.id", "=", chatId) : query;
}

export function selectExportedMessages({ context, session, chatId, startedAt }: ExportScope): TableQuery<"messages"> {
  const query = selectVisibleMessages(context.database, session.userId, context.clock.now());
  return (chatId ? query.where("messages.chat_id", "=", chatId) : query).where("messages.created_at", "<=", startedAt);
}

/** The albums that the user owns or is a member of. */
export function selectExportedAlbums({ context, session }: ExportScope): TableQuery<"albums"> {
  return selectVisibleAlbums(context.database, session.userId).where(
    buildRoleExpression(session.userId),
    "is not",
    null,
  );
}

export function selectExportedAlbumItems(scope: ExportScope): TableQuery<"album_items"> {
  return selectVisibleAlbumItems(scope.context.database, scope.session.userId)
    .where("album_items.album_id", "in", selectExportedAlbums(scope).select("albums.id"))
    .where("album_items.deleted_at", "is", null)
    .where("album_items.created_at", "<=", scope.startedAt);
}
