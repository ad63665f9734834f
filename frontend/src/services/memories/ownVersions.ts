import type { Account } from "@/services/account/Account";
import { scopeToAccount } from "@/services/account/accountScope";

import type { MemoryVersion } from "./MemoryDraft";

/** The versions that a write from this device replaced, as `id:version`. */
const getReplacedVersions = scopeToAccount(() => new Set<string>());

export function recordOwnWrite(account: Account, sent: MemoryVersion, result: MemoryVersion): void {
  if (result.version !== sent.version + 1) return;
  getReplacedVersions(account).add(`${sent.id}:${sent.version}`);
}

/** Advances `base` past this device's own writes, so that two writes queued in a row do not make each other stale. */
export function skipOwnWrites(account: Account, base: MemoryVersion): MemoryVersion {
  let { version } = base;
  while (getReplacedVersions(account).has(`${base.id}:${version}`)) version++;
  return { id: base.id, version };
}
