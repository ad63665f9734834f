import type { Instant } from "@moonthread/core/base";
import { useSyncExternalStore } from "react";

import { subscribeToClock } from "@/utils/clock";
import { formatTimeAgo } from "@/utils/format";

/** The age of `instant`, such as "5 min ago", updated each minute. It must be inside a text component. */
export function TimeAgo({ instant }: { instant: Instant }): string {
  return useSyncExternalStore(subscribeToClock, () => formatTimeAgo(instant));
}
