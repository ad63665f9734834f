import { sql } from "kysely";

import type { Database } from "../database/schema";

/** Call it after restoring a backup: devices may hold revisions that the database lost, and must load afresh. */
export async function resetChatEpochs(database: Database): Promise<void> {
  await database
    .updateTable("chats")
    .set({ epoch: sql`gen_random_uuid()` })
    .execute();
}
