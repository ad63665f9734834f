import { PAGE_SIZE, type api, type Page, type Person, type RouteQuery } from "@moonthread/core";
import { sql, type Expression, type RawBuilder, type SqlBool } from "kysely";

import { selectVisibleUsers } from "../access/users";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import { buildPage, decodeCursor } from "../database/pagination";
import { presentPersonPage } from "./people";

/** As in the SQL function `list_ngrams`. */
const MAX_NGRAM_LENGTH = 3;

/** SQL for the `user_id` and `name_length` of some users whose nickname contains the search text. */
type MatchQuery = RawBuilder<{ user_id: string; name_length: number }>;

/** Disjoint groups in result order: the partner, followed users and, when searching, everyone else. */
function listMatchGroups(viewerId: string, searchText: string): MatchQuery[] {
  const normalizedText = sql`normalize_nickname(${searchText})`;
  // The n-gram condition is redundant; it lets the planner use the GIN index.
  const matches = sql`
    SELECT id AS user_id, length(search_name) AS name_length FROM users
    WHERE search_ngrams @> list_ngrams(${normalizedText}) AND strpos(search_name, ${normalizedText}) > 0`;
  // A short text can match most users, so its matches come from a table that already has them in order.
  const orderedMatches = sql`SELECT user_id, name_length FROM nickname_ngrams WHERE ngram = ${normalizedText}`;
  const isShort = Array.from(searchText.normalize("NFKC")).length <= MAX_NGRAM_LENGTH;

  const isPartner = sql`user_id IN (SELECT partner_id FROM couple_members WHERE user_id = ${viewerId})`;
  const isFollowed = sql`user_id IN (SELECT followee_id FROM follows WHERE follower_id = ${viewerId})`;
  const selectGroup = (source: Expression<unknown>, condition: Expression<unknown>): MatchQuery =>
    sql`(SELECT * FROM (${source}) AS source WHERE ${condition})`;
  const knownGroups = [selectGroup(matches, isPartner), selectGroup(matches, sql`NOT ${isPartner} AND ${isFollowed}`)];
  if (searchText === "") return knownGroups;
  return [...knownGroups, selectGroup(isShort ? orderedMatches : matches, sql`NOT ${isPartner} AND NOT ${isFollowed}`)];
}

export async function searchUsers(
  context: ServerContext,
  session: Session,
  { query: searchText = "", cursor }: RouteQuery<typeof api.searchUsers>,
): Promise<Page<Person>> {
  const [cursorGroup = -1, cursorLength, cursorId] = cursor ? decodeCursor(cursor, ["integer", "integer", "uuid"]) : [];
  const isAfterCursor = sql<SqlBool>`(name_length, matches.user_id) > (${cursorLength}::bigint, ${cursorId})`;

  // One query per group: a single ordering over all matches could not stop after one page.
  const groupQueries = listMatchGroups(session.userId, searchText).map((matches, groupIndex) =>
    selectVisibleUsers(context.database, session.userId)
      .innerJoin(matches.as("matches"), "matches.user_id", "users.id")
      .select(["users.id", "name_length", sql.lit(groupIndex).as("group_index")])
      .where("users.id", "<>", session.userId)
      .where("users.nickname", "<>", "")
      .$if(groupIndex === Number(cursorGroup), (query) => query.where(isAfterCursor))
      // Of the nicknames that contain the search text, the shortest is the closest match.
      .orderBy("name_length")
      .orderBy("matches.user_id")
      .limit(PAGE_SIZE + 1),
  );
  const remainingQueries = groupQueries.filter((_query, groupIndex) => groupIndex >= Number(cursorGroup));
  const rows = (await Promise.all(remainingQueries.map((query) => query.execute()))).flat();
  const page = buildPage(rows, (row) => [row.group_index, row.name_length, row.id]);
  return presentPersonPage(context, session, page);
}
