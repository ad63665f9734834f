import { ApiError, createNotFoundError, HOUR_MS } from "@moonthread/core";
import type { api, Page, Report, RouteBody } from "@moonthread/core";

import { REPORT_SUMMARY, selectPublicTarget, selectVisibleReports } from "../access/reports";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import { buildPage, selectPage } from "../database/pagination";
import { enforceRateLimit, type RateLimit } from "../http/rateLimit";
import { presentUserSummary } from "../users/summaries";
import { checkIsModerator } from "./moderation";

const REPORTS_PER_USER: RateLimit = { name: "reports an hour", maxCount: 60, windowMs: HOUR_MS };

export async function createReport(
  context: ServerContext,
  reporterId: string,
  { targetType, targetId, reason }: RouteBody<typeof api.createReport>,
): Promise<void> {
  const { database, clock } = context;
  await enforceRateLimit(context, REPORTS_PER_USER, reporterId);
  const target = await database
    .selectFrom(selectPublicTarget(database, reporterId, targetType, targetId))
    .select("author_id")
    .executeTakeFirstOrThrow(createNotFoundError);
  if (target.author_id === reporterId) throw new ApiError("invalid_input", "You can't report something of your own.");
  await database
    .insertInto("reports")
    .values({
      reporter_id: reporterId,
      target_type: targetType,
      target_id: targetId,
      target_author_id: target.author_id,
      reason,
      created_at: clock.now(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function listReports(context: ServerContext, session: Session, cursor?: string): Promise<Page<Report>> {
  await checkIsModerator(context, session.userId);
  const query = selectVisibleReports(context.database, session.userId)
    .crossJoinLateral(REPORT_SUMMARY)
    .innerJoin("users", "users.id", "target.author_id")
    .selectAll(["target", "summary"])
    .select(["reports.id", "reports.target_type", "reports.target_id", "reports.created_at"])
    .select(["users.nickname", "users.avatar_key"])
    .whereRef("reports.id", "=", "summary.first_report_id");
  const rows = await selectPage(query, ["reports.created_at", "reports.id"], cursor, { direction: "asc" }).execute();
  const page = buildPage(rows, (row) => [row.created_at, row.id]);
  const items = page.items.map<Report>((row) => ({
    id: row.id,
    targetType: row.target_type,
    targetId: row.target_id,
    author: presentUserSummary(context, session, { ...row, id: row.author_id }),
    text: row.text,
    memoryId: row.memory_id,
    reasons: row.reasons,
    reportCount: row.report_count,
    createdAt: row.created_at.toISOString(),
  }));
  return { ...page, items };
}
