import type { Page, SignedInDevice } from "@moonthread/core";

import type { ServerContext } from "../context";
import { buildPage, selectPage } from "../database/pagination";
import type { Session } from "./Session";
import { getSessionExpiryCutoff, revokeSessions } from "./sessions";

export async function listDevices(
  context: ServerContext,
  session: Session,
  cursor?: string,
): Promise<Page<SignedInDevice>> {
  const query = context.database
    .selectFrom("sessions")
    .select(["id", "device_name", "created_at", "last_used_at"])
    .where("user_id", "=", session.userId)
    .where("last_used_at", ">", getSessionExpiryCutoff(context.clock.now()));
  const rows = await selectPage(query, ["created_at", "id"], cursor).execute();
  const devices = rows.map<SignedInDevice>((row) => ({
    id: row.id,
    name: row.device_name,
    isCurrent: row.id === session.id,
    createdAt: row.created_at.toISOString(),
    lastUsedAt: row.last_used_at.toISOString(),
  }));
  return buildPage(devices, (device) => [device.createdAt, device.id]);
}

export async function revokeOtherDevices(context: ServerContext, session: Session): Promise<void> {
  const rows = await context.database
    .selectFrom("sessions")
    .select("id")
    .where("user_id", "=", session.userId)
    .where("id", "!=", session.id)
    .execute();
  await revokeSessions(
    context,
    session.userId,
    rows.map((row) => row.id),
  );
}
