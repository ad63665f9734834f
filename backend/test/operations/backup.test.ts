import { execFile } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

import { api } from "@moonthread/core";
import { afterAll, expect, test } from "vitest";

import { createTestDatabase } from "../support/database";
import { startServerForFile } from "../support/fixtures";
import { downloadMedia } from "../support/media";
import { createSampleRecords } from "../support/sampleRecords";
import { TestClient } from "../support/TestClient";

const runProgram = promisify(execFile);

const server = await startServerForFile();
const { userA } = await server.createCouple();
const records = await createSampleRecords(userA, "saved");
await server.waitForJobs();

// The steps of "Backup and restore" in docs/operating.md.
const backupDirectory = await mkdtemp(join(tmpdir(), "moonthread-backup-"));
const [dumpPath, mediaCopyPath] = [join(backupDirectory, "database.dump"), join(backupDirectory, "media")];
await runProgram("pg_dump", ["--format=custom", "--file", dumpPath, server.sharedEnvironment.DATABASE_URL]);
await runProgram("cp", ["-a", server.sharedEnvironment.MEDIA_DIR, mediaCopyPath]);

const database = await createTestDatabase("template0");
afterAll(() => Promise.all([database.drop(), rm(backupDirectory, { recursive: true })]));
const environment = { ...server.sharedEnvironment, DATABASE_URL: database.url, MEDIA_DIR: mediaCopyPath };
await runProgram("pg_restore", ["--no-owner", "--exit-on-error", "--dbname", database.url, dumpPath]);
await runProgram(
  process.execPath,
  ["--import", "tsx", join(import.meta.dirname, "../../src/commands/finishRestore.ts")],
  {
    env: { ...process.env, ...environment, PUBLIC_URL: server.url },
  },
);

const restoredServer = await startServerForFile({ environment });
const restoredUser = new TestClient(restoredServer.url, userA.token);

test("a restored server has the records, for a session from before the backup", async () => {
  expect((await restoredUser.call(api.listMemories)).items).toMatchObject([{ text: "saved memory" }]);
  expect((await restoredUser.call(api.listMessages)).items).toMatchObject([{ text: "saved message" }]);
});

test("a restored server returns an album photo byte for byte", async () => {
  expect(await downloadMedia(restoredUser, records.albumItem.media.objectKey, "original")).toEqual(records.photoBytes);
});

test("finishing a restore changes the chat's epoch, so devices load afresh", async () => {
  const [original, restored] = [await userA.call(api.getChat), await restoredUser.call(api.getChat)];
  expect(original.epoch).toEqual(expect.any(String));
  expect(restored.epoch).not.toBe(original.epoch);
});
