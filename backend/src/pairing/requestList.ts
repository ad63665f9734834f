import { PAGE_SIZE } from "@moonthread/core";
import type { CalendarDate, Page, PairRequest } from "@moonthread/core";
import { sql } from "kysely";

import { selectVisibleUsers } from "../access/users";
import type { Session } from "../auth/Session";
import { getRetentionCutoff } from "../clock";
import type { ServerContext } from "../context";
import { presentUserSummary } from "../users/summaries";

export async function listPairRequests(context: ServerContext, session: Session): Promise<Page<PairRequest>> {
  const { userId } = session;
  const retentionCutoff = getRetentionCutoff(context.clock.now());
  const otherUserId = sql<string>`CASE WHEN sender_id = ${userId} THEN recipient_id ELSE sender_id END`;
  const previousStartDate = sql<CalendarDate | null>`(
    SELECT couples.start_date FROM couples
    WHERE (user_a_id, user_b_id) IN ((sender_id, recipient_id), (recipient_id, sender_id))
      AND ended_at > ${retentionCutoff}
    ORDER BY ended_at DESC LIMIT 1)`;
  // The LIMIT makes this a lookup for each request. As a plain join, the planner scans every user.
  const otherUser = selectVisibleUsers(context.database, userId)
    .selectAll()
    .where("users.id", "=", otherUserId)
    .limit(1);
  const rows = await context.database
    .selectFrom("pair_requests")
    .crossJoinLateral(otherUser.as("users"))
    .select(["users.id", "users.nickname", "users.avatar_key", previousStartDate.as("previous_start_date")])
    .select(["pair_requests.id as request_id", "sender_id", "pair_requests.start_date", "pair_requests.created_at"])
    .where((builder) => builder("sender_id", "=", userId).or("recipient_id", "=", userId))
    .orderBy("pair_requests.created_at", "desc")
    .limit(PAGE_SIZE)
    .execute();
  const items = rows.map<PairRequest>((row) => ({
    id: row.request_id,
    direction: row.sender_id === userId ? "outgoing" : "incoming",
    otherUser: presentUserSummary(context, session, row),
    startDate: row.start_date,
    previousStartDate: row.previous_start_date,
    createdAt: row.created_at.toISOString(),
  }));
  return { items, nextCursor: null };
}
