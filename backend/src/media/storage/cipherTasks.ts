// The tasks of the cipher worker thread.
import { inlineCipher, type Block } from "./chunkCipher";
import { moveResult } from "./ownedBuffers";

export async function encryptBlock(block: Block): Promise<unknown> {
  const pieces = await inlineCipher.encryptBlock(block);
  return moveResult(pieces, pieces);
}

export async function decryptBlock(block: Block): Promise<unknown> {
  const pieces = await inlineCipher.decryptBlock(block);
  return pieces && moveResult(pieces, pieces);
}
