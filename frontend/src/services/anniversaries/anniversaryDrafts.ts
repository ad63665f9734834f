import type { AnniversaryValues } from "./AnniversaryWrite";

export interface AnniversaryDraft {
  changes: Partial<AnniversaryValues>;
  /** The version that the edit started from. A refused edit has none: it is reviewed against the current one. */
  version?: number;
  /** Why the server refused this edit. */
  refusalMessage?: string;
}

/** Without `anniversaryId`, the key of a new anniversary's draft. */
export function getDraftKey(anniversaryId = "new"): string {
  return `anniversary:${anniversaryId}`;
}
