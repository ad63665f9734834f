import { fileURLToPath } from "node:url";

import { api, SECOND_MS } from "@moonthread/core";
import pg from "pg";
import { expect, onTestFinished, test } from "vitest";

import { FAN_OUT_BATCH_SIZE, notifyFollowerBatch } from "../../src/square/fanOut";
import { createTestDatabase } from "../support/database";
import { startServerForFile, startServerForTest } from "../support/fixtures";
import { findFreePort } from "../support/freePort";
import { startListeningProcess } from "../support/processes";
import { listAllItems, postMemory, setMemoryVisibility, withId } from "../support/square";
import { TestClient } from "../support/TestClient";
import { startTestServer } from "../support/testServer";
import { waitUntil } from "../support/waitUntil";

const SERVER_ENTRY = fileURLToPath(new URL("../../src/main.ts", import.meta.url));

const server = await startServerForFile();

test("a follower is told once, however often the audience changes or the job runs", async () => {
  const [author, follower] = await Promise.all([server.createUser(), server.createUser()]);
  await follower.call(api.followUser, withId(author));
  const memory = await postMemory(author, "A memory", "private");
  for (const visibility of ["public", "private", "public"] as const)
    await setMemoryVisibility(author, memory, visibility);
  await server.waitForJobs();
  await notifyFollowerBatch(server.context, { memoryId: memory.id });
  expect(await listAllItems(follower, api.listNotifications)).toMatchObject([{ type: "newPost", targetId: memory.id }]);
});

test("someone who follows after a memory was published is not told of it", async () => {
  const [author, follower] = await Promise.all([server.createUser(), server.createUser()]);
  const memory = await postMemory(author);
  server.clock.advanceTime(SECOND_MS);
  await follower.call(api.followUser, withId(author));
  await notifyFollowerBatch(server.context, { memoryId: memory.id });
  expect(await listAllItems(follower, api.listNotifications)).toEqual([]);
});

test("a partner who also follows is told once", async () => {
  const { userA, userB } = await server.createCouple();
  await userB.call(api.followUser, withId(userA));
  const memory = await postMemory(userA);
  await server.waitForJobs();
  const notifications = await listAllItems(userB, api.listNotifications);
  expect(notifications.filter((notification) => notification.targetId === memory.id)).toHaveLength(1);
});

test("a fan-out that is killed halfway and restarted tells every follower exactly once", async () => {
  const followerCount = 2.5 * FAN_OUT_BATCH_SIZE;
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const setupServer = await startTestServer({ environment: { DATABASE_URL: database.url } });
  const author = await setupServer.createUser().finally(setupServer.stop);
  const environment = setupServer.sharedEnvironment;

  const client = new pg.Client({ connectionString: database.url });
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(
    `WITH followers AS (
       INSERT INTO users (invite_code, created_at) SELECT number, 'epoch' FROM generate_series(1, $2) number RETURNING id)
     INSERT INTO follows SELECT id, $1, 'epoch' FROM followers`,
    [author.id, followerCount],
  );
  const countNotifications = async () =>
    (await client.query("SELECT count(*) AS total, count(DISTINCT user_id) AS recipients FROM notifications")).rows[0];

  // This row lock suspends the second batch in the middle of its insert.
  await client.query("BEGIN");
  await client.query(
    "SELECT FROM users WHERE id = (SELECT follower_id FROM follows ORDER BY 1 OFFSET $1 LIMIT 1) FOR UPDATE",
    [followerCount / 2],
  );
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const serverProcess = await startListeningProcess(process.execPath, ["--import", "tsx", SERVER_ENTRY], {
    port,
    environment: { ...environment, PORT: String(port), PUBLIC_URL: url },
  });
  onTestFinished(async () => void (await serverProcess.stop("SIGKILL")));
  await postMemory(new TestClient(url, author.token));
  await waitUntil("the second batch to wait for the lock", async () => {
    const { rowCount } = await client.query(
      "SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))",
    );
    return rowCount;
  });
  await serverProcess.stop("SIGKILL");
  await client.query("ROLLBACK");
  expect(await countNotifications()).toMatchObject({ total: FAN_OUT_BATCH_SIZE });

  // Crash recovery makes this call after its heartbeat timeout.
  await client.query("SELECT graphile_worker.force_unlock_workers(array_agg(locked_by)) FROM graphile_worker.jobs");
  await (await startServerForTest({ environment })).waitForJobs();
  expect(await countNotifications()).toEqual({ total: followerCount, recipients: followerCount });
});
