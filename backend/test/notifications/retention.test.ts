import { api, DAY_MS } from "@moonthread/core";
import { expect, test } from "vitest";

import { startServerForFile } from "../support/fixtures";
import { listAllItems, postMemory, setMemoryVisibility, withId } from "../support/square";

const server = await startServerForFile();

async function publishToFollower() {
  const [author, follower] = await Promise.all([server.createUser(), server.createUser()]);
  await follower.call(api.followUser, withId(author));
  const memory = await postMemory(author);
  await server.waitForJobs();
  return { author, follower, memory };
}

async function purgeNotificationsAfter(dayCount) {
  server.clock.advanceTime(dayCount * DAY_MS);
  await server.runRecurringJob("purge_notifications");
}

test("a notification is deleted after 90 days", async () => {
  const { follower } = await publishToFollower();
  await purgeNotificationsAfter(89);
  expect(await listAllItems(follower, api.listNotifications)).toHaveLength(1);
  await purgeNotificationsAfter(1);
  expect(await listAllItems(follower, api.listNotifications)).toEqual([]);
});

test("publishing a memory again after 90 days does not tell its followers a second time", async () => {
  const { author, follower, memory } = await publishToFollower();
  await purgeNotificationsAfter(90);
  for (const visibility of ["private", "public"] as const) await setMemoryVisibility(author, memory, visibility);
  await server.waitForJobs();
  expect(await listAllItems(follower, api.listNotifications)).toEqual([]);
});

test("liking and following again after 90 days notify no one", async () => {
  const { author, follower, memory } = await publishToFollower();
  await follower.call(api.likeMemory, withId(memory));
  await author.call(api.markNotificationsRead, { body: {} });
  await purgeNotificationsAfter(90);
  for (const route of [api.unlikeMemory, api.likeMemory]) await follower.call(route, withId(memory));
  for (const route of [api.unfollowUser, api.followUser]) await follower.call(route, withId(author));
  expect(await author.call(api.countUnreadNotifications)).toEqual({ count: 0 });
});

test("an old notification of a like is deleted once its memory is purged", async () => {
  const { author, follower, memory } = await publishToFollower();
  await follower.call(api.likeMemory, withId(memory));
  for (const route of [api.deleteMemory, api.purgeMemory]) await author.call(route, withId(memory));
  await purgeNotificationsAfter(90);
  const { rows } = await server.context.pool.query("SELECT type FROM notifications WHERE target_id = $1", [memory.id]);
  expect(rows).toEqual([]);
});
