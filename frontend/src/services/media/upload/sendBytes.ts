import { ApiError, MINUTE_MS, SECOND_MS } from "@moonthread/core/base";

import { NetworkError } from "@/api/errors";
import type { Account } from "@/services/account/Account";

import { findLocalFileUri } from "../localFileStore";
import { putFile } from "./putFile";
import type { UploadRequest, UploadResponse } from "./UploadRequest";

/** An iOS background upload waits for a network indefinitely instead of failing. */
const STALL_TIMEOUT_MS = 30 * SECOND_MS;
/** After the last byte, the server decodes the file before it answers. */
export const PROCESSING_TIMEOUT_MS = 2 * MINUTE_MS;

async function putWithStallTimeout(request: UploadRequest): Promise<UploadResponse> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer = setTimeout(abortRequest, STALL_TIMEOUT_MS);

  function handleProgress(sentBytes: number, totalBytes: number): void {
    clearTimeout(timer);
    timer = setTimeout(abortRequest, sentBytes < totalBytes ? STALL_TIMEOUT_MS : PROCESSING_TIMEOUT_MS);
    request.onProgress(sentBytes, totalBytes);
  }

  if (request.signal.aborted) abortRequest();
  request.signal.addEventListener("abort", abortRequest);
  try {
    return await putFile({ ...request, signal: controller.signal, onProgress: handleProgress });
  } catch (error) {
    throw new NetworkError(`upload request failed: ${String(error)}`);
  } finally {
    clearTimeout(timer);
    request.signal.removeEventListener("abort", abortRequest);
  }
}

/** A proxy's error page is not JSON. */
function parseErrorBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

/** PUTs the stored file `name`, or a range of it. Throws `ApiError` or `NetworkError`. */
export async function sendBytes(
  { userId, client }: Account,
  name: string,
  request: Omit<UploadRequest, "fileUri" | "headers">,
): Promise<void> {
  const fileUri = await findLocalFileUri(userId, name);
  if (!fileUri) throw new ApiError("invalid_input", "This file is no longer on this device. Please add it again.");
  const headers = { "Content-Type": "application/octet-stream" };
  const { status, body } = await putWithStallTimeout({ ...request, fileUri, headers });
  if (status !== 200 && status !== 204) throw client.handleErrorResponse(status, parseErrorBody(body));
}
