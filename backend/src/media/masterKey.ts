import { sql } from "kysely";

import type { Database } from "../database/schema";
import { StartupError } from "../settings/StartupError";
import type { Keyring } from "./storage/Keyring";

const REWRAP_BATCH_SIZE = 1000;

/** Throws a `StartupError` when stored files need a master key that `keyring` lacks. */
export async function checkMasterKey(database: Database, keyring: Keyring): Promise<void> {
  // This check admits two keys at most, so the two ends of the index cover every key in use.
  const keyIds = await database
    .selectFrom("media_blobs")
    .select(({ fn }) => [fn.min<string | null>("key_id").as("first"), fn.max<string | null>("key_id").as("last")])
    .executeTakeFirstOrThrow();
  if (Object.values(keyIds).every((keyId) => keyId === null || keyring.hasKey(keyId))) return;
  throw new StartupError(
    "MASTER_KEY is not the key that encrypted the stored files: set it to that key, or set PREVIOUS_MASTER_KEY to that key during a rotation.",
  );
}

/** Wraps every blob key under the current master key and returns how many changed. An interrupted run can be repeated. */
export async function rewrapBlobKeys(database: Database, keyring: Keyring): Promise<number> {
  let rewrappedCount = 0;
  for (;;) {
    const blobs = await database
      .selectFrom("media_blobs")
      .select(["id", "key_id", "wrapped_key"])
      // Unlike `<>`, two inequalities can use the index.
      .where((builder) => builder("key_id", "<", keyring.currentKeyId).or("key_id", ">", keyring.currentKeyId))
      .limit(REWRAP_BATCH_SIZE)
      .execute();
    if (blobs.length === 0) return rewrappedCount;
    const rows = blobs.map((blob) => ({ id: blob.id, ...keyring.wrapKey(keyring.unwrapKey(blob)) }));
    await sql`
      UPDATE media_blobs SET key_id = rewrapped.key_id, wrapped_key = rewrapped.wrapped_key
      FROM json_to_recordset(${JSON.stringify(rows)}) AS rewrapped (id uuid, key_id text, wrapped_key text)
      WHERE media_blobs.id = rewrapped.id`.execute(database);
    rewrappedCount += rows.length;
  }
}
