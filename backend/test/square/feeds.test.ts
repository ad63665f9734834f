import { api, SECOND_MS } from "@moonthread/core";
import { expect, test } from "vitest";

import { startServerForFile } from "../support/fixtures";
import { listAllItems, postMemory, setMemoryVisibility, withId } from "../support/square";

const server = await startServerForFile();
const createUsers = (count: number) => Promise.all(Array.from({ length: count }, () => server.createUser()));
const getIds = (items: { id: string }[]) => items.map((item) => item.id);

test("the Square and a profile list public memories only, even to the partner and the author", async () => {
  const { userA, userB } = await server.createCouple();
  await postMemory(userA, "mine", "private");
  await postMemory(userA, "ours", "partner");
  const publicMemory = await postMemory(userA);
  for (const viewer of [userA, userB, await server.createUser()]) {
    const square = await listAllItems(viewer, api.listSquare);
    expect(getIds(square.filter((memory) => memory.authorId === userA.id))).toEqual([publicMemory.id]);
    expect(getIds(await listAllItems(viewer, api.listUserMemories, withId(userA)))).toEqual([publicMemory.id]);
    expect(await viewer.call(api.getProfile, withId(userA))).toMatchObject({ memoryCount: 1 });
  }
});

test.each(["all", "following"] as const)(
  "the %s feed has no repeat or gap when posts arrive between pages",
  async (feed) => {
    const [author, reader] = await createUsers(2);
    await reader.call(api.followUser, withId(author));
    const memories = await Promise.all(Array.from({ length: 25 }, () => postMemory(author)));
    // Equal timestamps put the page boundary inside a tie.
    await server.context.database
      .updateTable("memories")
      .set({ published_at: server.clock.now() })
      .where("author_id", "=", author.id)
      .execute();

    const firstPage = await reader.call(api.listSquare, { query: { feed } });
    server.clock.advanceTime(SECOND_MS);
    await postMemory(author);
    const laterItems = await listAllItems(reader, api.listSquare, { query: { feed, cursor: firstPage.nextCursor } });

    const listedMemories = [...firstPage.items, ...laterItems].filter((memory) => memory.authorId === author.id);
    expect(getIds(listedMemories).sort()).toEqual(getIds(memories).sort());
  },
);

test("Following equals All restricted to followed authors, with more followees than fit a page", async () => {
  const [reader, stranger, ...followees] = await createUsers(25);
  await Promise.all(followees.map((followee) => reader.call(api.followUser, withId(followee))));
  const authors = [...followees, stranger, ...Array(22).fill(followees[0]), ...followees.slice(5, 12)];
  await Promise.all(authors.map((author) => postMemory(author)));

  const allMemories = await listAllItems(reader, api.listSquare);
  const expectedIds = getIds(allMemories.filter((memory) => getIds(followees).includes(memory.authorId)));
  expect(expectedIds).toHaveLength(authors.length - 1);
  expect(getIds(await listAllItems(reader, api.listSquare, { query: { feed: "following" } }))).toEqual(expectedIds);
});

test("a memory that is made public again keeps its position", async () => {
  const author = await server.createUser();
  const olderMemory = await postMemory(author);
  server.clock.advanceTime(SECOND_MS);
  const newerMemory = await postMemory(author);
  await setMemoryVisibility(author, olderMemory, "private");
  await setMemoryVisibility(author, olderMemory, "public");
  expect(getIds((await author.call(api.listSquare)).items.slice(0, 2))).toEqual([newerMemory.id, olderMemory.id]);
});

test("feed updates count only newer memories that the feed would list", async () => {
  const [reader, followee, stranger, blockedUser] = await createUsers(4);
  await reader.call(api.followUser, withId(followee));
  await reader.call(api.blockUser, withId(blockedUser));
  const since = (await postMemory(followee)).publishedAt!;
  server.clock.advanceTime(SECOND_MS);
  await postMemory(followee, "hidden", "private");
  for (const author of [followee, stranger, blockedUser]) await postMemory(author);

  expect(await reader.call(api.getFeedUpdates, { query: { since } })).toMatchObject({ memoryCount: 2 });
  expect(await reader.call(api.getFeedUpdates, { query: { feed: "following", since } })).toMatchObject({
    memoryCount: 1,
    authors: [{ id: followee.id }],
  });
});
