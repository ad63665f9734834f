import { randomUUID } from "node:crypto";
import { basename } from "node:path";

import { api, DAY_MS, HOUR_MS } from "@moonthread/core";
import fc from "fast-check";
import { expect, onTestFinished, test } from "vitest";

import { startServerForFile } from "../support/fixtures";
import { waitForBlockedQuery } from "../support/locks";
import { createTestImage, putBytes, uploadMedia } from "../support/media";
import { startServerProcess } from "../support/serverProcess";
import { TestClient } from "../support/TestClient";
import { getStorageUsed, listLocalFiles, attachToMemory, putPart, shareMedia, startUpload } from "./helpers";

const QUOTA_BYTES = 10_000_000;

const server = await startServerForFile({ environment: { STORAGE_QUOTA_BYTES: String(QUOTA_BYTES) } });
const image = await createTestImage();

async function runSweepsAfter(delayMs: number) {
  server.clock.advanceTime(delayMs);
  await server.runRecurringJob("release_abandoned_uploads");
  await server.runRecurringJob("sweep_orphaned_blobs");
}

test("twenty uploads racing for the last megabytes never exceed the quota", async () => {
  const user = await server.createUser();
  const results = await Promise.allSettled(Array.from({ length: 20 }, () => startUpload(user, QUOTA_BYTES / 5)));
  const refusals = results.flatMap((result) => (result.status === "rejected" ? result.reason.message : []));
  expect(refusals).toEqual(Array(15).fill("Storage full"));
  expect(await getStorageUsed(user)).toBe(QUOTA_BYTES);
});

test("of two uploads racing for the whole quota on two processes, one is refused", async () => {
  const otherProcess = await startServerProcess(server.sharedEnvironment);
  onTestFinished(() => otherProcess.stop());
  const user = await server.createUser();
  const clients = [user, new TestClient(otherProcess.url, user.token)];

  // A row lock holds both reservations, so that neither commits before the other has started.
  const lockClient = await server.context.pool.connect();
  await lockClient.query("BEGIN; SELECT 1 FROM users FOR NO KEY UPDATE");
  const responses = Promise.all(
    clients.map((client) => client.request(api.createUpload, { body: { kind: "video", sizeBytes: QUOTA_BYTES } })),
  );
  await waitForBlockedQuery(server, "users", clients.length);
  await lockClient.query("COMMIT");
  lockClient.release();

  expect((await responses).flatMap(({ body }) => body.error?.code ?? [])).toEqual(["storage_full"]);
  expect(await getStorageUsed(user)).toBe(QUOTA_BYTES);
});

test("an upload that is not attached is released after 24 hours", async () => {
  const { userA } = await server.createCouple();
  await shareMedia(userA, image);
  await uploadMedia(userA, image);
  await runSweepsAfter(23 * HOUR_MS);
  expect(await getStorageUsed(userA)).toBe(2 * image.length);
  await runSweepsAfter(HOUR_MS);
  expect(await getStorageUsed(userA)).toBe(image.length);
});

test("only its uploader learns that an upload has expired", async () => {
  const { userA, userB } = await server.createCouple();
  const { objectKey } = await uploadMedia(userA, image);
  await runSweepsAfter(DAY_MS);
  await expect(attachToMemory(userA, [objectKey])).rejects.toMatchObject({ code: "upload_expired" });
  await expect(attachToMemory(userB, [objectKey])).rejects.toMatchObject({ code: "not_found" });
});

test("an expired upload is remembered for 30 days", async () => {
  const user = await server.createUser();
  const { objectKey } = await startUpload(user, image.length, "image");
  await runSweepsAfter(DAY_MS);
  const errorCodes = [];
  for (const dayCount of [29, 1]) {
    server.clock.advanceTime(dayCount * DAY_MS);
    await server.runRecurringJob("purge_expired_uploads");
    errorCodes.push((await user.request(api.getUpload, { params: { objectKey } })).body.error.code);
  }
  expect(errorCodes).toEqual(["upload_expired", "not_found"]);
});

test("after random concurrent operations, usage equals the files held and no blob is orphaned or missing", async () => {
  const { userA: user } = await server.createCouple();
  const uploads = await Promise.all(Array.from({ length: 12 }, () => startUpload(user, image.length, "image")));
  const plans = fc.sample(fc.array(fc.nat(6), { minLength: 8 }), { seed: 1, numRuns: uploads.length });
  for (const [index, { objectKey, uploadUrl }] of uploads.entries()) {
    const params = { objectKey };
    const operations = [
      () => putBytes(uploadUrl, image),
      () => putPart(uploadUrl, image, 0),
      () => user.call(api.completeUpload, { params }),
      () => user.call(api.cancelUpload, { params }),
      () => user.call(api.updateMe, { body: { avatarKey: objectKey } }),
      () => attachToMemory(user, [objectKey]),
      async () => {
        const copy = await user.call(api.copyMedia, { params, body: { clientId: randomUUID() } });
        return attachToMemory(user, [copy.objectKey]);
      },
    ];
    for (const plan = plans[index]; plan.length > 0;) {
      const results = await Promise.allSettled(plan.splice(0, 3).map((choice) => operations[choice]()));
      expect(results.filter((result) => result.status === "rejected" && !(result.reason.statusCode < 500))).toEqual([]);
    }
  }
  await runSweepsAfter(2 * DAY_MS);

  const { pool } = server.context;
  const { rows: files } = await pool.query("SELECT FROM media_files WHERE uploader_id = $1", [user.id]);
  expect(files.length).toBeGreaterThan(0);
  expect(await getStorageUsed(user)).toBe(files.length * image.length);
  const { rows: parts } = await pool.query("SELECT DISTINCT blob_id FROM media_parts");
  const storedBlobIds = (await listLocalFiles(server)).map((path) => basename(path));
  expect(storedBlobIds.sort()).toEqual(parts.map((part) => part.blob_id).sort());
});
