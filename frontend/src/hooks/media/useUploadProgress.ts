import { useSyncExternalStore } from "react";

import type { LocalFile } from "@/services/media/LocalFile";
import { getUploadProgress, sentBytesByName } from "@/services/media/upload/uploadProgress";

/** The uploaded fraction of `files`, from 0 to 1. */
export function useUploadProgress(files: readonly LocalFile[]): number {
  return useSyncExternalStore(sentBytesByName.subscribe, () => getUploadProgress(files));
}
