import { sql } from "kysely";

import type { ServerContext } from "../context";
import type { Transaction } from "./schema";
import type { PurgedRecordType } from "./tables/purgedRecords";

/** Identifies a create request and its retries. */
interface IdempotencyKey {
  userId: string;
  clientId: string;
}

/** Call it in the transaction that deletes the records, so that a retry finds either the record or its key. */
export async function markAsPurged(
  transaction: Transaction,
  recordType: PurgedRecordType,
  keys: IdempotencyKey[],
): Promise<void> {
  const userIds = keys.map((key) => key.userId);
  const clientIds = keys.map((key) => key.clientId);
  // Unlike a VALUES list, arrays may be empty and cannot exceed the limit on a statement's parameters.
  await sql`
    INSERT INTO purged_records (record_type, user_id, client_id)
    SELECT ${recordType}, * FROM unnest(${userIds}::uuid[], ${clientIds}::text[])
    ON CONFLICT DO NOTHING`.execute(transaction);
}

/**
 * Call it after the create's insert, or after its `clientId` lookup under `lockUsers`. An earlier call misses a record
 * that a concurrent retry creates and that is purged before the insert.
 */
export async function isRecordPurged(
  transaction: Transaction,
  recordType: PurgedRecordType,
  { userId, clientId }: IdempotencyKey,
): Promise<boolean> {
  const row = await transaction
    .selectFrom("purged_records")
    .select("client_id")
    .where("user_id", "=", userId)
    .where("record_type", "=", recordType)
    .where("client_id", "=", clientId)
    .executeTakeFirst();
  return row !== undefined;
}

export async function deleteUserData(_context: ServerContext, transaction: Transaction, userId: string): Promise<void> {
  await transaction.deleteFrom("purged_records").where("user_id", "=", userId).execute();
}
