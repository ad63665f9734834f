import { api, buildRoutePath, createNotFoundError, HOUR_MS, UPLOAD_PART_BYTES } from "@moonthread/core";
import type { RouteBody, Upload } from "@moonthread/core";

import { selectOwnMediaFiles } from "../access/media";
import { lockUsers } from "../access/users";
import type { Session } from "../auth/Session";
import { addMilliseconds } from "../clock";
import type { ServerContext } from "../context";
import type { Transaction } from "../database/schema";
import { runTransaction } from "../database/transaction";
import { enforceRateLimit, type RateLimit } from "../http/rateLimit";
import { deleteFiles } from "./deletion";
import { createMissingUploadError, UPLOAD_LIFETIME_MS } from "./expiredUploads";
import { checkFileSize } from "./fileSize";
import { MEDIA_FILE_COLUMNS, type MediaFile } from "./MediaFile";
import { loadOriginalParts } from "./parts";
import { reserveStorage } from "./quota";
import { createUrlToken } from "./signedUrls";

const UPLOAD_RATE_LIMIT: RateLimit = { name: "uploads", maxCount: 10_000, windowMs: HOUR_MS };

async function presentUpload(context: ServerContext, session: Session, { id: objectKey }: MediaFile): Promise<Upload> {
  const parts = await loadOriginalParts(context.database, objectKey);
  const expiresAt = addMilliseconds(context.clock.now(), UPLOAD_LIFETIME_MS);
  const token = createUrlToken(context, "upload", objectKey, session, expiresAt);
  const uploadUrl = context.settings.publicUrl + buildRoutePath(api.uploadFile, { params: { objectKey, token } });
  return {
    objectKey,
    uploadUrl,
    partSizeBytes: UPLOAD_PART_BYTES,
    receivedParts: parts.map((part) => part.part_index),
  };
}

export async function getOwnFile({ database }: ServerContext, userId: string, objectKey: string): Promise<MediaFile> {
  const file = await selectOwnMediaFiles(database, userId)
    .select(MEDIA_FILE_COLUMNS)
    .where("id", "=", objectKey)
    .executeTakeFirst();
  if (!file) throw await createMissingUploadError(database, userId, objectKey);
  return file;
}

/** Like `getOwnFile`, and other writes to the file wait until `transaction` ends. */
export async function lockOwnFile(transaction: Transaction, userId: string, objectKey: string): Promise<MediaFile> {
  const file = await selectOwnMediaFiles(transaction, userId)
    .select(MEDIA_FILE_COLUMNS)
    .where("id", "=", objectKey)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!file) throw await createMissingUploadError(transaction, userId, objectKey);
  return file;
}

/** Runs `insertFile`, unless the user already has a file with `clientId`. */
export async function createFileOnce(
  context: ServerContext,
  userId: string,
  clientId: string | undefined,
  insertFile: (transaction: Transaction) => Promise<MediaFile>,
): Promise<MediaFile> {
  await enforceRateLimit(context, UPLOAD_RATE_LIMIT, userId);
  return runTransaction(context.database, async (transaction) => {
    if (clientId === undefined) return insertFile(transaction);
    await lockUsers(transaction, [userId]);
    const existingFile = await selectOwnMediaFiles(transaction, userId)
      .select(MEDIA_FILE_COLUMNS)
      .where("client_id", "=", clientId)
      .executeTakeFirst();
    return existingFile ?? insertFile(transaction);
  });
}

export async function createUpload(
  context: ServerContext,
  session: Session,
  { kind, sizeBytes, clientId, waveform }: RouteBody<typeof api.createUpload>,
): Promise<Upload> {
  const file = await createFileOnce(context, session.userId, clientId, async (transaction) => {
    await reserveStorage(context, transaction, session.userId, sizeBytes);
    checkFileSize(kind, sizeBytes);
    return transaction
      .insertInto("media_files")
      .values({
        uploader_id: session.userId,
        client_id: clientId,
        status: "uploading",
        kind,
        size_bytes: sizeBytes,
        waveform,
        created_at: context.clock.now(),
      })
      .returning(MEDIA_FILE_COLUMNS)
      .executeTakeFirstOrThrow();
  });
  return presentUpload(context, session, file);
}

export async function getUpload(context: ServerContext, session: Session, objectKey: string): Promise<Upload> {
  return presentUpload(context, session, await getOwnFile(context, session.userId, objectKey));
}

/** Deletes an own file that is not attached, and returns whether there was one. */
export async function releaseUpload(context: ServerContext, userId: string, objectKey: string): Promise<boolean> {
  const deletedFiles = await runTransaction(context.database, (transaction) =>
    deleteFiles(transaction, (builder) =>
      builder("id", "=", objectKey).and("uploader_id", "=", userId).and("owner_id", "is", null),
    ),
  );
  return deletedFiles.length > 0;
}

export async function cancelUpload(context: ServerContext, session: Session, objectKey: string): Promise<void> {
  if (!(await releaseUpload(context, session.userId, objectKey))) throw createNotFoundError();
}
