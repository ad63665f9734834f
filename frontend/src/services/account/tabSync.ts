import type { Cleanup } from "@/utils/cleanup";

import type { Account } from "./Account";

/** Keeps the outboxes of a browser's tabs consistent. A phone runs one instance of the app. */
export function startTabSync(_account: Account): Cleanup {
  return () => undefined;
}
