import { MAX_FILE_BYTES } from "@moonthread/core/base";

import { collectBytes } from "../storage/collectBytes";
import type { MediaStorage } from "../storage/MediaStorage";
import { readParts, sumPartSizes, type StoredPart } from "../storage/readParts";

/** Random access to an encrypted upload, so that no decoder needs a temporary file. */
export interface SourceFile {
  sizeBytes: number;
  readBytes(start: number, end: number): Promise<Buffer>;
}

/** The largest legitimate read is a whole image. A container's length fields must not cause a larger one. */
const MAX_READ_BYTES = MAX_FILE_BYTES.image;

export function createSourceFile(storage: MediaStorage, parts: StoredPart[]): SourceFile {
  return {
    sizeBytes: sumPartSizes(parts),
    async readBytes(start, end) {
      if (end - start > MAX_READ_BYTES) throw new RangeError(`a read of ${end - start} bytes exceeds MAX_READ_BYTES`);
      return collectBytes(readParts(storage, parts, start, end));
    },
  };
}
