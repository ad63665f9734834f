import { CHUNK_BYTES } from "./chunkCipher";

export type ByteSource = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

/** Regroups a stream into chunks of `CHUNK_BYTES` without copying. */
export class ChunkSplitter {
  /** True as soon as the last chunk has been returned. */
  isDone = false;
  private readonly iterator: AsyncIterator<Uint8Array> | Iterator<Uint8Array>;
  private remainder: Uint8Array = new Uint8Array();

  constructor(source: ByteSource) {
    this.iterator = Symbol.asyncIterator in source ? source[Symbol.asyncIterator]() : source[Symbol.iterator]();
  }

  async readChunk(): Promise<Uint8Array[]> {
    const pieces: Uint8Array[] = [];
    let missingBytes = CHUNK_BYTES;
    // `hasMoreBytes` also runs after the chunk is full, to learn whether it is the last.
    while ((await this.hasMoreBytes()) && missingBytes > 0) {
      const piece = this.remainder.subarray(0, missingBytes);
      this.remainder = this.remainder.subarray(piece.length);
      missingBytes -= piece.length;
      pieces.push(piece);
    }
    return pieces;
  }

  private async hasMoreBytes(): Promise<boolean> {
    while (this.remainder.length === 0 && !this.isDone) {
      const next = await this.iterator.next();
      if (next.done) this.isDone = true;
      else this.remainder = next.value;
    }
    return !this.isDone;
  }
}
