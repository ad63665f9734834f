import { ApiError, HOUR_MS } from "@moonthread/core";

import type { ServerContext } from "../context";
import type { Database } from "../database/schema";
import { enforceRateLimit, type RateLimit } from "../http/rateLimit";

const PUBLIC_POSTS_PER_USER: RateLimit = { name: "public posts an hour", maxCount: 60, windowMs: HOUR_MS };

export async function isBarred(database: Database, userId: string): Promise<boolean> {
  const bar = await database
    .selectFrom("posting_bars")
    .select("user_id")
    .where("user_id", "=", userId)
    .executeTakeFirst();
  return bar !== undefined;
}

export async function checkIsNotBarred(database: Database, userId: string): Promise<void> {
  if (await isBarred(database, userId)) {
    throw new ApiError(
      "forbidden",
      "A moderator has paused your public posting. You can still share with your partner.",
    );
  }
}

/** Call it outside any transaction, before making `postCount` memories or albums public. */
export async function checkCanPostPublicly(context: ServerContext, userId: string, postCount = 1): Promise<void> {
  await checkIsNotBarred(context.database, userId);
  await enforceRateLimit(context, PUBLIC_POSTS_PER_USER, userId, postCount);
}
