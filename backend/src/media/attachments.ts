import { ApiError } from "@moonthread/core";
import { sql } from "kysely";

import { matchAny } from "../database/arrays";
import type { Transaction } from "../database/schema";
import type { MediaOwnerType } from "../database/tables/media";
import { deleteFiles } from "./deletion";
import type { MediaFile } from "./MediaFile";
import { checkOwnerLimits } from "./ownerLimits";
import { lockOwnFile } from "./uploads";

export interface MediaOwner {
  type: MediaOwnerType;
  /** For an avatar, the user's id. */
  id: string;
}

export type AttachedFile = MediaFile & { content_hash: Buffer };

async function lockAttachableFile(
  transaction: Transaction,
  uploaderId: string,
  owner: MediaOwner,
  objectKey: string,
): Promise<AttachedFile> {
  const file = await lockOwnFile(transaction, uploaderId, objectKey);
  if (file.content_hash === null) throw new ApiError("conflict", "That file hasn't finished uploading.");
  if (file.owner_id !== null && (file.owner_id !== owner.id || file.owner_type !== owner.type)) {
    throw new ApiError("conflict", "That file is already used somewhere else.");
  }
  return { ...file, content_hash: file.content_hash, owner_type: owner.type, owner_id: owner.id };
}

/**
 * Makes `objectKeys` the owner's ordered files, releases its other files, and returns the listed ones.
 * Every `ApiError` is thrown before the first write, so the caller may catch it and keep using `transaction`.
 */
export async function attachMedia(
  transaction: Transaction,
  uploaderId: string,
  owner: MediaOwner,
  objectKeys: string[],
): Promise<AttachedFile[]> {
  if (new Set(objectKeys).size < objectKeys.length) throw new ApiError("invalid_input", "A file is listed twice.");
  const files: AttachedFile[] = [];
  for (const objectKey of objectKeys) files.push(await lockAttachableFile(transaction, uploaderId, owner, objectKey));
  checkOwnerLimits(owner.type, files);

  const isListed = sql<boolean>`id = ANY(${objectKeys}::uuid[])`;
  await deleteFiles(transaction, (builder) =>
    builder("owner_type", "=", owner.type).and("owner_id", "=", owner.id).and(builder.not(isListed)),
  );
  if (files.length > 0) {
    await transaction
      .updateTable("media_files")
      .set({ owner_type: owner.type, owner_id: owner.id, position: sql`array_position(${objectKeys}::uuid[], id)` })
      .where(isListed)
      .execute();
  }
  return files;
}

/** Deletes the files of the given owners, which frees their quota and bytes. */
export async function releaseMedia(
  transaction: Transaction,
  ownerType: MediaOwnerType,
  ownerIds: string[],
): Promise<void> {
  await deleteFiles(transaction, (builder) =>
    builder("owner_type", "=", ownerType).and("owner_id", "=", matchAny(ownerIds)),
  );
}
