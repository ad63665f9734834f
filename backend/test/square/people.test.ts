import { api } from "@moonthread/core";
import { expect, test } from "vitest";

import { runTransaction } from "../../src/database/transaction";
import { deleteUserData } from "../../src/square/deletion";
import { startServerForFile, startServerForTest } from "../support/fixtures";
import { listAllItems, postComment, postMemory, withId } from "../support/square";
import type { TestUser } from "../support/testServer";

const server = await startServerForFile();
const viewer = await server.createUser();

async function searchIds(searcher: TestUser, query: string) {
  return (await listAllItems(searcher, api.searchUsers, { query: { query } })).map((person) => person.id);
}

test.each([
  ["小月亮呀", "月亮"],
  ["散步的人", "步"],
  ["Zoë", "ZOE"],
  ["Мария", "мар"],
  ["مُحمّد", "محمد"],
  ["Ｋｅｎｊｉ", "enj"],
  ["night 🌙 owl", "🌙"],
  ["100% us", "%"],
  ["a_b\\c", "_b\\"],
])("the nickname %s is the only match for %s", async (nickname, query) => {
  const user = await server.createUser(nickname);
  expect(await searchIds(viewer, query)).toEqual([user.id]);
});

test("search matches neither e-mail addresses nor invite codes", async () => {
  const user = await server.createUser();
  expect(await searchIds(viewer, user.email)).toEqual([]);
  expect(await searchIds(viewer, (await user.call(api.getMe)).inviteCode)).toEqual([]);
});

test("search lists the partner, followed users, the exact match and the rest, once each across pages", async () => {
  const nicknames = ["Robin", "Robin my partner", "Robin followed", "Robin", ...Array(20).fill("Robina")];
  const [searcher, ...users] = await Promise.all(nicknames.map((nickname) => server.createUser(nickname)));
  await server.pairUsers(searcher, users[0]);
  for (const user of users.slice(0, 2)) await searcher.call(api.followUser, withId(user));
  const ids = users.map((user) => user.id);
  expect(await searchIds(searcher, "robin")).toEqual([...ids.slice(0, 3), ...ids.slice(3).sort()]);
});

test("a short search lists its matches from the shortest, once each across pages", async () => {
  const nicknames = ["Qx", ...Array.from({ length: 22 }, (_, index) => `Qx ${index + 10}`)];
  const [shortestId, ...ids] = (await Promise.all(nicknames.map((name) => server.createUser(name)))).map(
    ({ id }) => id,
  );
  expect(await searchIds(viewer, "qx")).toEqual([shortestId, ...ids.sort()]);
});

test("a short search follows a change of nickname", async () => {
  const user = await server.createUser("Qy");
  await user.call(api.updateMe, { body: { nickname: "Qz" } });
  expect([await searchIds(viewer, "qy"), await searchIds(viewer, "qz")]).toEqual([[], [user.id]]);
});

test("an empty search lists only the partner and followed users", async () => {
  const { userA, userB } = await server.createCouple();
  await userA.call(api.followUser, withId(viewer));
  expect(await searchIds(userA, " ")).toEqual([userB.id, viewer.id]);
});

test("following again counts once and notifies once", async () => {
  const [follower, followee] = await Promise.all([server.createUser(), server.createUser()]);
  for (const route of [api.followUser, api.unfollowUser, api.followUser, api.followUser])
    await follower.call(route, withId(followee));
  expect(await follower.call(api.getProfile, withId(followee))).toMatchObject({ followerCount: 1, isFollowed: true });
  expect(await listAllItems(viewer, api.listFollowing, withId(follower))).toMatchObject([{ id: followee.id }]);
  expect(await listAllItems(followee, api.listNotifications)).toMatchObject([
    { type: "follow", targetId: follower.id },
  ]);
});

test("a profile's follower count and list leave out users that the viewer blocked", async () => {
  const [followee, follower, blockedFollower] = await Promise.all([
    server.createUser(),
    server.createUser(),
    server.createUser(),
  ]);
  for (const user of [follower, blockedFollower]) await user.call(api.followUser, withId(followee));
  await viewer.call(api.blockUser, withId(blockedFollower));
  expect(await viewer.call(api.getProfile, withId(followee))).toMatchObject({ followerCount: 1 });
  expect(await listAllItems(viewer, api.listFollowers, withId(followee))).toMatchObject([{ id: follower.id }]);
});

test("deleting a user's data corrects other users' counts", async () => {
  const [author, user] = await Promise.all([server.createUser(), server.createUser()]);
  const memory = await postMemory(author);
  await Promise.all([
    user.call(api.followUser, withId(author)),
    user.call(api.likeMemory, withId(memory)),
    postComment(user, memory),
  ]);
  await runTransaction(server.context.database, (transaction) => deleteUserData(server.context, transaction, user.id));
  expect(await author.call(api.getMemory, withId(memory))).toMatchObject({ likeCount: 0, commentCount: 0 });
  expect(await author.call(api.getProfile, withId(author))).toMatchObject({ followerCount: 0 });
});

test("posting, commenting and following are rate limited, and the refusal names the limit", async () => {
  const limitedServer = await startServerForTest({ environment: { RATE_LIMIT_SCALE: "0.02" } });
  const [user, other] = [await limitedServer.createUser(), await limitedServer.createUser()];
  const memory = await postMemory(other);
  const actions = {
    "2 public posts": () => postMemory(user),
    "4 comments": () => postComment(user, memory),
    "4 follows": () => user.call(api.followUser, withId(other)),
  };
  for (const [limit, action] of Object.entries(actions)) {
    for (let count = 0; count < parseInt(limit); count++) await action();
    await expect(action()).rejects.toThrow(`limit of ${limit}`);
  }
});
