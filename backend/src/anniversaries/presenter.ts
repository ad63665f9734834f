import {
  countDaysBetween,
  createNotFoundError,
  getDateInZone,
  getEarliestDateWorldwide,
  pickNextOccurrence,
} from "@moonthread/core";
import type { Anniversary, CalendarDate, ReminderLeadDays } from "@moonthread/core";

import { selectVisibleAnniversaries, type AnniversaryQuery } from "../access/anniversaries";
import type { ServerContext } from "../context";
import type { Row } from "../database/schema";
import { getUserTimeZone } from "../users/timeZone";
import { listRowOccurrences, readDateRule } from "./dateRule";

/** An anniversary with the viewer's reminder settings. */
type ViewerRow = Row<"anniversaries"> & { is_enabled: boolean | null; days_before: ReminderLeadDays | null };

export function loadViewerRows(query: AnniversaryQuery, viewerId: string): Promise<ViewerRow[]> {
  return query
    .leftJoin("reminders", (join) =>
      join.onRef("reminders.anniversary_id", "=", "anniversaries.id").on("reminders.user_id", "=", viewerId),
    )
    .selectAll("anniversaries")
    .select(["reminders.is_enabled", "reminders.days_before"])
    .execute();
}

export async function getUserToday({ database, clock }: ServerContext, userId: string): Promise<CalendarDate> {
  return getDateInZone(clock.now(), await getUserTimeZone(database, userId));
}

export function presentAnniversary(row: ViewerRow, viewerId: string, today: CalendarDate): Anniversary {
  const isOwner = row.owner_id === viewerId;
  // The viewer's other device may be in a zone where it is still an earlier day.
  const occurrences = listRowOccurrences(row, getEarliestDateWorldwide(today));
  const nextOccurrence = pickNextOccurrence(occurrences, today);
  return {
    id: row.id,
    clientId: isOwner ? row.client_id : null,
    ownerId: row.owner_id,
    coupleId: row.couple_id,
    title: row.title,
    ...readDateRule(row),
    visibility: row.visibility,
    remind: row.is_enabled ?? false,
    remindDaysBefore: row.days_before,
    nextOccurrence,
    daysLeft: countDaysBetween(today, nextOccurrence),
    occurrences,
    version: row.version,
    canEdit: isOwner,
    createdAt: row.created_at.toISOString(),
  };
}

export async function getAnniversary(
  context: ServerContext,
  viewerId: string,
  anniversaryId: string,
  query: AnniversaryQuery = selectVisibleAnniversaries(context.database, viewerId),
): Promise<Anniversary> {
  const [row] = await loadViewerRows(query.where("anniversaries.id", "=", anniversaryId), viewerId);
  if (!row) throw createNotFoundError();
  return presentAnniversary(row, viewerId, await getUserToday(context, viewerId));
}
