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

/**
 * Counts one use by `subject` (a user id, e-mail address or IP address) in a fixed window that all processes share,
 * and throws `rate_limited` above the limit. Call it outside any transaction, so that a refused request still counts.
 */
export async function enforceRateLimit(context: ServerContext, limit: RateLimit, subject: string): Promise<void> {
  const now = context.clock.now();
  const isExpired = sql`rate_limit_windows.expires_at <= ${now}`;
  const window = await context.database
    .insertInto("rate_limit_windows")
    .values({
      key_hash: computeKeyedHash(context.settings.masterKey, `rate limit: ${limit.name}`, subject),
      hit_count: 1,
      expires_at: addMilliseconds(now, limit.windowMs),
    })
    .onConflict((conflict) =>
      conflict.column("key_hash").doUpdateSet({
        hit_count: sql`CASE WHEN ${isExpired} THEN 1 ELSE rate_limit_windows.hit_count + 1 END`,
        expires_at: sql`CASE WHEN ${isExpired} THEN excluded.expires_at ELSE rate_limit_windows.expires_at END`,
      }),
    )
    .returning(["hit_count", "expires_at"])
    .executeTakeFirstOrThrow();

  const maxCount = Math.ceil(limit.maxCount * context.settings.rateLimitScale);
  if (window.hit_count <= maxCount) return;
  const waitMinutes = Math.ceil((window.expires_at.getTime() - now.getTime()) / MINUTE_MS);
  const waitText = waitMinutes === 1 ? "a minute" : `${waitMinutes} minutes`;
  throw new ApiError(
    "rate_limited",
    `You've reached the limit of ${maxCount} ${limit.name}. Try again in ${waitText}.`,
  );
}

export async function purgeExpiredRateLimits({ database, clock }: ServerContext): Promise<void> {
  await database.deleteFrom("rate_limit_windows").where("expires_at", "<=", clock.now()).execute();
}
