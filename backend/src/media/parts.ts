import type { MediaVariant } from "@moonthread/core";
import type { SelectQueryBuilder } from "kysely";

import type { Database, Row, Tables, Transaction } from "../database/schema";
import { enqueueBlobDeletion } from "./blobCleanup";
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

/** Replaces parts of the same variant and index, and deletes their blobs. The caller holds the file's row lock. */
export async function recordParts(transaction: Transaction, fileId: string, parts: VariantPart[]): Promise<void> {
  if (parts.length === 0) return;
  const replacedParts = await transaction
    .deleteFrom("media_parts")
    .where("file_id", "=", fileId)
    .where((builder) => {
      const keys = parts.map((part) => builder.tuple(part.variant, part.part_index));
      return builder(builder.refTuple("variant", "part_index"), "in", keys);
    })
    .returning("blob_id")
    .execute();
  await transaction
    .insertInto("media_parts")
    .values(parts.map((part) => ({ ...part, file_id: fileId })))
    .execute();
  const replacedBlobIds = replacedParts.map((part) => part.blob_id);
  await enqueueBlobDeletion(transaction, replacedBlobIds);
}
