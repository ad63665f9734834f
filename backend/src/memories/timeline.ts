import { ApiError, getDateInZone, isCalendarDate, PAGE_SIZE, splitDate } from "@moonthread/core";
import type { api, CalendarDate, Memory, Page, RouteQuery } from "@moonthread/core";
import type { SelectQueryBuilder } from "kysely";

import { findActiveCouple, type ActiveCouple } from "../access/couples";
import { selectHomeMemories, selectVisibleMemoriesByAuthor, STRANGER_ID, type MemoryQuery } from "../access/memories";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import { buildPage, decodeCursor } from "../database/pagination";
import { assumeUnselective } from "../database/planner";
import type { Database, Row, Tables } from "../database/schema";
import { containsText } from "../database/textSearch";
import { getUserTimeZone } from "../users/timeZone";
import { presentMemories } from "./presenter";

const EARLIEST_YEAR = 1901;

function selectPageRows(
  query: MemoryQuery,
  cursor: string | undefined,
): SelectQueryBuilder<Tables, "memories", Row<"memories">> {
  const orderedQuery = query
    .selectAll("memories")
    .orderBy("memories.date", "desc")
    .orderBy("memories.created_at", "desc")
    .orderBy("memories.id", "desc")
    .limit(PAGE_SIZE + 1);
  if (!cursor) return orderedQuery;
  const [date, createdAt, id] = decodeCursor(cursor, ["date", "instant", "uuid"]);
  return orderedQuery.where(({ eb, refTuple, tuple }) =>
    eb(refTuple("memories.date", "memories.created_at", "memories.id"), "<", tuple(date, new Date(createdAt), id)),
  );
}

/** Each query covers one author and reads at most one page of their index, so the cost is independent of table size. */
async function loadTimelinePage(
  context: ServerContext,
  session: Session,
  authorQueries: MemoryQuery[],
  cursor: string | undefined,
): Promise<Page<Memory>> {
  const candidates = authorQueries
    .map((query) => context.database.selectFrom(selectPageRows(query, cursor).as("author_page")).selectAll())
    .reduce((union, query) => union.unionAll(query));
  const rows = await candidates
    .orderBy("date", "desc")
    .orderBy("created_at", "desc")
    .orderBy("id", "desc")
    .limit(PAGE_SIZE + 1)
    .execute();
  const page = buildPage(rows, (row) => [row.date, row.created_at, row.id]);
  return { ...page, items: await presentMemories(context, session, page.items) };
}

function listHomeQueries(database: Database, userId: string, couple: ActiveCouple | undefined): MemoryQuery[] {
  const authorIds = couple ? [userId, couple.partnerId] : [userId];
  return authorIds.map((authorId) => selectHomeMemories(database, userId, authorId));
}

export async function listHomeMemories(
  context: ServerContext,
  session: Session,
  { cursor, query: searchText, visibility }: RouteQuery<typeof api.listMemories>,
): Promise<Page<Memory>> {
  const couple = await findActiveCouple(context.database, session.userId);
  let queries = listHomeQueries(context.database, session.userId, couple);
  if (visibility) queries = queries.map((query) => query.where("memories.visibility", "=", visibility));
  if (searchText)
    queries = queries.map((query) => query.where(assumeUnselective(containsText("memories.text", searchText))));
  return loadTimelinePage(context, session, queries, cursor);
}

/** The dates in earlier years that recur on `today`. In a common year, 28 February also stands for the 29th. */
function listEarlierOccurrences(today: CalendarDate): CalendarDate[] {
  const { year } = splitDate(today);
  const monthAndDay = today.slice(5);
  const earlierYears = Array.from({ length: year - EARLIEST_YEAR }, (_, index) => EARLIEST_YEAR + index);
  const dates = earlierYears.map((earlierYear) => `${earlierYear}-${monthAndDay}`);
  if (monthAndDay !== "02-28" || isCalendarDate(`${year}-02-29`)) return dates;
  return dates.concat(earlierYears.map((earlierYear) => `${earlierYear}-02-29`).filter(isCalendarDate));
}

export async function listOnThisDay(
  context: ServerContext,
  session: Session,
  cursor: string | undefined,
): Promise<Page<Memory>> {
  const [couple, timeZone] = await Promise.all([
    findActiveCouple(context.database, session.userId),
    getUserTimeZone(context.database, session.userId),
  ]);
  const dates = listEarlierOccurrences(getDateInZone(context.clock.now(), timeZone));
  const queries = listHomeQueries(context.database, session.userId, couple).map((query) =>
    query
      .where("memories.date", "in", dates)
      .where((builder) => builder("memories.couple_id", "is", null).or("memories.couple_id", "=", couple?.id ?? null)),
  );
  return loadTimelinePage(context, session, queries, cursor);
}

/** Runs the other viewer's own access query, restricted to the memories that the session's user wrote. */
export async function previewMemories(
  context: ServerContext,
  session: Session,
  { viewer, cursor }: RouteQuery<typeof api.previewMemories>,
): Promise<Page<Memory>> {
  const viewerId =
    viewer === "partner" ? (await findActiveCouple(context.database, session.userId))?.partnerId : STRANGER_ID;
  if (!viewerId) throw new ApiError("not_paired", "Pair with your partner to see what they would see.");
  const query = selectVisibleMemoriesByAuthor(context.database, viewerId, session.userId);
  return loadTimelinePage(context, session, [query], cursor);
}
