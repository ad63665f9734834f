import { PAGE_SIZE } from "@moonthread/core";
import type { api, Feed, FeedUpdates, Memory, Page, RouteQuery } from "@moonthread/core";
import { sql, type RawBuilder } from "kysely";

import { selectUnfilteredMemories, selectVisibleMemories, type MemoryQuery } from "../access/memories";
import { checkUserIsVisible } from "../access/users";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import { buildPage, selectPage } from "../database/pagination";
import type { Database } from "../database/schema";
import { presentMemories } from "../memories/presenter";
import { presentUserSummary } from "../users/summaries";

const MAX_UPDATE_AUTHORS = 3;
const RECENT_SCAN_SIZE = 250;

function limitToPublicPage(memories: MemoryQuery, cursor?: string): MemoryQuery {
  const publicMemories = memories.where("memories.visibility", "=", "public").where("memories.deleted_at", "is", null);
  return selectPage(publicMemories, ["memories.published_at", "memories.id"], cursor);
}

function selectPublicPage(database: Database, viewerId: string, cursor?: string): MemoryQuery {
  return limitToPublicPage(selectVisibleMemories(database, viewerId), cursor);
}

/** The page's ids if the newest public memories fill it, as they do for someone who follows many people; else NULL. */
function selectPageIdsByTime(database: Database, viewerId: string, cursor?: string): RawBuilder<string[] | null> {
  const recentMemories = limitToPublicPage(selectUnfilteredMemories(database), cursor)
    .select(["memories.id", "memories.author_id", "memories.published_at"])
    .limit(RECENT_SCAN_SIZE);
  return sql`(
    SELECT array_agg(id)
    FROM (
      SELECT recent.id FROM ${recentMemories} AS recent
      WHERE (SELECT true FROM follows WHERE follower_id = ${viewerId} AND followee_id = recent.author_id)
      ORDER BY recent.published_at DESC, recent.id DESC LIMIT ${PAGE_SIZE + 1}
    ) AS page
    HAVING count(*) > ${PAGE_SIZE})`;
}

/**
 * A page of N memories can only come from the N followees who posted most recently. Finding those costs one index
 * lookup per followee, so the query's cost does not depend on how many memories are stored.
 */
function selectPageIdsByFollowee(database: Database, viewerId: string, cursor?: string): RawBuilder<string[]> {
  const selectAuthorPage = (authorIdColumn: string): MemoryQuery =>
    limitToPublicPage(selectUnfilteredMemories(database), cursor).where(
      "memories.author_id",
      "=",
      sql.ref<string>(authorIdColumn),
    );
  const latestMemory = selectAuthorPage("follows.followee_id")
    .select(["memories.id", "memories.published_at"])
    .limit(1);
  const authorPage = selectAuthorPage("recent_authors.followee_id").select(["memories.id", "memories.published_at"]);
  return sql`ARRAY(
    SELECT candidate.id
    FROM (
      SELECT followee_id FROM follows, LATERAL ${latestMemory} AS latest
      WHERE follower_id = ${viewerId}
      ORDER BY latest.published_at DESC, latest.id DESC LIMIT ${PAGE_SIZE + 1}
    ) AS recent_authors, LATERAL ${authorPage} AS candidate
    ORDER BY candidate.published_at DESC, candidate.id DESC LIMIT ${PAGE_SIZE + 1})`;
}

/** The candidates are unfiltered; the final query applies the access rule. */
function selectFollowingPage(database: Database, viewerId: string, cursor?: string): MemoryQuery {
  // COALESCE evaluates its second argument only when the first is NULL.
  const pageIds = sql<string>`ANY(COALESCE(
    ${selectPageIdsByTime(database, viewerId, cursor)}, ${selectPageIdsByFollowee(database, viewerId, cursor)}))`;
  return selectPublicPage(database, viewerId).where("memories.id", "=", pageIds);
}

const FEED_QUERIES: Record<Feed, typeof selectPublicPage> = { all: selectPublicPage, following: selectFollowingPage };

async function loadMemoryPage(context: ServerContext, session: Session, query: MemoryQuery): Promise<Page<Memory>> {
  const rows = await query.selectAll("memories").$narrowType<{ published_at: Date }>().execute();
  const { items, nextCursor } = buildPage(rows, (row) => [row.published_at, row.id]);
  return { items: await presentMemories(context, session, items), nextCursor };
}

export function listSquare(
  context: ServerContext,
  session: Session,
  { feed = "all", cursor }: RouteQuery<typeof api.listSquare>,
): Promise<Page<Memory>> {
  return loadMemoryPage(context, session, FEED_QUERIES[feed](context.database, session.userId, cursor));
}

export async function getFeedUpdates(
  context: ServerContext,
  session: Session,
  { feed = "all", since }: RouteQuery<typeof api.getFeedUpdates>,
): Promise<FeedUpdates> {
  const rows = await FEED_QUERIES[feed](context.database, session.userId)
    .innerJoin("users", "users.id", "memories.author_id")
    .select(["users.id", "users.nickname", "users.avatar_key"])
    .where("memories.published_at", ">", new Date(since ?? 0))
    .limit(PAGE_SIZE)
    .execute();
  const authors = [...new Map(rows.map((row) => [row.id, row])).values()].slice(0, MAX_UPDATE_AUTHORS);
  return { memoryCount: rows.length, authors: authors.map((row) => presentUserSummary(context, session, row)) };
}

export async function listUserMemories(
  context: ServerContext,
  session: Session,
  authorId: string,
  cursor?: string,
): Promise<Page<Memory>> {
  await checkUserIsVisible(context.database, session.userId, authorId);
  const query = selectPublicPage(context.database, session.userId, cursor).where("memories.author_id", "=", authorId);
  return loadMemoryPage(context, session, query);
}
