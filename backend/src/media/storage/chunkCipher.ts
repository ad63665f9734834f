// The STREAM construction. A blob is a sequence of AES-256-GCM chunks, each followed by its tag, under a key that
// encrypts no other blob. The nonce holds the chunk's index and a last-chunk flag, so reordering and truncation fail.
import { createCipheriv, createDecipheriv } from "node:crypto";

export const KEY_BYTES = 32;
export const CHUNK_BYTES = 256 * 1024;
export const TAG_BYTES = 16;
export const ENCRYPTED_CHUNK_BYTES = CHUNK_BYTES + TAG_BYTES;

function buildNonce(chunkIndex: number, isLast: boolean): Buffer {
  const nonce = Buffer.alloc(12);
  nonce.writeUInt32BE(chunkIndex, 7);
  nonce.writeUInt8(isLast ? 1 : 0, 11);
  return nonce;
}

/** Takes and returns the chunk in pieces, which saves copying them into one buffer. */
export function encryptChunk(key: Buffer, chunkIndex: number, isLast: boolean, pieces: Uint8Array[]): Buffer[] {
  const cipher = createCipheriv("aes-256-gcm", key, buildNonce(chunkIndex, isLast));
  const encryptedPieces = pieces.map((piece) => cipher.update(piece));
  cipher.final();
  return [...encryptedPieces, cipher.getAuthTag()];
}

/** Returns undefined when authentication fails. */
export function decryptChunk(key: Buffer, chunkIndex: number, isLast: boolean, chunk: Buffer): Buffer | undefined {
  const decipher = createDecipheriv("aes-256-gcm", key, buildNonce(chunkIndex, isLast));
  decipher.setAuthTag(chunk.subarray(-TAG_BYTES));
  const plaintext = decipher.update(chunk.subarray(0, -TAG_BYTES));
  try {
    decipher.final();
    return plaintext;
  } catch {
    return undefined;
  }
}
