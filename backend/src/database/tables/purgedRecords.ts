export type PurgedRecordType = "memory" | "anniversary" | "album" | "album_item";

export interface PurgedRecordTables {
  purged_records: { user_id: string; record_type: PurgedRecordType; client_id: string };
}
