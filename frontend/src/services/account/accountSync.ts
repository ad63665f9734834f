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

  // A proxy can block the socket and still pass requests.
  let previousStatus = socket.status.getValue();
  function refetchAfterFailedConnection(): void {
    const status = socket.status.getValue();
    if (previousStatus === "connecting" && status === "offline") {
      void queryClient.refetchQueries({ type: "active", stale: true }, { cancelRefetch: false });
    }
    previousStatus = status;
  }

  return combineCleanups(
    socket.status.subscribe(refetchAfterFailedConnection),
    // Frames sent while the socket was closed are lost, so everything may be stale.
    socket.onFrame("ready", () => refreshQueries(queryClient)),
    socket.onFrame("me.changed", () => refreshQueries(queryClient, queryKeys.me)),
    socket.onFrame("pairRequests.changed", () => refreshQueries(queryClient, queryKeys.pairRequests)),
    socket.onFrame("couple.changed", () => refreshQueries(queryClient, queryKeys.couple)),
    socket.onFrame("couple.started", ({ coupleId }) => handleCoupleChange(coupleId)),
    socket.onFrame("couple.ended", () => handleCoupleChange(null)),
  );
}
