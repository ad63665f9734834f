import type { MediaVariant } from "@moonthread/core";
import type { SelectQueryBuilder } from "kysely";

import type { Database, Row, Tables, Transaction } from "../database/schema";
import type { StoredPart } from "./storage/readParts";

export type WrittenPart = Omit<Row<"media_parts">, "file_id" | "variant">;
export type VariantPart = WrittenPart & { variant: MediaVariant };

type PartQuery = SelectQueryBuilder<Tables, "media_parts" | "media_blobs", StoredPart>;

export function selectStoredParts(database: Database): PartQuery {
  return database
    .selectFrom("media_parts")
    .innerJoin("media_blobs", "media_blobs.id", "media_parts.blob_id")
    .select(["blob_id", "media_parts.size_bytes", "key_id", "wrapped_key"]);
}

export function loadOriginalParts(database: Database, fileId: string): Promise<(StoredPart & WrittenPart)[]> {
  return selectStoredParts(database)
    .select(["part_index", "digest"])
    .where("file_id", "=", fileId)
    .where("variant", "=", "original")
    .orderBy("part_index")
    .execute();
}

/** Replaces parts of the same variant and index. A replaced blob stays readable until the orphan sweep. */
export async function recordParts(transaction: Transaction, fileId: string, parts: VariantPart[]): Promise<void> {
  if (parts.length === 0) return;
  await transaction
    .insertInto("media_parts")
    .values(parts.map((part) => ({ ...part, file_id: fileId })))
    .onConflict((conflict) =>
      conflict.columns(["file_id", "variant", "part_index"]).doUpdateSet((builder) => ({
        blob_id: builder.ref("excluded.blob_id"),
        size_bytes: builder.ref("excluded.size_bytes"),
        digest: builder.ref("excluded.digest"),
      })),
    )
    .execute();
}
