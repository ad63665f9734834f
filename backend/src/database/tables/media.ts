import type { MediaKind, MediaVariant } from "@moonthread/core";
import type { ColumnType, Generated } from "kysely";

export type MediaOwnerType = "message" | "memory" | "album_item" | "avatar";

export interface MediaTables {
  media_files: {
    id: Generated<string>;
    uploader_id: string;
    client_id: string | null;
    status: "uploading" | "converting" | "unconvertible" | "ready";
    kind: MediaKind;
    size_bytes: number;
    original_content_type: string | null;
    view_content_type: Generated<string>;
    view_ranges: ColumnType<[start: number, end: number][], string | undefined, string>;
    width: number | null;
    height: number | null;
    duration_sec: number | null;
    thumbhash: string | null;
    waveform: number[] | null;
    taken_at: Date | null;
    content_hash: Buffer | null;
    owner_type: MediaOwnerType | null;
    owner_id: string | null;
    position: Generated<number>;
    created_at: Date;
  };
  media_blobs: { id: string; key_id: string; wrapped_key: string; created_at: Date };
  media_parts: {
    file_id: string;
    variant: MediaVariant;
    part_index: number;
    blob_id: string;
    size_bytes: number;
    digest: Buffer;
  };
  expired_uploads: { uploader_id: string; file_id: string; expired_at: Date };
}
