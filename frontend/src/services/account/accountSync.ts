import type { User } from "@moonthread/core/base";

import { queryKeys } from "@/api/queryKeys";
import { refreshQueries } from "@/api/refreshQueries";
import { combineCleanups, type Cleanup } from "@/utils/cleanup";

import type { Account } from "./Account";

/** Keeps the user, the couple and pair requests current. */
export function startAccountSync({ socket, queryClient }: Account): Cleanup {
  function handleCoupleChange(coupleId: string | null): void {
    queryClient.setQueryData<User>(queryKeys.me, (user) => user && { ...user, coupleId });
    if (coupleId === null) queryClient.setQueryData(queryKeys.couple, null);
    // Nearly every list depends on the couple.
    refreshQueries(queryClient);
  }

  return combineCleanups(
    // Frames sent while the socket was closed are lost, so everything may be stale.
    socket.onFrame("ready", () => refreshQueries(queryClient)),
    socket.onFrame("me.changed", () => refreshQueries(queryClient, queryKeys.me)),
    socket.onFrame("pairRequests.changed", () => refreshQueries(queryClient, queryKeys.pairRequests)),
    socket.onFrame("couple.changed", () => refreshQueries(queryClient, queryKeys.couple)),
    socket.onFrame("couple.started", ({ coupleId }) => handleCoupleChange(coupleId)),
    socket.onFrame("couple.ended", () => handleCoupleChange(null)),
  );
}
