import { ApiError, countDaysTogether, createNotFoundError, getDateInZone } from "@moonthread/core";
import type { api, CalendarDate, Couple, RouteBody } from "@moonthread/core";

import { lockActiveCouple } from "../access/couples";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import { runTransaction } from "../database/transaction";
import { presentUserSummary } from "../users/summaries";

export function checkStartDate(context: ServerContext, startDate: CalendarDate, timeZone: string): void {
  if (startDate > getDateInZone(context.clock.now(), timeZone)) {
    throw new ApiError("invalid_input", "Your start date can't be in the future.");
  }
}

export async function getCouple(context: ServerContext, session: Session): Promise<Couple> {
  const row = await context.database
    .selectFrom("couple_members")
    .innerJoin("couples", "couples.id", "couple_members.couple_id")
    .innerJoin("users", "users.id", "couple_members.partner_id")
    .selectAll("couples")
    .select(["couple_members.partner_id", "users.nickname", "users.avatar_key"])
    .where("couple_members.user_id", "=", session.userId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return {
    id: row.id,
    userAId: row.user_a_id,
    userBId: row.user_b_id,
    startDate: row.start_date,
    timeZone: row.time_zone,
    daysTogether: countDaysTogether(row.start_date, getDateInZone(context.clock.now(), row.time_zone)),
    partner: presentUserSummary(context, session, { ...row, id: row.partner_id }),
    createdAt: row.created_at.toISOString(),
  };
}

export async function updateCouple(
  context: ServerContext,
  session: Session,
  { coupleId, startDate, timeZone }: RouteBody<typeof api.updateCouple>,
): Promise<Couple> {
  if (startDate === undefined && timeZone === undefined) return getCouple(context, session);
  const { partnerId } = await runTransaction(context.database, async (transaction) => {
    const couple = await lockActiveCouple(transaction, session.userId, coupleId);
    if (!couple) throw createNotFoundError();
    const row = await transaction
      .updateTable("couples")
      .set({ start_date: startDate, time_zone: timeZone })
      .where("id", "=", couple.id)
      .returning("time_zone")
      .executeTakeFirstOrThrow();
    if (startDate) checkStartDate(context, startDate, row.time_zone);
    return couple;
  });
  context.sockets.sendToUsers([session.userId, partnerId], { type: "couple.changed" });
  return getCouple(context, session);
}
