import { queryKeys } from "@/api/queryKeys";
import { refreshQueries } from "@/api/refreshQueries";
import type { Account } from "@/services/account/Account";
import { combineCleanups, type Cleanup } from "@/utils/cleanup";

import { removeCachedAnniversaries } from "./anniversaryCache";

export function startAnniversarySync(account: Account): Cleanup {
  const { socket, queryClient } = account;
  return combineCleanups(
    socket.onFrame("anniversaries.changed", () => refreshQueries(queryClient, queryKeys.anniversaries)),
    socket.onFrame("anniversary.removed", ({ anniversaryId }) => {
      removeCachedAnniversaries(account, ({ id }) => id === anniversaryId);
      // A response that is in flight may still hold it.
      refreshQueries(queryClient, queryKeys.anniversaries);
    }),
    socket.onFrame("couple.ended", () =>
      removeCachedAnniversaries(account, ({ ownerId }) => ownerId !== account.userId),
    ),
  );
}
