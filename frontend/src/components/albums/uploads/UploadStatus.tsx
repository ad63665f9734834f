import type { ReactNode } from "react";

import { useAlbumUploads } from "@/hooks/albums/useAlbumUploads";

import { DuplicatesCard } from "./DuplicatesCard";
import { FailedUploadsCard } from "./FailedUploadsCard";
import { UploadProgressCard } from "./UploadProgressCard";

/** The state of the uploads to one album or, without `albumId`, to all of them. */
export function UploadStatus({ albumId }: { albumId?: string }): ReactNode {
  const { sending, failed, finished } = useAlbumUploads(albumId);
  const duplicates = finished.filter((item) => item.isDuplicate);
  return (
    <>
      {sending.length > 0 && <UploadProgressCard sending={sending} finished={finished} />}
      {failed.length > 0 && <FailedUploadsCard uploads={failed} />}
      {duplicates.length > 0 && <DuplicatesCard items={duplicates} />}
    </>
  );
}
