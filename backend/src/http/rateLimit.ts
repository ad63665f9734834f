import { ApiError, MINUTE_MS } from "@moonthread/core";
import { sql } from "kysely";

import { addMilliseconds } from "../clock";
import type { ServerContext } from "../context";
import { computeKeyedHash } from "../keyedHash";

export interface RateLimit {
  /** A plural noun phrase for the refusal, such as "sign-in codes". It also identifies the counter. */
  name: string;
  maxCount: number;
  windowMs: number;
}

function describeRefusal(limitText: string, remainingCount: number, waitMs: number): string {
  if (remainingCount > 0) return `That's over the limit of ${limitText}. You have ${remainingCount} left for now.`;
  const waitMinutes = Math.ceil(waitMs / MINUTE_MS);
  const waitText = waitMinutes === 1 ? "a minute" : `${waitMinutes} minutes`;
  return `You've reached the limit of ${limitText}. Try again in ${waitText}.`;
}

/**
 * Counts `useCount` uses by `subject` (a user id, e-mail address or IP address) in a fixed window that all processes
 * share, or throws `rate_limited`. Call it outside any transaction, so that a request that fails later still counts.
 */
export async function enforceRateLimit(
  { database, clock, settings }: ServerContext,
  limit: RateLimit,
  subject: string,
  useCount = 1,
): Promise<void> {
  const now = clock.now();
  const keyHash = computeKeyedHash(settings.masterKey, `rate limit: ${limit.name}`, subject);
  const isExpired = sql`rate_limit_windows.expires_at <= ${now}`;
  const window = await database
    .insertInto("rate_limit_windows")
    .values({ key_hash: keyHash, hit_count: useCount, expires_at: addMilliseconds(now, limit.windowMs) })
    .onConflict((conflict) =>
      conflict.column("key_hash").doUpdateSet({
        hit_count: sql`excluded.hit_count + CASE WHEN ${isExpired} THEN 0 ELSE rate_limit_windows.hit_count END`,
        expires_at: sql`CASE WHEN ${isExpired} THEN excluded.expires_at ELSE rate_limit_windows.expires_at END`,
      }),
    )
    .returning(["hit_count", "expires_at"])
    .executeTakeFirstOrThrow();

  const maxCount = Math.ceil(limit.maxCount * settings.rateLimitScale);
  if (window.hit_count <= maxCount) return;
  const remainingCount = maxCount - (window.hit_count - useCount);
  if (remainingCount > 0) {
    // A refused batch must not use up what a smaller one may still have.
    await database
      .updateTable("rate_limit_windows")
      .set({ hit_count: sql`hit_count - ${useCount}` })
      .where("key_hash", "=", keyHash)
      .where("expires_at", "=", window.expires_at)
      .execute();
  }
  const waitMs = window.expires_at.getTime() - now.getTime();
  throw new ApiError("rate_limited", describeRefusal(`${maxCount} ${limit.name}`, remainingCount, waitMs));
}

export async function purgeExpiredRateLimits({ database, clock }: ServerContext): Promise<void> {
  await database.deleteFrom("rate_limit_windows").where("expires_at", "<=", clock.now()).execute();
}
