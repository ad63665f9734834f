import { HOUR_MS } from "@moonthread/core/base";
import { focusManager } from "@tanstack/react-query";

import { refreshQueries } from "@/api/refreshQueries";
import { subscribeToClock } from "@/utils/clock";
import type { Cleanup } from "@/utils/cleanup";

import type { Account } from "./Account";

/** The server computes `daysLeft` for bins and closed chats, and sends no frame when it changes or runs out. */
export function startHourlyRefresh({ queryClient }: Account): Cleanup {
  let refreshedAt = Date.now();
  return subscribeToClock(() => {
    if (!focusManager.isFocused() || Date.now() - refreshedAt < HOUR_MS) return;
    refreshedAt = Date.now();
    refreshQueries(queryClient);
  });
}
