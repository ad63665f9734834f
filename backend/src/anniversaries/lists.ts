import { countDaysBetween, getCountdownRank, nextOccurrence } from "@moonthread/core";
import type { Anniversary, api, DeletedAnniversary, Page, RouteQuery } from "@moonthread/core";

import { selectOwnAnniversaries, selectVisibleAnniversaries } from "../access/anniversaries";
import { countRetentionDaysLeft, getRetentionCutoff } from "../clock";
import type { ServerContext } from "../context";
import { matchAny } from "../database/arrays";
import { buildPage, decodeCursor, selectPage } from "../database/pagination";
import { DATE_RULE_COLUMNS, readDateRule } from "./dateRule";
import { getUserToday, loadViewerRows, presentAnniversary } from "./presenter";

/** The order depends on the viewer's date, so it is computed here. `MAX_ANNIVERSARIES_PER_USER` bounds the work. */
export async function listAnniversaries(
  context: ServerContext,
  viewerId: string,
  { cursor, limit }: RouteQuery<typeof api.listAnniversaries>,
): Promise<Page<Anniversary>> {
  const [afterRank, afterId] = cursor ? decodeCursor(cursor, ["integer", "uuid"]) : ["0", ""];
  const anniversaries = selectVisibleAnniversaries(context.database, viewerId);
  const [rules, today] = await Promise.all([
    anniversaries
      .select(["id", ...DATE_RULE_COLUMNS])
      .orderBy("id")
      .execute(),
    getUserToday(context, viewerId),
  ]);
  const ranking = rules
    .map((rule) => {
      const daysLeft = countDaysBetween(today, nextOccurrence(readDateRule(rule), today));
      return { id: rule.id, rank: getCountdownRank(daysLeft) };
    })
    .filter(({ id, rank }) => rank > Number(afterRank) || (rank === Number(afterRank) && id > afterId))
    // The sort is stable, so equal ranks stay in id order.
    .sort((left, right) => left.rank - right.rank);
  const page = buildPage(ranking, ({ id, rank }) => [rank, id], limit);

  const pageIds = page.items.map(({ id }) => id);
  const rows = await loadViewerRows(anniversaries.where("anniversaries.id", "=", matchAny(pageIds)), viewerId);
  const itemsById = new Map(rows.map((row) => [row.id, presentAnniversary(row, viewerId, today)]));
  // An anniversary that was deleted or made private between the two queries has no row.
  return { ...page, items: pageIds.flatMap((id) => itemsById.get(id) ?? []) };
}

export async function listDeletedAnniversaries(
  context: ServerContext,
  ownerId: string,
  cursor: string | undefined,
): Promise<Page<DeletedAnniversary>> {
  const now = context.clock.now();
  const deletedAnniversaries = selectOwnAnniversaries(context.database, ownerId).where(
    "anniversaries.deleted_at",
    ">",
    getRetentionCutoff(now),
  );
  const query = selectPage(deletedAnniversaries, ["anniversaries.deleted_at", "anniversaries.id"], cursor);
  const [rows, today] = await Promise.all([loadViewerRows(query, ownerId), getUserToday(context, ownerId)]);
  const page = buildPage(rows, (row) => [row.deleted_at ?? now, row.id]);
  const items = page.items.map((row) => ({
    ...presentAnniversary(row, ownerId, today),
    retentionDaysLeft: countRetentionDaysLeft(row.deleted_at ?? now, now),
  }));
  return { ...page, items };
}
