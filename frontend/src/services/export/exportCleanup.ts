import type { Cleanup } from "@/utils/cleanup";

import { exportTransfer } from "./exportTransfer";

/** The archive stays until the session ends, because an app that it was shared with may read it much later. */
export function startExportCleanup(): Cleanup {
  return () => exportTransfer.deleteArchive?.();
}
