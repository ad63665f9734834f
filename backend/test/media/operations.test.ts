import { randomBytes, randomUUID } from "node:crypto";
import { readFile, rename, rm, writeFile } from "node:fs/promises";

import { expect, onTestFinished, test } from "vitest";

import { createLogger } from "../../src/logger";
import { rewrapBlobKeys } from "../../src/media/masterKey";
import { openMediaStorage } from "../../src/media/runtime";
import { createMediaStorage } from "../../src/media/storage/MediaStorage";
import { verifyStoredFiles } from "../../src/media/verification";
import { readSettings } from "../../src/settings/settings";
import { startServerForFile, startServerForTest } from "../support/fixtures";
import { findFreePort } from "../support/freePort";
import { createTestImage, downloadMedia, putBytes, uploadMedia } from "../support/media";
import { TestClient } from "../support/TestClient";
import { hashBytes, listLocalFiles, startUpload } from "./helpers";

const server = await startServerForFile({ dependencies: { logger: createLogger("silent") } });
const { database } = server.context;
const { MEDIA_DIR, MASTER_KEY } = server.sharedEnvironment;
const user = await server.createUser();
const image = await createTestImage();
const { objectKey } = await uploadMedia(user, image);

const createMasterKey = () => randomBytes(32).toString("base64");
const createSettings = (environment: Record<string, string>) =>
  readSettings({ ...server.sharedEnvironment, PUBLIC_URL: server.url, ...environment });
const readLocalFiles = async () => Promise.all((await listLocalFiles(server)).map((path) => readFile(path)));

test("the media directory holds no readable part of any variant", async () => {
  const storedBytes = Buffer.concat(await readLocalFiles());
  expect(storedBytes.length).toBeGreaterThan(image.length);
  for (const variant of ["original", "view", "thumbnail", "tile"] as const) {
    const plaintext = await downloadMedia(user, objectKey, variant);
    expect(storedBytes.includes(plaintext.subarray(0, 12))).toBe(false);
  }
});

test("a wrong MASTER_KEY is refused at start", async () => {
  const settings = createSettings({ MASTER_KEY: createMasterKey() });
  await expect(openMediaStorage(settings, database)).rejects.toThrow("MASTER_KEY is not the key");
});

test("files stay readable while PREVIOUS_MASTER_KEY holds the old key", async () => {
  const settings = createSettings({ MASTER_KEY: createMasterKey(), PREVIOUS_MASTER_KEY: MASTER_KEY });
  const storage = await openMediaStorage(settings, database);
  expect(await verifyStoredFiles(database, storage)).toEqual({ partCount: 4, faults: [] });
});

test("after a rotation the new key alone opens the files, and none was rewritten", async () => {
  const newMasterKey = createMasterKey();
  const initialHashes = (await readLocalFiles()).map(hashBytes);
  const { keyring } = createMediaStorage(createSettings({ MASTER_KEY: newMasterKey, PREVIOUS_MASTER_KEY: MASTER_KEY }));
  await rewrapBlobKeys(database, keyring);
  onTestFinished(async () => {
    await rewrapBlobKeys(database, createMediaStorage(createSettings({ PREVIOUS_MASTER_KEY: newMasterKey })).keyring);
  });

  const rotatedServer = await startServerForTest({
    environment: { ...server.sharedEnvironment, MASTER_KEY: newMasterKey },
  });
  expect(await downloadMedia(new TestClient(rotatedServer.url, user.token), objectKey, "original")).toEqual(image);
  expect((await readLocalFiles()).map(hashBytes)).toEqual(initialHashes);
});

test("an upload fails clearly while the store is unusable, and its retry succeeds", async () => {
  const { uploadUrl } = await startUpload(user, image.length, "image");
  await rename(MEDIA_DIR, `${MEDIA_DIR}.moved`);
  await writeFile(MEDIA_DIR, "");
  const [attempt] = await Promise.allSettled([putBytes(uploadUrl, image)]);
  await rm(MEDIA_DIR);
  await rename(`${MEDIA_DIR}.moved`, MEDIA_DIR);

  expect(attempt).toMatchObject({ reason: { code: "unavailable" } });
  expect(await putBytes(uploadUrl, image)).toMatchObject({ kind: "image" });
});

test("an S3 store that is down is reported at start and on use", async () => {
  const { store } = createMediaStorage(
    createSettings({
      S3_ENDPOINT: `http://127.0.0.1:${await findFreePort()}`,
      S3_BUCKET: "media",
      S3_ACCESS_KEY_ID: "id",
      S3_SECRET_ACCESS_KEY: "secret",
    }),
  );
  await expect(store.checkAccess()).rejects.toThrow("Cannot open the bucket");
  await expect(store.readBlob(randomUUID(), 0, Buffer.alloc(1))).rejects.toMatchObject({ code: "unavailable" });
});
