import { api } from "@moonthread/core";
import { expect, test } from "vitest";

import { startServerForFile } from "../support/fixtures";
import { listAllItems, postComment, postMemory, setMemoryVisibility, withId } from "../support/square";
import type { TestUser } from "../support/testServer";

const server = await startServerForFile();

async function createPublicMemory() {
  const [author, reader] = await Promise.all([server.createUser(), server.createUser()]);
  return { author, reader, memory: await postMemory(author) };
}

async function listCommentTexts(viewer: TestUser, memory: { id: string }) {
  return (await listAllItems(viewer, api.listComments, withId(memory))).map((comment) => comment.text);
}

async function listNotificationTypes(user: TestUser) {
  return (await listAllItems(user, api.listNotifications)).map((notification) => notification.type);
}

test("liking again counts once and notifies once", async () => {
  const { author, reader, memory } = await createPublicMemory();
  for (const route of [api.likeMemory, api.unlikeMemory, api.likeMemory, api.likeMemory])
    await reader.call(route, withId(memory));
  expect(await reader.call(api.getMemory, withId(memory))).toMatchObject({ likeCount: 1, likedByMe: true });
  expect(await listNotificationTypes(author)).toEqual(["like"]);
});

test("the partner can like a partner-visible memory but cannot comment on it", async () => {
  const { userA, userB } = await server.createCouple();
  const memory = await postMemory(userA, "ours", "partner");
  expect(await userB.call(api.likeMemory, withId(memory))).toMatchObject({ likeCount: 1 });
  await expect(postComment(userB, memory)).rejects.toMatchObject({ code: "conflict" });
});

test("narrowing hides comments and outsiders' likes until the memory is public again", async () => {
  const { userA, userB } = await server.createCouple();
  const [outsider, memory] = await Promise.all([server.createUser(), postMemory(userA)]);
  for (const user of [userB, outsider])
    await Promise.all([user.call(api.likeMemory, withId(memory)), postComment(user, memory)]);

  for (const [visibility, likeCount, commentCount] of [
    ["partner", 1, 0],
    ["private", 0, 0],
    ["public", 2, 2],
  ] as const) {
    expect(await setMemoryVisibility(userA, memory, visibility)).toMatchObject({ likeCount, commentCount });
    expect(await listAllItems(userA, api.listLikes, withId(memory))).toHaveLength(likeCount);
    expect(await listCommentTexts(userA, memory)).toHaveLength(commentCount);
  }
});

test("threads are listed newest first with their replies in order, across pages", async () => {
  const { reader, memory } = await createPublicMemory();
  await postComment(reader, memory, "first");
  const thread = await postComment(reader, memory, "second");
  await postComment(reader, memory, "third");
  const replyTexts = Array.from({ length: 21 }, (_, index) => `reply ${index}`);
  for (const text of replyTexts) await postComment(reader, memory, text, thread);
  expect(await listCommentTexts(reader, memory)).toEqual(["third", "second", ...replyTexts, "first"]);
});

test("a reply to a reply joins the same thread and notifies the answered writer", async () => {
  const { author, reader, memory } = await createPublicMemory();
  const thread = await postComment(author, memory);
  const reply = await postComment(reader, memory, "reply", thread);
  expect(await postComment(author, memory, "answer", reply)).toMatchObject({ parentId: thread.id });
  expect(await listNotificationTypes(reader)).toEqual(["reply"]);
  expect(await listNotificationTypes(author)).toEqual(["reply"]);
});

test("a reply cannot answer a comment of another memory", async () => {
  const { author, reader, memory } = await createPublicMemory();
  const otherComment = await postComment(reader, await postMemory(author));
  await expect(postComment(reader, memory, "reply", otherComment)).rejects.toMatchObject({ code: "not_found" });
});

test("a comment holds 500 characters as a person counts them", async () => {
  const { reader, memory } = await createPublicMemory();
  const text = "👩‍👩‍👧".repeat(500);
  expect(await postComment(reader, memory, text)).toMatchObject({ text });
  await expect(postComment(reader, memory, `${text}!`)).rejects.toThrow("up to 500 characters");
});

test("concurrent retries of a comment create it once", async () => {
  const { reader, memory } = await createPublicMemory();
  const input = { ...withId(memory), body: { clientId: "retried", text: "hey" } };
  await Promise.all(Array.from({ length: 5 }, () => reader.call(api.createComment, input)));
  expect(await listCommentTexts(reader, memory)).toEqual(["hey"]);
});

test("a late retry does not bring back a deleted comment", async () => {
  const { author, reader, memory } = await createPublicMemory();
  const input = { ...withId(memory), body: { clientId: "retried", text: "hey" } };
  await author.call(api.deleteComment, withId(await reader.call(api.createComment, input)));
  await reader.request(api.createComment, input);
  expect(await listCommentTexts(reader, memory)).toEqual([]);
});

test("a late retry of a deleted comment succeeds, with no text", async () => {
  const { author, reader, memory } = await createPublicMemory();
  const input = { ...withId(memory), body: { clientId: "retried", text: "hey" } };
  const { id } = await reader.call(api.createComment, input);
  await author.call(api.deleteComment, { params: { id } });
  expect(await reader.call(api.createComment, input)).toMatchObject({ id, text: "", canDelete: false });
});

test("a third user cannot delete a comment", async () => {
  const { reader, memory } = await createPublicMemory();
  const [comment, stranger] = await Promise.all([postComment(reader, memory), server.createUser()]);
  await expect(stranger.call(api.deleteComment, withId(comment))).rejects.toMatchObject({ code: "forbidden" });
});

test("deleting a comment deletes its replies, including those that race with it", async () => {
  const { author, reader, memory } = await createPublicMemory();
  const thread = await postComment(reader, memory);
  const replies = Array.from({ length: 6 }, () => postComment(author, memory, "reply", thread));
  await Promise.any(replies);
  await Promise.all([reader.call(api.deleteComment, withId(thread)), Promise.allSettled(replies)]);
  expect(await listCommentTexts(reader, memory)).toEqual([]);
});

test("every viewer's counts equal their lists after concurrent likes, unlikes, comments and blocks", async () => {
  const { author, reader, memory } = await createPublicMemory();
  const users = await Promise.all(Array.from({ length: 12 }, () => server.createUser()));
  const responses = await Promise.all(
    users.flatMap((user, index) => [
      user.request(api.likeMemory, withId(memory)),
      user.request(index % 2 ? api.unlikeMemory : api.likeMemory, withId(memory)),
      user.request(api.createComment, { ...withId(memory), body: { clientId: "one", text: "hey" } }),
      [author, reader, users.at(index - 1)!][index % 3].request(api.blockUser, withId(user)),
    ]),
  );
  expect(responses.filter(({ status }) => ![200, 204, 404].includes(status))).toEqual([]);

  // Of the twelve, the author blocked four and the reader four others.
  expect(await reader.call(api.getMemory, withId(memory))).toMatchObject({ commentCount: 4 });
  for (const viewer of [author, reader, ...users.filter((_, index) => index % 3 !== 0)]) {
    expect(await viewer.call(api.getMemory, withId(memory))).toMatchObject({
      likeCount: (await listAllItems(viewer, api.listLikes, withId(memory))).length,
      commentCount: (await listCommentTexts(viewer, memory)).length,
    });
  }
});
