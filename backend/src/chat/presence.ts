import { createNotFoundError, type PartnerPresence } from "@moonthread/core";
import { sql } from "kysely";

import type { ServerContext } from "../context";
import { matchAny } from "../database/arrays";
import { isProcessRunning } from "../realtime/processLock";

const RUNNING_PROCESS_IDS = sql<string[]>`ARRAY(
  SELECT process_id FROM unnest(process_ids) AS process_id WHERE ${isProcessRunning("process_id")})`;

export async function getPartnerPresence({ database }: ServerContext, viewerId: string): Promise<PartnerPresence> {
  const partner = await database
    .selectFrom("couple_members")
    .innerJoin("users", "users.id", "couple_members.partner_id")
    .leftJoin("user_presence", "user_presence.user_id", "users.id")
    .select(["shares_presence", "time_zone", "last_seen_at", RUNNING_PROCESS_IDS.as("process_ids")])
    .where("couple_members.user_id", "=", viewerId)
    .executeTakeFirst();
  if (!partner) throw createNotFoundError();
  if (!partner.shares_presence) return { isOnline: false, lastSeenAt: null, timeZone: null };
  return {
    isOnline: partner.process_ids.length > 0,
    lastSeenAt: partner.last_seen_at?.toISOString() ?? null,
    timeZone: partner.time_zone,
  };
}

/** A user who hides their presence causes no frame: its timing alone would reveal them. */
async function notifyPartners({ database, sockets }: ServerContext, userIds: string[]): Promise<void> {
  const rows = await database
    .selectFrom("couple_members")
    .innerJoin("users", "users.id", "couple_members.user_id")
    .select("partner_id")
    .where("user_id", "=", matchAny(userIds))
    .where("shares_presence", "=", true)
    .execute();
  const partnerIds = rows.map((row) => row.partner_id);
  sockets.sendToUsers(partnerIds, { type: "presence.changed" });
}

/** Records that, of `userIds`, exactly `activeUserIds` have an active socket on this process. */
export async function savePresence(context: ServerContext, userIds: string[], activeUserIds: string[]): Promise<void> {
  const processId = sql`${context.bus.processId}::uuid`;
  await sql`
    INSERT INTO user_presence (user_id, process_ids, last_seen_at)
    SELECT id, CASE WHEN id = ANY(${activeUserIds}) THEN ARRAY[${processId}] ELSE '{}' END, ${context.clock.now()}
    FROM users WHERE id = ANY(${userIds}) AND deleted_at IS NULL ORDER BY id
    ON CONFLICT (user_id) DO UPDATE SET
      process_ids = array_remove(user_presence.process_ids, ${processId}) || excluded.process_ids,
      last_seen_at = excluded.last_seen_at`.execute(context.database);
  await notifyPartners(context, userIds);
}

/** Tells the partners of users whose process was killed before it could record them as offline. */
export async function purgeStalePresence(context: ServerContext): Promise<void> {
  const rows = await context.database
    .updateTable("user_presence")
    .set({ process_ids: RUNNING_PROCESS_IDS, last_seen_at: context.clock.now() })
    .where("process_ids", "!=", RUNNING_PROCESS_IDS)
    .returning("user_id")
    .execute();
  const userIds = rows.map((row) => row.user_id);
  await notifyPartners(context, userIds);
}
