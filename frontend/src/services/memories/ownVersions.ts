import type { Account } from "@/services/account/Account";

import type { MemoryVersion } from "./MemoryDraft";

/** For each account, the versions that a write from this device replaced, as `id:version`. */
const replacedVersions = new WeakMap<Account, Set<string>>();

export function recordOwnWrite(account: Account, sent: MemoryVersion, result: MemoryVersion): void {
  if (result.version !== sent.version + 1) return;
  const versions = replacedVersions.get(account) ?? new Set();
  replacedVersions.set(account, versions.add(`${sent.id}:${sent.version}`));
}

/** Advances `base` past this device's own writes, so that two writes queued in a row do not make each other stale. */
export function skipOwnWrites(account: Account, base: MemoryVersion): MemoryVersion {
  let { version } = base;
  while (replacedVersions.get(account)?.has(`${base.id}:${version}`)) version++;
  return { id: base.id, version };
}
