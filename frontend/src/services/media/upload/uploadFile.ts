import { api, type Upload } from "@moonthread/core/base";

import { isRefusal, NetworkError } from "@/api/errors";
import type { Account, UploadOptions } from "@/services/account/Account";

import type { LocalFile } from "../LocalFile";
import { reserveUpload } from "./reservations";
import { PROCESSING_TIMEOUT_MS, sendBytes } from "./sendBytes";
import { recordUpload } from "./uploadedFiles";
import { reportSentBytes } from "./uploadProgress";

interface Part {
  index: number;
  start: number;
  end: number;
}

function listMissingParts(sizeBytes: number, { partSizeBytes, receivedParts }: Upload): Part[] {
  const parts = Array.from({ length: Math.ceil(sizeBytes / partSizeBytes) }, (_, index) => ({
    index,
    start: index * partSizeBytes,
    end: Math.min(sizeBytes, (index + 1) * partSizeBytes),
  }));
  return parts.filter((part) => !receivedParts.includes(part.index));
}

async function sendPoster(account: Account, name: string, upload: Upload, signal: AbortSignal): Promise<void> {
  try {
    await sendBytes(account, name, { url: `${upload.uploadUrl}/poster`, signal, onProgress: () => undefined });
  } catch (error) {
    // A video is still worth sending when its poster is refused.
    if (!isRefusal(error)) throw error;
  }
}

/** Sends whatever the server lacks of `file`, and resolves to its object key once it can be attached. */
export async function uploadFile(
  account: Account,
  file: LocalFile,
  { signal, saveFile }: UploadOptions,
): Promise<string> {
  if (signal.aborted) throw new NetworkError(`upload of ${file.name} was aborted while queued`);
  const upload = await reserveUpload(account, file);
  const { objectKey, uploadUrl } = upload;
  if (objectKey !== file.objectKey) saveFile({ ...file, objectKey });
  recordUpload(file, objectKey);

  const missingParts = listMissingParts(file.sizeBytes, upload);
  let storedBytes = missingParts.reduce((remaining, part) => remaining - (part.end - part.start), file.sizeBytes);
  const onProgress = (sentBytes: number): void => reportSentBytes(file, storedBytes + sentBytes);
  onProgress(0);

  // The poster goes first, so a stored part implies a stored poster.
  const isFirstAttempt = upload.receivedParts.length === 0;
  if (isFirstAttempt && file.posterName) await sendPoster(account, file.posterName, upload, signal);
  if (isFirstAttempt && missingParts.length === 1) {
    await sendBytes(account, file.name, { url: uploadUrl, signal, onProgress });
    return objectKey;
  }

  for (const { index, ...range } of missingParts) {
    await sendBytes(account, file.name, { url: `${uploadUrl}/parts/${index}`, range, signal, onProgress });
    storedBytes += range.end - range.start;
  }
  await account.client.call(api.completeUpload, { params: { objectKey }, signal, timeoutMs: PROCESSING_TIMEOUT_MS });
  return objectKey;
}
