import { api, type ReportTargetType } from "@moonthread/core";
import { expect, test } from "vitest";

import { startServerForFile } from "../support/fixtures";
import { listAllItems, postComment, postMemory, setMemoryVisibility, withId } from "../support/square";
import type { TestUser } from "../support/testServer";

const server = await startServerForFile({ environment: { MODERATOR_EMAILS: "ana@example.com" } });
const moderator = await server.createUser("Ana", { email: "ana@example.com" });
const reporter = await server.createUser();

async function listReportsOn(target: { id: string }) {
  return (await listAllItems(moderator, api.listReports)).filter((report) => report.targetId === target.id);
}

async function reportTarget(targetType: ReportTargetType, target: { id: string }, user: TestUser = reporter) {
  await user.call(api.createReport, { body: { targetType, targetId: target.id, reason: "spam" } });
  return (await listReportsOn(target))[0];
}

async function reportAndResolve(
  targetType: ReportTargetType,
  target: { id: string },
  body: { takeDown?: boolean; barAuthor?: boolean },
) {
  await moderator.call(api.resolveReport, { ...withId(await reportTarget(targetType, target)), body });
}

test("reports on one target form one entry that counts each reporter once and names none", async () => {
  const memory = await postMemory(await server.createUser(), "Buy now");
  for (const user of [reporter, reporter, await server.createUser()]) await reportTarget("memory", memory, user);
  const reports = await listReportsOn(memory);
  expect(reports).toMatchObject([{ text: "Buy now", reportCount: 2, reasons: ["spam"] }]);
  expect(JSON.stringify(reports)).not.toContain(reporter.id);
});

test("the moderation routes answer 404 to anyone but a moderator", async () => {
  const report = await reportTarget("profile", await server.createUser());
  for (const route of [api.listReports, api.resolveReport, api.listBarredUsers, api.liftPostingBar]) {
    expect((await reporter.request(route, withId(report))).status, route.path).toBe(404);
  }
});

test("a partner-visible memory cannot be reported, even by the partner", async () => {
  const { userA, userB } = await server.createCouple();
  const memory = await postMemory(userA, "ours", "partner");
  await expect(reportTarget("memory", memory, userB)).rejects.toMatchObject({ code: "not_found" });
});

test("a memory and its comments are in the queue only while it is public", async () => {
  const author = await server.createUser();
  const memory = await postMemory(author);
  const comment = await postComment(author, memory);
  await Promise.all([reportTarget("memory", memory), reportTarget("comment", comment)]);
  for (const [visibility, expectedCount] of [
    ["private", 0],
    ["public", 1],
  ] as const) {
    await setMemoryVisibility(author, memory, visibility);
    for (const target of [memory, comment]) expect(await listReportsOn(target)).toHaveLength(expectedCount);
  }
});

test("dismissing a report changes nothing and tells no one", async () => {
  const author = await server.createUser();
  const memory = await postMemory(author);
  await reportAndResolve("memory", memory, {});
  expect(await listReportsOn(memory)).toEqual([]);
  expect(await reporter.call(api.getMemory, withId(memory))).toMatchObject({ visibility: "public" });
  expect(await listAllItems(author, api.listNotifications)).toEqual([]);
});

test("a memory that was taken down cannot become public again", async () => {
  const author = await server.createUser();
  const memory = await postMemory(author);
  await reportAndResolve("memory", memory, { takeDown: true });
  await expect(moderator.call(api.getMemory, withId(memory))).rejects.toMatchObject({ code: "not_found" });
  await expect(setMemoryVisibility(author, memory, "public")).rejects.toMatchObject({ code: "forbidden" });
});

test("taking a comment down deletes it and tells its writer anonymously", async () => {
  const [writer, memory] = await Promise.all([server.createUser(), postMemory(reporter)]);
  await reportAndResolve("comment", await postComment(writer, memory), { takeDown: true });
  expect(await listAllItems(writer, api.listComments, withId(memory))).toEqual([]);
  expect(await listAllItems(writer, api.listNotifications)).toMatchObject([{ type: "moderation", actor: null }]);
});

test("taking an album down makes it private", async () => {
  const owner = await server.createUser();
  const album = await owner.call(api.createAlbum, { body: { clientId: "one", name: "Ads", visibility: "public" } });
  await reportAndResolve("album", album, { takeDown: true });
  expect(await owner.call(api.getAlbum, withId(album))).toMatchObject({ visibility: "private" });
});

test("taking a profile down replaces its nickname", async () => {
  const user = await server.createUser("Buy now");
  await reportAndResolve("profile", user, { takeDown: true });
  expect(await reporter.call(api.getProfile, withId(user))).toMatchObject({ nickname: "Moonthread member" });
});

test("a barred user can share with the partner but cannot publish or comment", async () => {
  const { userA } = await server.createCouple();
  await reportAndResolve("profile", userA, { barAuthor: true });
  const sharedMemory = await postMemory(userA, "ours", "partner");
  await expect(postMemory(userA)).rejects.toMatchObject({ code: "forbidden" });
  await expect(setMemoryVisibility(userA, sharedMemory, "public")).rejects.toMatchObject({ code: "forbidden" });
  await expect(postComment(userA, await postMemory(reporter))).rejects.toMatchObject({ code: "forbidden" });
});

test("the list of barred users omits a user that the moderator blocked", async () => {
  const user = await server.createUser();
  await reportAndResolve("profile", user, { barAuthor: true });
  await moderator.call(api.blockUser, withId(user));
  expect((await listAllItems(moderator, api.listBarredUsers)).map(({ id }) => id)).not.toContain(user.id);
});

test("lifting a bar allows public posting again", async () => {
  const user = await server.createUser();
  await reportAndResolve("profile", user, { barAuthor: true });
  expect((await listAllItems(moderator, api.listBarredUsers)).map(({ id }) => id)).toContain(user.id);
  await moderator.call(api.liftPostingBar, withId(user));
  expect(await postMemory(user)).toMatchObject({ visibility: "public" });
});
