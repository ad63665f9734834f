import type { UserSummary } from "@moonthread/core/base";

import { useOutboxEntries } from "@/hooks/useOutboxEntries";
import { blockOperation } from "@/services/square/operations";

/** The latest unsent block or unblock of each user, by user id. */
export function useQueuedBlocks(): Map<string, { user: UserSummary; isBlocked: boolean }> {
  return new Map(useOutboxEntries(blockOperation).map(({ payload }) => [payload.user.id, payload]));
}
