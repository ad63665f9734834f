import { ApiError } from "@moonthread/core";

import type { ServerContext } from "../context";
import type { Transaction } from "../database/schema";

/** The condition and the increment are one statement, so racing uploads cannot exceed the quota together. */
export async function reserveStorage(
  context: ServerContext,
  transaction: Transaction,
  userId: string,
  sizeBytes: number,
): Promise<void> {
  const { numUpdatedRows } = await transaction
    .updateTable("users")
    .set((builder) => ({ storage_used_bytes: builder("storage_used_bytes", "+", sizeBytes) }))
    .where("id", "=", userId)
    .where("storage_used_bytes", "<=", Math.floor(context.settings.storageQuotaBytes) - sizeBytes)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw new ApiError("storage_full", "Storage full");
}

export async function releaseStorage(transaction: Transaction, userId: string, sizeBytes: number): Promise<void> {
  await transaction
    .updateTable("users")
    .set((builder) => ({ storage_used_bytes: builder("storage_used_bytes", "-", sizeBytes) }))
    .where("id", "=", userId)
    .execute();
}
