/** Like `buffer` from node:stream/consumers, which copies the data twice more on its way through a Blob. */
export async function collectBytes(source: AsyncIterable<Uint8Array | Uint8Array[]>): Promise<Buffer> {
  const pieces: (Uint8Array | Uint8Array[])[] = [];
  for await (const piece of source) pieces.push(piece);
  return Buffer.concat(pieces.flat());
}
