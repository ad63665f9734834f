import { buffer } from "node:stream/consumers";

import yauzl from "yauzl";

/** Returns the content of each entry by its path. */
export async function readArchive(archive: Buffer) {
  const zipFile = await yauzl.fromBufferPromise(archive);
  const entries: Record<string, Buffer> = {};
  for await (const entry of zipFile.eachEntry()) {
    entries[entry.fileName] = await buffer(await zipFile.openReadStreamPromise(entry));
  }
  return entries;
}
