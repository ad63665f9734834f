import { api } from "@moonthread/core";
import { expect, test } from "vitest";

import { startServerForFile } from "../support/fixtures";
import { createMemory, listHomeTexts } from "../support/memories";

const server = await startServerForFile();
server.clock.setTime("2030-02-28T12:00:00Z");

test("Home pages through both partners' memories by date, each once", async () => {
  const { userA, userB } = await server.createCouple();
  const dates = Array.from({ length: 45 }, (_, index) => `2029-0${1 + (index % 7)}-01`);
  await Promise.all(
    dates.map((date, index) => createMemory(index % 3 ? userA : userB, { date, visibility: "partner" })),
  );

  const pages = [await userA.call(api.listMemories)];
  while (pages.at(-1).nextCursor)
    pages.push(await userA.call(api.listMemories, { query: { cursor: pages.at(-1).nextCursor } }));
  const memories = pages.flatMap((page) => page.items);
  expect(pages.map((page) => page.items.length)).toEqual([20, 20, 5]);
  expect(memories.map((memory) => memory.date)).toEqual(dates.sort().reverse());
  expect(new Set(memories.map((memory) => memory.id)).size).toBe(45);
});

test.for([
  ["公园", "周末去公园散步吧"],
  ["FERRY", "The last ferry"],
  ["%", "100% sure"],
])("a search for %s finds only the memory that contains it", async ([query, expectedText]) => {
  const user = await server.createUser();
  for (const text of ["周末去公园散步吧", "The last ferry", "100% sure"]) await createMemory(user, { text });
  expect(await listHomeTexts(user, { query })).toEqual([expectedText]);
});

test.for([
  ["UTC", ["2029-02-28", "2028-02-29"]],
  ["Pacific/Auckland", ["2029-03-01"]],
] as const)("On this day follows the date in %s, with 29 February on the 28th", async ([timeZone, expectedDates]) => {
  const user = await server.createUser("Mei", { timeZone });
  for (const date of ["2030-02-28", "2029-03-01", "2029-02-28", "2028-02-29"]) await createMemory(user, { date });
  expect((await user.call(api.listOnThisDay)).items.map((memory) => memory.date)).toEqual(expectedDates);
});
