import { hash } from "node:crypto";

import { expect, test } from "vitest";

import { CHUNK_BYTES, ENCRYPTED_CHUNK_BYTES, inlineCipher } from "../../src/media/storage/chunkCipher";

const block = { key: Buffer.alloc(32, 1), firstChunkIndex: 4, endsBlob: true };

async function encryptThreeChunks() {
  return Buffer.concat(await inlineCipher.encryptBlock({ ...block, bytes: Buffer.alloc(2 * CHUNK_BYTES + 10, 2) }));
}

test("a block of several chunks has the ciphertext that release 1.0.0 wrote", async () => {
  expect(hash("sha256", await encryptThreeChunks())).toBe(
    "2efc8b811728d81abdeff38d6a980532a52342a0e91352f7d941e9becf3f9f12",
  );
});

test("a blob that lost its last chunk fails authentication", async () => {
  const bytes = (await encryptThreeChunks()).subarray(0, 2 * ENCRYPTED_CHUNK_BYTES);
  expect(await inlineCipher.decryptBlock({ ...block, bytes })).toBeUndefined();
});
