import { inferContentType } from "../localFileNames";
import { findDateTaken } from "./exifDates";
import type { PickedAsset } from "./PickedAsset";

/** A JPEG's EXIF segment is at most 64 KiB, and comes first. */
const EXIF_SEARCH_BYTES = 64 * 1024;

export async function convertBrowserFile(file: File): Promise<PickedAsset> {
  // A dropped directory cannot be read; the import refuses it by its type.
  const header = await file
    .slice(0, EXIF_SEARCH_BYTES)
    .text()
    .catch(() => "");
  return {
    uri: URL.createObjectURL(file),
    fileName: file.name,
    // Some systems report no type for HEIC.
    contentType: file.type || inferContentType(file.name),
    sizeBytes: file.size,
    takenAt: findDateTaken(header),
  };
}
