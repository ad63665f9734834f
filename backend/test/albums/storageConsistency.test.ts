import { readdir } from "node:fs/promises";
import { fileURLToPath } from "node:url";

import { api, DAY_MS, hasErrorCode, type AlbumItem } from "@moonthread/core";
import fc from "fast-check";
import { expect, onTestFinished, test } from "vitest";

import { addPhoto, binItem, createSharedAlbum, listItems, setMember, uploadPhoto } from "../support/albums";
import { startServerForFile } from "../support/fixtures";
import { findFreePort } from "../support/freePort";
import { createTestImage, downloadMedia } from "../support/media";
import { startListeningProcess } from "../support/processes";
import { TestClient } from "../support/TestClient";

const SERVER_ENTRY = fileURLToPath(new URL("../../src/main.ts", import.meta.url));
const SEEDS = [11, 12];
const STEP_COUNT = 70;
const CLIENT_COUNT = 8;

const server = await startServerForFile();
const { owner, admin, album } = await createSharedAlbum(server);
const users = [owner, admin];
// Fewer pictures than uploads, so that some uploads are duplicates.
const pictures = await Promise.all(
  Array.from({ length: 60 }, (_, index) => createTestImage({ width: 64 + index * 8 })),
);

const acknowledgedItems: AlbumItem[] = [];
const possiblyBinnedIds = new Set<string>();

function binAcknowledgedItem(client: TestClient, item: AlbumItem) {
  possiblyBinnedIds.add(item.id);
  return binItem(client, item);
}

const OPERATIONS = {
  upload: (client, _item, picture) => addPhoto(client, album, picture).then((item) => acknowledgedItems.push(item)),
  abandonUpload: (client, _item, picture) => uploadPhoto(client, picture),
  bin: binAcknowledgedItem,
  restore: (client) => client.call(api.restoreAlbumBin, { params: { id: album.id } }),
  async deleteForever(client, item) {
    await binAcknowledgedItem(client, item);
    await client.call(api.purgeAlbumItems, { params: { id: item.albumId }, body: { itemIds: [item.id] } });
  },
  async rejoin(client) {
    await client.call(api.removeAlbumMember, { params: { id: album.id, userId: admin.id } });
    await setMember(owner, album, admin, "admin");
  },
} satisfies Record<string, (client: TestClient, item: AlbumItem, picture: Buffer) => Promise<unknown>>;

const OPERATION_WEIGHTS = { upload: 10, abandonUpload: 2, bin: 4, restore: 1, deleteForever: 3, rejoin: 1 };

const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(OPERATION_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name as keyof typeof OPERATIONS),
      weight,
    })),
  ),
  userIndex: fc.nat(users.length - 1),
  index: fc.nat(),
});

/** Runs the steps from several clients against a second server process, and kills it with requests in flight. */
async function runStepsUntilKilled(seed: number) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const serverProcess = await startListeningProcess(process.execPath, ["--import", "tsx", SERVER_ENTRY], {
    port,
    environment: { ...server.sharedEnvironment, HOST: "127.0.0.1", PORT: String(port), PUBLIC_URL: url },
  });
  onTestFinished(async () => void (await serverProcess.stop("SIGKILL")));
  const steps = fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true });

  async function runClient() {
    for (let step = steps.pop(); step; step = steps.pop()) {
      const client = new TestClient(url, users[step.userIndex].token);
      const item = acknowledgedItems[step.index % acknowledgedItems.length];
      await OPERATIONS[step.name](client, item, pictures[step.index % pictures.length]).catch((error) => {
        const isCutOffByKill = steps.length === 0 && error instanceof TypeError;
        if (!isCutOffByKill && !hasErrorCode(error, "not_found", "forbidden")) throw error;
      });
    }
    await serverProcess.stop("SIGKILL");
  }
  await Promise.all(Array.from({ length: CLIENT_COUNT }, runClient));
  // Crash recovery does the same after its heartbeat timeout.
  await server.context.pool.query(
    "SELECT graphile_worker.force_unlock_workers(array_agg(locked_by)) FROM graphile_worker.jobs",
  );
}

/** Every item of both users, binned ones included. It also checks each album's counts against its lists. */
async function listHeldItems() {
  const heldItems: AlbumItem[] = [];
  for (const user of users) {
    for (const ownAlbum of (await user.call(api.listAlbums)).items.filter(({ ownerId }) => ownerId === user.id)) {
      const [items, binnedItems] = [await listItems(user, ownAlbum), await listItems(user, ownAlbum, api.listAlbumBin)];
      expect(ownAlbum).toMatchObject({ itemCount: items.length, binnedItemCount: binnedItems.length });
      heldItems.push(...items, ...binnedItems);
    }
  }
  return heldItems;
}

test("after random uploads, deletes, restores, purges and kills, storage used equals the files held", async () => {
  acknowledgedItems.push(await addPhoto(owner, album, pictures[0]));
  for (const seed of SEEDS) await runStepsUntilKilled(seed);
  server.clock.advanceTime(31 * DAY_MS);
  for (const job of ["purge_albums", "release_abandoned_uploads", "sweep_orphaned_blobs"])
    await server.runRecurringJob(job);

  const heldItems = await listHeldItems();
  const expectedIds = acknowledgedItems.map((item) => item.id).filter((id) => !possiblyBinnedIds.has(id));
  expect(expectedIds.length).toBeGreaterThan(0);
  expect(
    heldItems.map((item) => item.id),
    "acknowledged items",
  ).toEqual(expect.arrayContaining(expectedIds));

  for (const user of users) {
    let heldBytes = 0;
    for (const { media } of heldItems.filter((item) => item.uploaderId === user.id)) {
      const bytes = await downloadMedia(user, media.objectKey, "original");
      expect(
        pictures.some((picture) => picture.equals(bytes)),
        `original ${media.objectKey}`,
      ).toBe(true);
      heldBytes += bytes.length;
    }
    expect((await user.call(api.getMe)).storageUsedBytes).toBe(heldBytes);
  }

  const objectKeys = heldItems.map((item) => item.media.objectKey);
  const parts = await server.context.database
    .selectFrom("media_parts")
    .select("blob_id")
    .distinct()
    .where("file_id", "in", objectKeys)
    .execute();
  const entries = await readdir(server.sharedEnvironment.MEDIA_DIR, { recursive: true, withFileTypes: true });
  const storedBlobIds = entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
  expect(storedBlobIds.sort(), "files on disk").toEqual(parts.map((part) => part.blob_id).sort());
});
