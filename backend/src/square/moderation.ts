import { createNotFoundError } from "@moonthread/core";
import type { api, BarredUser, Page, ReportTargetType, RouteBody } from "@moonthread/core";

import { selectVisibleReports } from "../access/reports";
import { isModeratorEmail, isNotBlocked, lockUsers } from "../access/users";
import { takeDownAlbum } from "../albums/moderation";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import { buildPage, selectPage } from "../database/pagination";
import type { Transaction } from "../database/schema";
import { runAfterCommit, runTransaction } from "../database/transaction";
import { releaseMedia } from "../media/attachments";
import { takeDownMemory } from "../memories/moderation";
import { createNotifications } from "../notifications/create";
import { presentUserSummary } from "../users/summaries";
import { eraseComment } from "./comments";

const REPLACEMENT_NICKNAME = "Moonthread member";

/** To everyone else, the moderation routes do not exist. */
export async function checkIsModerator({ database, settings }: ServerContext, userId: string): Promise<void> {
  const { email } = await database
    .selectFrom("users")
    .select("email")
    .where("id", "=", userId)
    .executeTakeFirstOrThrow();
  if (!isModeratorEmail(settings, email)) throw createNotFoundError();
}

async function resetProfile(context: ServerContext, transaction: Transaction, userId: string): Promise<void> {
  await transaction
    .updateTable("users")
    .set({ nickname: REPLACEMENT_NICKNAME, avatar_key: null })
    .where("id", "=", userId)
    .execute();
  await releaseMedia(transaction, "avatar", [userId]);
  runAfterCommit(transaction, () => context.sockets.sendToUsers([userId], { type: "me.changed" }));
}

const TAKEDOWNS: Record<ReportTargetType, typeof resetProfile> = {
  memory: takeDownMemory,
  comment: eraseComment,
  album: takeDownAlbum,
  profile: resetProfile,
};

export async function resolveReport(
  context: ServerContext,
  moderatorId: string,
  reportId: string,
  { takeDown, barAuthor }: RouteBody<typeof api.resolveReport>,
): Promise<void> {
  await checkIsModerator(context, moderatorId);
  const now = context.clock.now();
  await runTransaction(context.database, async (transaction) => {
    const report = await selectVisibleReports(transaction, moderatorId)
      .select(["reports.target_type", "reports.target_id", "target.author_id"])
      .where("reports.id", "=", reportId)
      .executeTakeFirstOrThrow(createNotFoundError);
    await lockUsers(transaction, [report.author_id]);
    // No row is left when another moderator resolved the report first.
    await transaction
      .updateTable("reports")
      .set({ resolved_at: now })
      .where("target_type", "=", report.target_type)
      .where("target_id", "=", report.target_id)
      .where("resolved_at", "is", null)
      .returning("id")
      .executeTakeFirstOrThrow(createNotFoundError);
    if (!takeDown && !barAuthor) return;

    if (takeDown) await TAKEDOWNS[report.target_type](context, transaction, report.target_id);
    if (barAuthor) {
      await transaction
        .insertInto("posting_bars")
        .values({ user_id: report.author_id, created_at: now })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    await createNotifications(context, transaction, {
      userIds: [report.author_id],
      type: "moderation",
      // Moderators stay anonymous.
      actorId: null,
      targetId: report.target_id,
      dedupeKey: `moderation:${reportId}`,
    });
  });
}

export async function listBarredUsers(
  context: ServerContext,
  session: Session,
  cursor?: string,
): Promise<Page<BarredUser>> {
  await checkIsModerator(context, session.userId);
  // The rule of `selectVisibleUsers`. With the block condition on `users.id`, the planner scans that whole table.
  const query = context.database
    .selectFrom("posting_bars")
    .innerJoin("users", "users.id", "posting_bars.user_id")
    .select(["users.id", "users.nickname", "users.avatar_key", "posting_bars.created_at"])
    .where("users.deleted_at", "is", null)
    .where(isNotBlocked(session.userId, "posting_bars.user_id"));
  const rows = await selectPage(query, ["posting_bars.created_at", "users.id"], cursor).execute();
  const page = buildPage(rows, (row) => [row.created_at, row.id]);
  const items = page.items.map((row) => ({
    ...presentUserSummary(context, session, row),
    barredAt: row.created_at.toISOString(),
  }));
  return { ...page, items };
}

export async function liftPostingBar(context: ServerContext, moderatorId: string, userId: string): Promise<void> {
  await checkIsModerator(context, moderatorId);
  await context.database.deleteFrom("posting_bars").where("user_id", "=", userId).execute();
}
