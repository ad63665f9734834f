import { existsSync } from "node:fs";
import { mkdir, symlink } from "node:fs/promises";
import { join } from "node:path";

import { api, UPLOAD_PART_BYTES } from "@moonthread/core";
import { describe, expect, test, vi } from "vitest";

import { createLogger } from "../../src/logger";
import { startServerForFile } from "../support/fixtures";
import { createTestImage, createTestVideo, downloadMedia, putBytes } from "../support/media";
import { hashBytes, putPart, startUpload } from "./helpers";

const FULL_DISK_ERROR = {
  code: "unavailable",
  message: "The server has run out of space, so this file wasn't saved. Please try again later.",
};

const server = await startServerForFile({ dependencies: { logger: createLogger("silent") } });
const user = await server.createUser();

/** Runs `work` while each new blob's path is a link to /dev/full, where a write fails with ENOSPC. */
async function runWithFullDisk(work: () => Promise<unknown>) {
  const { store } = server.context.media;
  const writeBlob = store.writeBlob.bind(store);
  const spy = vi.spyOn(store, "writeBlob").mockImplementation(async (blobId, source) => {
    const directory = join(server.sharedEnvironment.MEDIA_DIR, blobId.slice(0, 2));
    await mkdir(directory, { recursive: true });
    await symlink("/dev/full", join(directory, blobId));
    return writeBlob(blobId, source);
  });
  return work().finally(() => spy.mockRestore());
}

describe.skipIf(!existsSync("/dev/full"))("on a full disk", () => {
  test("an upload fails clearly, and succeeds once there is space", async () => {
    const video = await createTestVideo({ sizeBytes: 2 * UPLOAD_PART_BYTES });
    const { objectKey, uploadUrl } = await startUpload(user, video.length);
    const uploadVideo = () => putBytes(uploadUrl, video);

    await expect(runWithFullDisk(uploadVideo)).rejects.toMatchObject(FULL_DISK_ERROR);
    await uploadVideo();
    expect(hashBytes(await downloadMedia(user, objectKey, "original"))).toBe(hashBytes(video));
  });

  test("a completion that cannot store its thumbnails fails clearly, and succeeds once there is space", async () => {
    const image = await createTestImage();
    const { objectKey, uploadUrl } = await startUpload(user, image.length, "image");
    await putPart(uploadUrl, image, 0);
    const completeUpload = () => user.call(api.completeUpload, { params: { objectKey } });

    await expect(runWithFullDisk(completeUpload)).rejects.toMatchObject(FULL_DISK_ERROR);
    await completeUpload();
    expect((await downloadMedia(user, objectKey, "thumbnail")).length).toBeGreaterThan(0);
  });
});
