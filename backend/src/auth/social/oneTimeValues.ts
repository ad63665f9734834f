import { MINUTE_MS } from "@moonthread/core";

import { addMilliseconds } from "../../clock";
import type { ServerContext } from "../../context";
import { computeKeyedHash } from "../../keyedHash";

const LIFETIME_MS = 10 * MINUTE_MS;

function hashKey(context: ServerContext, key: string): Buffer {
  return computeKeyedHash(context.settings.masterKey, "one-time value", key);
}

/** Returns false when `key` is already stored. */
export async function storeOneTimeValue(context: ServerContext, key: string, value: unknown): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await context.database
    .insertInto("one_time_values")
    .values({
      key_hash: hashKey(context, key),
      value: JSON.stringify(value),
      expires_at: addMilliseconds(context.clock.now(), LIFETIME_MS),
    })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows === 1n;
}

/** Deletes and returns the value, unless it has expired. */
export async function takeOneTimeValue<Value>(context: ServerContext, key: string): Promise<Value | undefined> {
  const row = await context.database
    .deleteFrom("one_time_values")
    .where("key_hash", "=", hashKey(context, key))
    .where("expires_at", ">", context.clock.now())
    .returning("value")
    .executeTakeFirst();
  return row?.value as Value | undefined;
}

export async function purgeExpiredOneTimeValues({ database, clock }: ServerContext): Promise<void> {
  await database.deleteFrom("one_time_values").where("expires_at", "<=", clock.now()).execute();
}
