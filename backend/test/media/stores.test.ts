import { request } from "node:http";
import { Readable } from "node:stream";

import { api, UPLOAD_PART_BYTES } from "@moonthread/core";
import { beforeAll, describe, expect, test } from "vitest";

import { createLogger } from "../../src/logger";
import { CHUNK_BYTES, TAG_BYTES } from "../../src/media/storage/chunkCipher";
import { verifyStoredFiles } from "../../src/media/verification";
import { startServerForTest } from "../support/fixtures";
import { createTestImage, createTestVideo, downloadMedia, fetchBytes, uploadMedia } from "../support/media";
import { createTestBucket, s3Endpoint } from "../support/s3";
import { TestClient } from "../support/TestClient";
import { startTestServer, type TestServer, type TestUser } from "../support/testServer";
import { countStoredBlobs, hashBytes, listBlobIds, putPart, startUpload } from "./helpers";

const threePartVideo = await createTestVideo({ sizeBytes: 2 * UPLOAD_PART_BYTES });

for (const storeType of ["local", "s3"]) {
  describe.skipIf(storeType === "s3" && !s3Endpoint)(`with the ${storeType} store`, () => {
    let server: TestServer;
    let user: TestUser;

    beforeAll(async () => {
      const environment = storeType === "s3" ? await createTestBucket() : {};
      server = await startTestServer({ environment, dependencies: { logger: createLogger("silent") } });
      user = await server.createUser();
      return () => server.stop();
    });

    test("ranges across chunk and part boundaries return the right bytes", async () => {
      const { objectKey } = await uploadMedia(user, threePartVideo, "video");
      const { url } = await user.call(api.getMediaLink, { params: { objectKey }, query: { variant: "original" } });
      for (const boundary of [1, CHUNK_BYTES, UPLOAD_PART_BYTES, 2 * UPLOAD_PART_BYTES, threePartVideo.length - 1]) {
        const bytes = await fetchBytes(url, { range: `bytes=${boundary - 1}-${boundary + 5 * CHUNK_BYTES}` });
        expect(hashBytes(bytes)).toBe(hashBytes(threePartVideo.subarray(boundary - 1, boundary + 5 * CHUNK_BYTES + 1)));
      }
    });

    test("an upload that is cut off resumes on another server process", async () => {
      const { objectKey, uploadUrl } = await startUpload(user, threePartVideo.length);
      const params = { objectKey };
      const cutRequest = request(uploadUrl, { method: "PUT" }).on("error", () => undefined);
      cutRequest.write(threePartVideo.subarray(0, 1.5 * UPLOAD_PART_BYTES));
      await expect.poll(async () => (await user.call(api.getUpload, { params })).receivedParts).toEqual([0]);
      cutRequest.destroy();

      const otherServer = await startServerForTest({ environment: server.sharedEnvironment });
      const resumedUpload = await new TestClient(otherServer.url, user.token).call(api.getUpload, { params });
      expect(resumedUpload.receivedParts).toEqual([0]);
      for (const index of [2, 1]) await putPart(resumedUpload.uploadUrl, threePartVideo, index);
      await user.call(api.completeUpload, { params });
      expect(hashBytes(await downloadMedia(user, objectKey, "original"))).toBe(hashBytes(threePartVideo));
    });

    test("cancelling an upload removes its bytes from the store", async () => {
      const { objectKey } = await uploadMedia(user, await createTestImage());
      const blobIds = await listBlobIds(server, objectKey);
      expect(await countStoredBlobs(server, blobIds)).toBe(4);
      await user.call(api.cancelUpload, { params: { objectKey } });
      await server.waitForJobs();
      expect(await countStoredBlobs(server, blobIds)).toBe(0);
    });

    test.each([
      { fault: "authentication", damageBlob: (blob: Buffer) => blob.fill(0, 20, 40) },
      { fault: "truncated", damageBlob: (blob: Buffer) => blob.subarray(0, -1) },
      { fault: "missing", damageBlob: undefined },
    ])("a damaged blob ($fault) is refused, and the verification reports it", async ({ fault, damageBlob }) => {
      const { database, media } = server.context;
      const { objectKey, sizeBytes } = await uploadMedia(user, await createTestImage());
      const [blobId] = await listBlobIds(server, objectKey, "original");
      const blob = Buffer.alloc(sizeBytes + TAG_BYTES);
      await media.store.readBlob(blobId, 0, blob);
      await media.store.deleteBlob(blobId);
      if (damageBlob) await media.store.writeBlob(blobId, Readable.from([[damageBlob(blob)]]));

      await expect(downloadMedia(user, objectKey, "original")).rejects.toThrow("This file is damaged on the server");
      const { faults } = await verifyStoredFiles(database, media);
      expect(faults).toEqual([{ objectKey, variant: "original", detail: expect.stringContaining(fault) }]);
      await user.call(api.cancelUpload, { params: { objectKey } });
    });
  });
}
