import { isNarrowerVisibility, type Visibility } from "@moonthread/core";

interface VersionedState {
  version: number;
  visibility: Visibility;
}

export interface EditPlan {
  writes: "nothing" | "visibility" | "everything";
  /** Answer `stale_version` after the commit: throwing inside the transaction would roll back a narrowing. */
  isStale: boolean;
}

/** A repeat succeeds, a stale edit is refused, and a narrowing applies even as part of a stale edit. */
export function planEdit(current: VersionedState, edit: VersionedState & { changesContent: boolean }): EditPlan {
  if (!edit.changesContent && edit.visibility === current.visibility) return { writes: "nothing", isStale: false };
  if (edit.version === current.version) return { writes: "everything", isStale: false };
  if (!isNarrowerVisibility(edit.visibility, current.visibility)) return { writes: "nothing", isStale: true };
  return { writes: "visibility", isStale: edit.changesContent };
}
