import type { SelectQueryBuilder } from "kysely";

import { getSessionExpiryCutoff } from "../auth/sessions";
import type { Database, Tables } from "../database/schema";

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
