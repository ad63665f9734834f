import type { ColumnType } from "kysely";

export interface IdentityTables {
  identities: { issuer: string; subject: string; user_id: string };
  one_time_values: { key_hash: Buffer; value: ColumnType<unknown, string, never>; expires_at: Date };
}
