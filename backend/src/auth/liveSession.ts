import { createNotFoundError } from "@moonthread/core";
import type { SelectQueryBuilder } from "kysely";

import type { ServerContext } from "../context";
import type { Database, Tables } from "../database/schema";
import type { Session } from "./Session";
import { getSessionExpiryCutoff } from "./sessions";

/** Selects no row once the session of a signed URL is revoked or expired. */
export function selectLiveSession(
  database: Database,
  sessionId: string,
  now: Date,
): SelectQueryBuilder<Tables, "sessions", { id: string }> {
  return database
    .selectFrom("sessions")
    .select("sessions.id")
    .where("sessions.id", "=", sessionId)
    .where("sessions.last_used_at", ">", getSessionExpiryCutoff(now));
}

/** Throws `not_found` once the session is revoked. */
export async function checkSessionIsLive({ database, clock }: ServerContext, session: Session): Promise<void> {
  await selectLiveSession(database, session.id, clock.now()).executeTakeFirstOrThrow(createNotFoundError);
}
