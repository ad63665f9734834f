import type { Row } from "../database/schema";

/** Leaves out `view_ranges`, which is large for a long video and which only downloads need. */
export const MEDIA_FILE_COLUMNS = [
  "id",
  "uploader_id",
  "status",
  "kind",
  "size_bytes",
  "original_content_type",
  "view_content_type",
  "width",
  "height",
  "duration_sec",
  "thumbhash",
  "waveform",
  "taken_at",
  "content_hash",
  "owner_type",
  "owner_id",
] as const;

export type MediaFile = Pick<Row<"media_files">, (typeof MEDIA_FILE_COLUMNS)[number]>;
