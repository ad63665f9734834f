import { BLOCK_BYTES, CHUNK_BYTES, ENCRYPTED_CHUNK_BYTES, TAG_BYTES } from "./chunkCipher";
import type { WrappedKey } from "./Keyring";
import type { MediaStorage } from "./MediaStorage";
import { StorageError } from "./StorageError";

export interface StoredPart extends WrappedKey {
  blob_id: string;
  size_bytes: number;
}

/** One read from the store. `start` and `end` are plaintext offsets in `part`. */
interface ReadWindow {
  part: StoredPart;
  start: number;
  end: number;
}

/** While one window is consumed, the next ones are read and decrypted. */
const READ_AHEAD_WINDOWS = 3;

export function sumPartSizes(parts: StoredPart[]): number {
  return parts.reduce((total, part) => total + part.size_bytes, 0);
}

function* listWindows(parts: StoredPart[], start: number, end: number): Generator<ReadWindow> {
  let partOffset = 0;
  for (const part of parts) {
    const endInPart = Math.min(end - partOffset, part.size_bytes);
    for (let position = Math.max(start - partOffset, 0); position < endInPart;) {
      const windowEnd = Math.min(position - (position % CHUNK_BYTES) + BLOCK_BYTES, endInPart);
      yield { part, start: position, end: windowEnd };
      position = windowEnd;
    }
    partOffset += part.size_bytes;
  }
}

async function readWindow({ store, keyring, cipher }: MediaStorage, window: ReadWindow): Promise<Buffer> {
  const { part, start, end } = window;
  const chunkCount = Math.ceil(part.size_bytes / CHUNK_BYTES);
  const firstChunkIndex = Math.floor(start / CHUNK_BYTES);
  const endChunkIndex = Math.ceil(end / CHUNK_BYTES);
  const blobStart = firstChunkIndex * ENCRYPTED_CHUNK_BYTES;
  const blobEnd = Math.min(endChunkIndex * ENCRYPTED_CHUNK_BYTES, part.size_bytes + chunkCount * TAG_BYTES);
  const bytes = Buffer.allocUnsafeSlow(blobEnd - blobStart);
  await store.readBlob(part.blob_id, blobStart, bytes);

  const key = keyring.unwrapKey(part);
  const plaintext = await cipher.decryptBlock({ key, firstChunkIndex, endsBlob: endChunkIndex === chunkCount, bytes });
  if (!plaintext)
    throw new StorageError("damaged", `blob ${part.blob_id} fails authentication after byte ${blobStart}`);
  return Buffer.from(plaintext.buffer, start % CHUNK_BYTES, end - start);
}

/**
 * Yields the authenticated plaintext from `start` up to `end` of the concatenated `parts`, reading only those chunks.
 * Each piece has an `ArrayBuffer` of its own.
 */
export async function* readParts(
  storage: MediaStorage,
  parts: StoredPart[],
  start = 0,
  end = Infinity,
): AsyncGenerator<Buffer> {
  const pendingReads: Promise<Buffer>[] = [];
  for (const window of listWindows(parts, start, end)) {
    const read = readWindow(storage, window);
    // The consumer may stop before `read` is awaited.
    read.catch(() => undefined);
    pendingReads.push(read);
    if (pendingReads.length > READ_AHEAD_WINDOWS) yield* pendingReads.splice(0, 1);
  }
  yield* pendingReads;
}
