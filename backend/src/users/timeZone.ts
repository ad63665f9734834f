import type { Database } from "../database/schema";

export async function getUserTimeZone(database: Database, userId: string): Promise<string> {
  const row = await database.selectFrom("users").select("time_zone").where("id", "=", userId).executeTakeFirstOrThrow();
  return row.time_zone;
}
