// The tasks of the cipher worker thread.
import { inlineCipher, type Block } from "./chunkCipher";
import { listOwnedBuffers, moveResult } from "./ownedBuffers";

export async function encryptBlock(block: Block): Promise<unknown> {
  const pieces = await inlineCipher.encryptBlock(block);
  return moveResult(pieces, listOwnedBuffers(pieces));
}

export async function decryptBlock(block: Block): Promise<unknown> {
  const plaintext = await inlineCipher.decryptBlock(block);
  return plaintext && moveResult(plaintext, listOwnedBuffers([block.bytes]));
}
