import type { SelectQueryBuilder } from "kysely";

import type { Session } from "../auth/Session";
import { getSessionExpiryCutoff } from "../auth/sessions";
import type { ServerContext } from "../context";
import type { Tables } from "../database/schema";

/** Selects no row once the session of a signed URL is revoked or expired. */
export function selectLiveSession(
  { database, clock }: ServerContext,
  session: Session,
): SelectQueryBuilder<Tables, "sessions", { id: string }> {
  return database
    .selectFrom("sessions")
    .select("sessions.id")
    .where("sessions.id", "=", session.id)
    .where("sessions.last_used_at", ">", getSessionExpiryCutoff(clock.now()));
}
