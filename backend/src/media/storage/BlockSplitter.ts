import { BLOCK_BYTES } from "./chunkCipher";
import { releaseBuffer } from "./ownedBuffers";

export type ByteSource = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

/** Regroups a stream into blocks of `BLOCK_BYTES`, and releases each piece of the stream once it is copied. */
export class BlockSplitter {
  /** True as soon as the last block has been returned. */
  isDone = false;
  private readonly iterator: AsyncIterator<Uint8Array> | Iterator<Uint8Array>;
  private readonly unreleasedPieces: Uint8Array[] = [];
  private remainder: Uint8Array = new Uint8Array();

  constructor(source: ByteSource) {
    this.iterator = Symbol.asyncIterator in source ? source[Symbol.asyncIterator]() : source[Symbol.iterator]();
  }

  async readBlock(): Promise<Buffer> {
    const slices: Uint8Array[] = [];
    let missingBytes = BLOCK_BYTES;
    // `hasMoreBytes` also runs after the block is full, to learn whether it is the last.
    while ((await this.hasMoreBytes()) && missingBytes > 0) {
      const slice = this.remainder.subarray(0, missingBytes);
      this.remainder = this.remainder.subarray(slice.length);
      missingBytes -= slice.length;
      slices.push(slice);
    }
    const block = Buffer.concat(slices);
    const copiedCount = this.unreleasedPieces.length - (this.isDone ? 0 : 1);
    this.unreleasedPieces.splice(0, copiedCount).forEach(releaseBuffer);
    return block;
  }

  private async hasMoreBytes(): Promise<boolean> {
    while (this.remainder.length === 0 && !this.isDone) {
      const next = await this.iterator.next();
      if (next.done) {
        this.isDone = true;
      } else {
        this.remainder = next.value;
        this.unreleasedPieces.push(next.value);
      }
    }
    return !this.isDone;
  }
}
