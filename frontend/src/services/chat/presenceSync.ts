import { focusManager } from "@tanstack/react-query";

import { refreshQueries } from "@/api/refreshQueries";
import type { Account } from "@/services/account/Account";
import { combineCleanups, type Cleanup } from "@/utils/cleanup";

import { chatQueryKeys } from "./chatQueryKeys";

/** Reports whether this app is in the foreground, and keeps the partner's presence current. */
export function startPresenceSync({ socket, queryClient }: Account): Cleanup {
  const reportActivity = (): void =>
    void socket.sendFrame({ type: "presence.set", isActive: focusManager.isFocused() });
  const refreshPresence = (): void => refreshQueries(queryClient, chatQueryKeys.presence);
  return combineCleanups(
    focusManager.subscribe(reportActivity),
    socket.onFrame("ready", reportActivity),
    socket.onFrame("presence.changed", refreshPresence),
    socket.onFrame("couple.changed", refreshPresence),
  );
}
