import type { Database } from "../database/schema";
import { generateInviteCode } from "./inviteCodes";

interface Registration {
  /** A verified, normalized address. Null always creates a new user. */
  email: string | null;
  timeZone?: string;
}

/** Returns the id of the user with `email`, creating one if there is none. */
export async function findOrCreateUser(
  database: Database,
  { email, timeZone }: Registration,
  now: Date,
): Promise<string> {
  const { id } = await database
    .insertInto("users")
    .values({ email, time_zone: timeZone, invite_code: await generateInviteCode(database), created_at: now })
    // The no-op update makes RETURNING yield the existing row.
    .onConflict((conflict) => conflict.column("email").doUpdateSet({ email }))
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}
