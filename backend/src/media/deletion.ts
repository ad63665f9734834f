import type { Expression, ExpressionBuilder, SqlBool } from "kysely";

import type { ServerContext } from "../context";
import { matchAny } from "../database/arrays";
import type { Tables, Transaction } from "../database/schema";
import { enqueueBlobDeletion } from "./blobCleanup";
import type { MediaFile } from "./MediaFile";
import { releaseStorage } from "./quota";

type FileFilter = (builder: ExpressionBuilder<Tables, "media_files">) => Expression<SqlBool>;
type DeletedFile = Pick<MediaFile, "id" | "uploader_id">;

/** Deletes the matching files and frees their quota at once. A job removes their bytes after the commit. */
export async function deleteFiles(transaction: Transaction, filter: FileFilter): Promise<DeletedFile[]> {
  const files = await transaction
    .selectFrom("media_files")
    .select(["id", "uploader_id", "size_bytes"])
    .where(filter)
    .orderBy("uploader_id")
    .orderBy("id")
    .forUpdate()
    .execute();
  if (files.length === 0) return [];

  const fileIds = files.map((file) => file.id);
  const parts = await transaction
    .deleteFrom("media_parts")
    .where("file_id", "=", matchAny(fileIds))
    .returning("blob_id")
    .execute();
  await transaction.deleteFrom("media_files").where("id", "=", matchAny(fileIds)).execute();
  const blobIds = parts.map((part) => part.blob_id);
  await enqueueBlobDeletion(transaction, blobIds);

  const bytesByUploaderId = new Map<string, number>();
  for (const file of files) {
    bytesByUploaderId.set(file.uploader_id, (bytesByUploaderId.get(file.uploader_id) ?? 0) + file.size_bytes);
  }
  for (const [uploaderId, sizeBytes] of bytesByUploaderId) await releaseStorage(transaction, uploaderId, sizeBytes);
  return files;
}

/** Deletes every file of the user except those in messages, which the former partner keeps with the closed chat. */
export async function deleteUserData(_context: ServerContext, transaction: Transaction, userId: string): Promise<void> {
  await deleteFiles(transaction, (builder) =>
    builder("uploader_id", "=", userId).and("owner_type", "is distinct from", "message"),
  );
  await transaction.deleteFrom("expired_uploads").where("uploader_id", "=", userId).execute();
  await transaction.updateTable("users").set({ avatar_key: null }).where("id", "=", userId).execute();
}
