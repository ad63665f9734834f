import type { NotificationType } from "@moonthread/core";
import { sql, type Expression, type SelectQueryBuilder } from "kysely";

import type { Database, Tables } from "../database/schema";
import { selectVisibleAlbums } from "./albums";
import { selectVisibleAnniversaries } from "./anniversaries";
import { selectVisibleComments } from "./comments";
import { selectVisibleLikes } from "./likes";
import { selectVisibleMemories } from "./memories";
import { isNotBlocked } from "./users";

type TablesWithTarget = Tables & { target: { text: string } };
export type NotificationQuery = SelectQueryBuilder<TablesWithTarget, "notifications" | "target", object>;

/** For each group of types, a subquery that yields the target's text, or no row when the viewer may not see it. */
function listTargetQueries(database: Database, viewerId: string): [NotificationType[], Expression<unknown>][] {
  const targetId = sql.ref<string>("notifications.target_id");
  const memory = selectVisibleMemories(database, viewerId).select("memories.text").where("memories.id", "=", targetId);
  const like = selectVisibleLikes(database, viewerId)
    .select("memories.text")
    .where("memories.id", "=", targetId)
    .where("likes.user_id", "=", sql.ref<string>("notifications.actor_id"));
  const comment = selectVisibleComments(database, viewerId)
    .select("comments.text")
    .where("comments.id", "=", sql.ref<string>("notifications.comment_id"));
  const anniversary = selectVisibleAnniversaries(database, viewerId)
    .select("anniversaries.title")
    .where("anniversaries.id", "=", targetId);
  const album = selectVisibleAlbums(database, viewerId).select("albums.name").where("albums.id", "=", targetId);
  return [
    [["sharedMemory"], memory],
    [["newPost"], memory.where("memories.visibility", "=", "public")],
    [["like"], like],
    [["comment", "reply"], comment],
    [["anniversary", "sharedAnniversary"], anniversary],
    [["albumInvite", "albumItemBinned"], album],
    [["albumPublished"], album.where("albums.visibility", "=", "public")],
    [["pairRequest"], sql`(SELECT '' FROM pair_requests WHERE pair_requests.id = ${targetId})`],
    // A chat that reopened and closed again has a new retention period, to which an earlier warning does not apply.
    [
      ["chatExpiring"],
      sql`(SELECT '' FROM chats WHERE chats.id = ${targetId} AND chats.closed_at < notifications.created_at)`,
    ],
    [["follow", "unpaired", "moderation"], sql`''`],
  ];
}

/**
 * The viewer's notifications whose actor is not blocked and whose target they may still see, joined to `target.text`.
 * A type that `listTargetQueries` does not list is hidden.
 */
export function selectVisibleNotifications(database: Database, viewerId: string): NotificationQuery {
  const branches = listTargetQueries(database, viewerId).map(
    ([types, query]) => sql`WHEN notifications.type IN (${sql.join(types)}) THEN ${query}`,
  );
  // OFFSET 0 keeps the planner from inlining the CASE, which would run it once to filter and again to select.
  const target = sql<{ text: string }>`(SELECT CASE ${sql.join(branches, sql` `)} END AS text OFFSET 0)`;
  return database
    .selectFrom("notifications")
    .innerJoinLateral(target.as("target"), (join) => join.on("target.text", "is not", null))
    .where("notifications.user_id", "=", viewerId)
    .where((builder) =>
      builder("notifications.actor_id", "is", null).or(isNotBlocked(viewerId, "notifications.actor_id")),
    );
}
