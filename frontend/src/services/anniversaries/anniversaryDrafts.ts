import type { AnniversaryValues } from "./AnniversaryWrite";

export interface AnniversaryDraft {
  changes: Partial<AnniversaryValues>;
  /** The version that the edit started from. A stale edit has none: it is reviewed against the current one. */
  version?: number;
  /** True when the server refused this edit because the anniversary had changed elsewhere. */
  isStale?: boolean;
}

/** Keyed by `clientId`, which unlike the id stays the same when a create is sent. A new anniversary has none. */
export function getDraftKey(clientId: string | null | undefined): string {
  return `anniversary:${clientId ?? "new"}`;
}
