import { PAGE_SIZE, type api, type Page, type Person, type RouteQuery } from "@moonthread/core";
import { sql, type RawBuilder, type SqlBool } from "kysely";

import { selectVisibleUsers } from "../access/users";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import { buildPage, decodeCursor } from "../database/pagination";
import { presentPersonPage } from "./people";

/** Of the nicknames that contain the search text, the shortest is the closest match. */
const NAME_LENGTH = sql<number>`length(users.search_name)`;

/** The n-gram condition is redundant; it lets the planner use the GIN index. */
function matchesNickname(searchText: string): RawBuilder<SqlBool> {
  const normalizedText = sql`normalize_nickname(${searchText})`;
  return sql`users.search_ngrams @> list_ngrams(${normalizedText}) AND strpos(users.search_name, ${normalizedText}) > 0`;
}

/** Disjoint groups in result order: the partner, followed users and, when searching, everyone else. */
function listGroupConditions(viewerId: string, searchText: string): RawBuilder<SqlBool>[] {
  const isPartner = sql<SqlBool>`users.id IN (SELECT partner_id FROM couple_members WHERE user_id = ${viewerId})`;
  const isFollowed = sql<SqlBool>`users.id IN (SELECT followee_id FROM follows WHERE follower_id = ${viewerId})`;
  const knownGroups = [isPartner, sql<SqlBool>`NOT ${isPartner} AND ${isFollowed}`];
  return searchText === "" ? knownGroups : [...knownGroups, sql`NOT ${isPartner} AND NOT ${isFollowed}`];
}

export async function searchUsers(
  context: ServerContext,
  session: Session,
  { query: searchText = "", cursor }: RouteQuery<typeof api.searchUsers>,
): Promise<Page<Person>> {
  const [cursorGroup = -1, cursorLength, cursorId] = cursor ? decodeCursor(cursor, ["integer", "integer", "uuid"]) : [];
  const isAfterCursor = sql<SqlBool>`(${NAME_LENGTH}, users.id) > (${cursorLength}::bigint, ${cursorId})`;

  // One query per group: a single ordering over all matches could not stop after one page.
  const groupQueries = listGroupConditions(session.userId, searchText).map((isInGroup, groupIndex) =>
    selectVisibleUsers(context.database, session.userId)
      .select(["users.id", NAME_LENGTH.as("name_length"), sql.lit(groupIndex).as("group_index")])
      .where("users.id", "<>", session.userId)
      .where("users.nickname", "<>", "")
      .where(isInGroup)
      .where(matchesNickname(searchText))
      .$if(groupIndex === Number(cursorGroup), (query) => query.where(isAfterCursor))
      .orderBy(NAME_LENGTH)
      .orderBy("users.id")
      .limit(PAGE_SIZE + 1),
  );
  const remainingQueries = groupQueries.filter((_query, groupIndex) => groupIndex >= Number(cursorGroup));
  const rows = (await Promise.all(remainingQueries.map((query) => query.execute()))).flat();
  const page = buildPage(rows, (row) => [row.group_index, row.name_length, row.id]);
  return presentPersonPage(context, session, page);
}
