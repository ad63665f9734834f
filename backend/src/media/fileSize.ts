import { ApiError, FILE_TOO_LARGE_MESSAGES, MAX_FILE_BYTES, type MediaKind } from "@moonthread/core/base";

export function checkFileSize(kind: MediaKind, sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES[kind]) throw new ApiError("too_large", FILE_TOO_LARGE_MESSAGES[kind]);
}
