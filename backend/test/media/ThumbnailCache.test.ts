import { expect, test } from "vitest";

import { ThumbnailCache } from "../../src/media/ThumbnailCache";

test("a full cache evicts the least recently used thumbnail", async () => {
  const cache = new ThumbnailCache(200);
  const loadedIds: string[] = [];
  for (const blobId of ["a", "b", "a", "c", "a", "b"]) {
    await cache.getBytes(blobId, async () => {
      loadedIds.push(blobId);
      return Buffer.alloc(100);
    });
  }
  expect(loadedIds).toEqual(["a", "b", "c", "b"]);
});
