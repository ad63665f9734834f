import { api } from "@moonthread/core";
import { expect, test } from "vitest";

import { startServerForFile } from "../support/fixtures";
import { listAllItems, postComment, postMemory, withId } from "../support/square";

const server = await startServerForFile();
const createTwoUsers = () => Promise.all([server.createUser("Mei"), server.createUser("Cleo")]);

test("a block hides each user's profile, memories and search result from the other", async () => {
  const users = await createTwoUsers();
  await Promise.all(users.map((user) => postMemory(user)));
  await users[0].call(api.blockUser, withId(users[1]));
  for (const [viewer, other] of [users, [users[1], users[0]]]) {
    for (const route of [api.getProfile, api.listUserMemories, api.listFollowers, api.listFollowing]) {
      expect((await viewer.request(route, withId(other))).status, route.path).toBe(404);
    }
    expect(JSON.stringify(await listAllItems(viewer, api.listSquare))).not.toContain(other.id);
    expect(JSON.stringify(await listAllItems(viewer, api.searchUsers, { query: { query: "e" } }))).not.toContain(
      other.id,
    );
  }
});

test("a blocked user's follow, like and comment are refused, move no count and notify no one", async () => {
  const [author, blockedUser] = await createTwoUsers();
  const memory = await postMemory(author);
  await author.call(api.blockUser, withId(blockedUser));

  await expect(blockedUser.call(api.followUser, withId(author))).rejects.toMatchObject({ code: "not_found" });
  await expect(blockedUser.call(api.likeMemory, withId(memory))).rejects.toMatchObject({ code: "not_found" });
  await expect(postComment(blockedUser, memory, "hey")).rejects.toMatchObject({ code: "not_found" });
  expect(await author.call(api.getMemory, withId(memory))).toMatchObject({ likeCount: 0, commentCount: 0 });
  expect(await author.call(api.getProfile, withId(author))).toMatchObject({ followerCount: 0 });
  expect(await listAllItems(author, api.listNotifications)).toEqual([]);
});

test("the blocked user's devices receive no frame", async () => {
  const [blocker, blockedUser] = await createTwoUsers();
  await blockedUser.call(api.followUser, withId(blocker));
  const socket = await blockedUser.openSocket();
  await socket.drainFrames();
  await blocker.call(api.blockUser, withId(blockedUser));
  expect(await socket.drainFrames()).toEqual([]);
});

test("no follow survives a concurrent block, and unblocking restores none", async () => {
  const [blocker, other] = await createTwoUsers();
  for (let round = 0; round < 8; round++) {
    await Promise.all([
      other.request(api.followUser, withId(blocker)),
      blocker.call(api.blockUser, withId(other)),
      blocker.request(api.followUser, withId(other)),
    ]);
    await blocker.call(api.unblockUser, withId(other));
    expect(await blocker.call(api.getProfile, withId(other))).toMatchObject({ isFollowed: false, followsMe: false });
  }
});

test("blocking the partner unpairs", async () => {
  const { userA, userB } = await server.createCouple();
  await userA.call(api.blockUser, withId(userB));
  expect(await userB.call(api.getMe)).toMatchObject({ coupleId: null });
});

test("blocking someone else leaves the couple as it is", async () => {
  const { userA, coupleId } = await server.createCouple();
  await userA.call(api.blockUser, withId(await server.createUser()));
  expect(await userA.call(api.getMe)).toMatchObject({ coupleId });
});

test("a pending pair request does not return after unblocking", async () => {
  const [blocker, sender] = await createTwoUsers();
  await sender.call(api.createPairRequest, { body: { inviteCode: (await blocker.call(api.getMe)).inviteCode } });
  await blocker.call(api.blockUser, withId(sender));
  await blocker.call(api.unblockUser, withId(sender));
  expect((await blocker.call(api.listPairRequests)).items).toEqual([]);
});

test("a block ends album memberships for good", async () => {
  const [owner, guest] = await createTwoUsers();
  const album = await owner.call(api.createAlbum, { body: { clientId: "one", name: "Trips", visibility: "private" } });
  await owner.call(api.setAlbumMember, { params: { id: album.id, userId: guest.id }, body: { role: "guest" } });
  await guest.call(api.blockUser, withId(owner));
  await guest.call(api.unblockUser, withId(owner));
  await expect(guest.call(api.getAlbum, withId(album))).rejects.toMatchObject({ code: "not_found" });
});

test("a blocked user can block back, and that block outlasts the first", async () => {
  const [first, second] = await createTwoUsers();
  await first.call(api.blockUser, withId(second));
  expect(await listAllItems(second, api.listBlockedUsers)).toEqual([]);
  await second.call(api.blockUser, withId(first));
  await first.call(api.unblockUser, withId(second));
  expect(await listAllItems(second, api.listBlockedUsers)).toMatchObject([{ id: first.id }]);
  await expect(first.call(api.getProfile, withId(second))).rejects.toMatchObject({ code: "not_found" });
});

test("blocking a comment's writer hides the replies in their thread too", async () => {
  const [[viewer, writer], author] = await Promise.all([createTwoUsers(), server.createUser()]);
  const memory = await postMemory(author);
  await postComment(author, memory, "reply", await postComment(writer, memory));
  await viewer.call(api.blockUser, withId(writer));
  expect(await listAllItems(viewer, api.listComments, withId(memory))).toEqual([]);
  expect(await listAllItems(author, api.listComments, withId(memory))).toHaveLength(2);
});

test("a comment by someone whom the memory's author blocked is hidden from everyone", async () => {
  const [[author, writer], stranger] = await Promise.all([createTwoUsers(), server.createUser()]);
  const memory = await postMemory(author);
  await postComment(writer, memory);
  await author.call(api.blockUser, withId(writer));
  expect(await listAllItems(stranger, api.listComments, withId(memory))).toEqual([]);
});
