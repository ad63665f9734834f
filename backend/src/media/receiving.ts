import type { IncomingMessage } from "node:http";

import { ApiError, createNotFoundError, MEBIBYTE, MINUTE_MS, UPLOAD_PART_BYTES, type MediaRef } from "@moonthread/core";

import { checkSessionIsLive } from "../auth/liveSession";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import { runTransaction } from "../database/transaction";
import { enforceRateLimit, type RateLimit } from "../http/rateLimit";
import { completeUpload, releaseOnRefusal } from "./completion";
import type { MediaFile } from "./MediaFile";
import { recordParts, type WrittenPart } from "./parts";
import { readBody } from "./readBody";
import { verifyUrlToken } from "./signedUrls";
import { collectBytes } from "./storage/collectBytes";
import { getOwnFile, lockOwnFile } from "./uploads";
import { writeParts, writeVariants } from "./writeParts";

interface UploadParams {
  objectKey: string;
  token: string;
}

const MAX_POSTER_BYTES = 8 * MEBIBYTE;
/** A poster costs no quota, and waits in memory until a worker is free. */
const POSTER_RATE_LIMIT: RateLimit = { name: "video previews", maxCount: 300, windowMs: MINUTE_MS };

async function authorizeUpload(
  context: ServerContext,
  { objectKey, token }: UploadParams,
): Promise<{ session: Session; file: MediaFile }> {
  const session = verifyUrlToken(context, "upload", objectKey, token);
  await checkSessionIsLive(context, session);
  return { session, file: await getOwnFile(context, session.userId, objectKey) };
}

/** Records each part as soon as it is durable, so that an interrupted request can be resumed. */
async function storeBody(
  context: ServerContext,
  file: MediaFile,
  request: IncomingMessage,
  firstPartIndex: number,
  sizeBytes: number,
): Promise<void> {
  // A repeat after a lost response: the stored bytes are final.
  if (file.status !== "uploading") return;
  const onPartStored = (part: WrittenPart): Promise<void> =>
    runTransaction(context.database, async (transaction) => {
      const { status } = await lockOwnFile(transaction, file.uploader_id, file.id);
      if (status === "uploading") await recordParts(transaction, file.id, [{ ...part, variant: "original" }]);
    });
  const body = readBody(request, sizeBytes, sizeBytes);
  try {
    await writeParts(context, body, { sizeBytes, firstPartIndex, onPartStored });
  } finally {
    await body.return(undefined);
  }
}

export async function receiveFile(
  context: ServerContext,
  params: UploadParams,
  request: IncomingMessage,
): Promise<MediaRef> {
  const { session, file } = await authorizeUpload(context, params);
  await releaseOnRefusal(context, file, () => storeBody(context, file, request, 0, file.size_bytes));
  return completeUpload(context, session, file.id);
}

export async function receivePart(
  context: ServerContext,
  params: UploadParams,
  partIndex: number,
  request: IncomingMessage,
): Promise<void> {
  const { file } = await authorizeUpload(context, params);
  const sizeBytes = Math.min(file.size_bytes - partIndex * UPLOAD_PART_BYTES, UPLOAD_PART_BYTES);
  if (sizeBytes <= 0) throw createNotFoundError();
  await storeBody(context, file, request, partIndex, sizeBytes);
}

function checkAcceptsPoster(file: MediaFile): void {
  if (file.kind !== "video" || file.owner_id !== null) {
    throw new ApiError("conflict", "Only a video that hasn't been sent can get a preview picture.");
  }
}

export async function receivePoster(
  context: ServerContext,
  params: UploadParams,
  request: IncomingMessage,
): Promise<void> {
  const { file } = await authorizeUpload(context, params);
  checkAcceptsPoster(file);
  await enforceRateLimit(context, POSTER_RATE_LIMIT, file.uploader_id);
  const bytes = await collectBytes(readBody(request, 1, MAX_POSTER_BYTES));
  const { thumbhash, variants } = await context.media.workers.processPoster(bytes);
  const parts = await writeVariants(context, variants);
  await runTransaction(context.database, async (transaction) => {
    checkAcceptsPoster(await lockOwnFile(transaction, file.uploader_id, file.id));
    await recordParts(transaction, file.id, parts);
    await transaction.updateTable("media_files").set({ thumbhash }).where("id", "=", file.id).execute();
  });
}
