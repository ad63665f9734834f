import type { AlbumMemberRole, AlbumVisibility } from "@moonthread/core";
import type { Generated } from "kysely";

export interface AlbumTables {
  albums: {
    id: Generated<string>;
    owner_id: string;
    client_id: string | null;
    name: string;
    visibility: AlbumVisibility;
    cover_item_id: string | null;
    taken_down_at: Date | null;
    created_at: Date;
    deleted_at: Date | null;
  };
  album_members: { album_id: string; user_id: string; role: AlbumMemberRole; created_at: Date };
  album_items: {
    id: Generated<string>;
    album_id: string;
    uploader_id: string;
    content_hash: Buffer;
    is_members_only: Generated<boolean>;
    taken_at: Date;
    created_at: Date;
    deleted_at: Date | null;
  };
  /** Written only by triggers on `album_items`. */
  album_item_counts: {
    album_id: string;
    uploader_id: string;
    is_members_only: boolean;
    is_binned: boolean;
    item_count: number;
  };
  album_uploads: { uploader_id: string; client_id: string; item_id: string; is_duplicate: boolean };
}
