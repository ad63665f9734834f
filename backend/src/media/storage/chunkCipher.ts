// The STREAM construction. A blob is a sequence of AES-256-GCM chunks, each followed by its tag, under a key that
// encrypts no other blob. The nonce holds the chunk's index and a last-chunk flag, so reordering and truncation fail.
import { createCipheriv, createDecipheriv } from "node:crypto";

import { releaseBuffer } from "./ownedBuffers";

export const KEY_BYTES = 32;
export const CHUNK_BYTES = 256 * 1024;
export const TAG_BYTES = 16;
export const ENCRYPTED_CHUNK_BYTES = CHUNK_BYTES + TAG_BYTES;
/** Each read, write and cipher task wakes a thread, so each takes several chunks. The format does not depend on it. */
export const BLOCK_BYTES = 4 * CHUNK_BYTES;
/** Node allocates the output of `update` twice. For a whole chunk, that costs as much as decrypting it. */
const UPDATE_BYTES = CHUNK_BYTES / 2;

/** Consecutive chunks of one blob. */
export interface Block {
  key: Uint8Array;
  firstChunkIndex: number;
  endsBlob: boolean;
  bytes: Uint8Array;
}

/** Each method consumes `block.bytes`. */
export interface BlockCipher {
  encryptBlock(block: Block): Promise<Uint8Array[]>;
  /** Decrypts in place. Returns undefined when a chunk fails authentication. */
  decryptBlock(block: Block): Promise<Uint8Array | undefined>;
}

function splitBlock(block: Block, chunkBytes: number): { chunk: Uint8Array; nonce: Buffer }[] {
  const chunkCount = Math.max(Math.ceil(block.bytes.length / chunkBytes), 1);
  return Array.from({ length: chunkCount }, (_, index) => {
    const nonce = Buffer.alloc(12);
    nonce.writeUInt32BE(block.firstChunkIndex + index, 7);
    nonce.writeUInt8(block.endsBlob && index === chunkCount - 1 ? 1 : 0, 11);
    return { chunk: block.bytes.subarray(index * chunkBytes, (index + 1) * chunkBytes), nonce };
  });
}

function encryptChunk(key: Uint8Array, nonce: Buffer, chunk: Uint8Array): Buffer[] {
  const cipher = createCipheriv("aes-256-gcm", key, nonce);
  const ciphertext = cipher.update(chunk);
  cipher.final();
  return [ciphertext, cipher.getAuthTag()];
}

/** Writes the plaintext to `target`, which may overlap `chunk` if it starts no later. Returns whether it is authentic. */
function decryptChunk(key: Uint8Array, nonce: Buffer, chunk: Uint8Array, target: Uint8Array): boolean {
  const decipher = createDecipheriv("aes-256-gcm", key, nonce).setAuthTag(chunk.subarray(-TAG_BYTES));
  const ciphertext = chunk.subarray(0, -TAG_BYTES);
  for (let offset = 0; offset < ciphertext.length; offset += UPDATE_BYTES) {
    const plaintext = decipher.update(ciphertext.subarray(offset, offset + UPDATE_BYTES));
    target.set(plaintext, offset);
    releaseBuffer(plaintext);
  }
  try {
    decipher.final();
    return true;
  } catch {
    return false;
  }
}

/** Works on the calling thread. */
export const inlineCipher: BlockCipher = {
  async encryptBlock(block) {
    const pieces = splitBlock(block, CHUNK_BYTES).flatMap(({ chunk, nonce }) => encryptChunk(block.key, nonce, chunk));
    releaseBuffer(block.bytes);
    return pieces;
  },
  async decryptBlock(block) {
    const chunks = splitBlock(block, ENCRYPTED_CHUNK_BYTES);
    const isAuthentic = chunks.every(({ chunk, nonce }, index) =>
      decryptChunk(block.key, nonce, chunk, block.bytes.subarray(index * CHUNK_BYTES)),
    );
    return isAuthentic ? block.bytes.subarray(0, -chunks.length * TAG_BYTES) : undefined;
  },
};
