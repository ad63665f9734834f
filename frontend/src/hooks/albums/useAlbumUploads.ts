import type { AddedAlbumItem } from "@moonthread/core/base";
import { useMemo, useSyncExternalStore } from "react";

import { useAccount } from "@/hooks/useAccount";
import { useOutboxEntries } from "@/hooks/useOutboxEntries";
import { uploadOperation, type AlbumUpload } from "@/services/albums/operations";
import { getUploadResults } from "@/services/albums/uploadResults";

export interface AlbumUploads {
  sending: AlbumUpload[];
  failed: AlbumUpload[];
  finished: AddedAlbumItem[];
}

/** The uploads to one album or, without `albumId`, to all of them. */
export function useAlbumUploads(albumId?: string): AlbumUploads {
  const entries = useOutboxEntries(uploadOperation);
  const { subscribe, getValue } = getUploadResults(useAccount());
  const results = useSyncExternalStore(subscribe, getValue);
  return useMemo(() => {
    const isIncluded = (record: { albumId: string }): boolean => albumId === undefined || record.albumId === albumId;
    const uploads = entries.filter((entry) => isIncluded(entry.payload));
    return {
      sending: uploads.filter((upload) => upload.status === "sending"),
      failed: uploads.filter((upload) => upload.status === "failed"),
      finished: results.filter(isIncluded),
    };
  }, [albumId, entries, results]);
}
