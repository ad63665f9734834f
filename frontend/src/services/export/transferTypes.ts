import type { ExportLink } from "@moonthread/core/base";

import type { Account } from "@/services/account/Account";

export interface ExportDownload {
  link: ExportLink;
  estimatedBytes: number;
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

/** How the platform receives an export. */
export interface ExportTransfer {
  /** True when the download goes on without the app, which can then only stop showing it. */
  isManagedByBrowser: boolean;
  /** Resolves when the whole archive has arrived. */
  downloadArchive(account: Account, download: ExportDownload): Promise<void>;
  /** Offers the downloaded archive to other apps, where the user cannot reach it otherwise. */
  shareArchive?(fileName: string): Promise<void>;
  /** Deletes the app's own copy. */
  deleteArchive?(): void;
}
