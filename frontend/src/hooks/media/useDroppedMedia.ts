import type { LocalFile } from "@/services/media/LocalFile";
import type { ImportRequest } from "@/services/media/picking/PickedAsset";

/**
 * Imports files that are pasted or dropped on the focused screen, and returns true while one is dragged over it.
 * Only browsers have those events.
 */
export function useDroppedMedia(
  _request: ImportRequest & { enabled?: boolean },
  _onFiles: (files: LocalFile[]) => void,
): boolean {
  return false;
}
