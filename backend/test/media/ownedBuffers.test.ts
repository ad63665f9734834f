import { expect, test } from "vitest";

import { releaseBuffer } from "../../src/media/storage/ownedBuffers";

test("releasing a buffer detaches its memory", () => {
  const bytes = Buffer.alloc(65_536);
  releaseBuffer(bytes);
  expect(bytes.buffer.byteLength).toBe(0);
});

test("releasing a view of shared memory leaves the other views intact", () => {
  const bytes = Buffer.alloc(65_536, 7);
  releaseBuffer(bytes.subarray(0, 1024));
  expect(bytes).toEqual(Buffer.alloc(65_536, 7));
});
