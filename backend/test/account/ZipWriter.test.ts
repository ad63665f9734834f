import { once } from "node:events";

import { MEBIBYTE } from "@moonthread/core";
import { expect, test } from "vitest";

import { ZipWriter } from "../../src/export/ZipWriter";
import { waitUntil } from "../support/waitUntil";

test("a reader that disconnects stops the entry and closes its source", async () => {
  let isSourceClosed = false;
  async function* generateEndlessBytes() {
    try {
      for (;;) yield Buffer.alloc(MEBIBYTE);
    } finally {
      isSourceClosed = true;
    }
  }
  const zip = new ZipWriter(new Date());
  const writing = zip.addEntry("video.mp4", generateEndlessBytes(), { compress: false });
  await once(zip.output, "readable");
  zip.output.destroy();

  await expect(writing).rejects.toMatchObject({ name: "AbortError" });
  await waitUntil("the source to close", () => isSourceClosed);
});

test("a reader that disconnects stops a text entry", async () => {
  const zip = new ZipWriter(new Date());
  const writing = zip.addEntry("page-1.html", "<p>Hello</p>");
  zip.output.destroy();

  await expect(writing).rejects.toMatchObject({ name: "AbortError" });
});
