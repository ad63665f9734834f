import { CHUNK_BYTES, decryptChunk, ENCRYPTED_CHUNK_BYTES, TAG_BYTES } from "./chunkCipher";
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

const WINDOW_BYTES = 4 * CHUNK_BYTES;

export function sumPartSizes(parts: StoredPart[]): number {
  return parts.reduce((total, part) => total + part.size_bytes, 0);
}

function* listWindows(parts: StoredPart[], start: number, end: number): Generator<ReadWindow> {
  let partOffset = 0;
  for (const part of parts) {
    const endInPart = Math.min(end - partOffset, part.size_bytes);
    for (let position = Math.max(start - partOffset, 0); position < endInPart;) {
      const windowEnd = Math.min(position - (position % CHUNK_BYTES) + WINDOW_BYTES, endInPart);
      yield { part, start: position, end: windowEnd };
      position = windowEnd;
    }
    partOffset += part.size_bytes;
  }
}

/** Reads one window at a time, into a buffer that it reuses. */
class WindowReader {
  private buffer = Buffer.alloc(0);

  constructor(private readonly storage: MediaStorage) {}

  async readWindow({ part, start, end }: ReadWindow): Promise<Buffer[]> {
    const chunkCount = Math.ceil(part.size_bytes / CHUNK_BYTES);
    const firstIndex = Math.floor(start / CHUNK_BYTES);
    const endIndex = Math.ceil(end / CHUNK_BYTES);
    const blobOffset = firstIndex * ENCRYPTED_CHUNK_BYTES;
    const length = Math.min(endIndex * ENCRYPTED_CHUNK_BYTES, part.size_bytes + chunkCount * TAG_BYTES) - blobOffset;
    if (this.buffer.length < length) this.buffer = Buffer.allocUnsafe(length);
    const ciphertext = this.buffer.subarray(0, length);
    await this.storage.store.readBlob(part.blob_id, blobOffset, ciphertext);

    const key = this.storage.keyring.unwrapKey(part);
    const pieces: Buffer[] = [];
    for (let index = firstIndex; index < endIndex; index++) {
      const offset = (index - firstIndex) * ENCRYPTED_CHUNK_BYTES;
      const chunk = ciphertext.subarray(offset, offset + ENCRYPTED_CHUNK_BYTES);
      const plaintext = decryptChunk(key, index, index === chunkCount - 1, chunk);
      if (!plaintext) throw new StorageError("damaged", `chunk ${index} of blob ${part.blob_id} fails authentication`);
      pieces.push(plaintext.subarray(Math.max(start - index * CHUNK_BYTES, 0), end - index * CHUNK_BYTES));
    }
    return pieces;
  }
}

/** Yields the authenticated plaintext from `start` up to `end` of the concatenated `parts`, reading only those chunks. */
export async function* readParts(
  storage: MediaStorage,
  parts: StoredPart[],
  start = 0,
  end = Infinity,
): AsyncGenerator<Buffer> {
  // Two readers take turns, so that the next window is read while the previous one is consumed.
  let [reader, idleReader] = [new WindowReader(storage), new WindowReader(storage)];
  let previousRead = Promise.resolve<Buffer[]>([]);
  for (const window of listWindows(parts, start, end)) {
    const read = reader.readWindow(window);
    // The consumer may stop before `read` is awaited.
    read.catch(() => undefined);
    yield* await previousRead;
    previousRead = read;
    [reader, idleReader] = [idleReader, reader];
  }
  yield* await previousRead;
}
