import { api, type Message, type Page, type RouteQuery } from "@moonthread/core";
import { describe, expect, test } from "vitest";

import { resetChatEpochs } from "../../src/chat/epoch";
import { connectCouple, sendMessage } from "../support/chat";
import { startServerForFile } from "../support/fixtures";

const server = await startServerForFile();
server.clock.setTime("2030-03-01T00:00:00Z");

function listSeqs(page: Pick<Page<Message>, "items">) {
  return page.items.map((message) => message.seq);
}

describe("a chat of 205 messages", async () => {
  const { userB, socketA } = await connectCouple(server);
  const messages = await Promise.all(Array.from({ length: 205 }, (_, index) => sendMessage(socketA, `m${index + 1}`)));
  const listPage = (query: RouteQuery<typeof api.listMessages>) => userB.call(api.listMessages, { query });

  test("pages of 20 list every message once, newest first", async () => {
    const pages = [await listPage({})];
    for (let cursor; (cursor = pages.at(-1)?.nextCursor);) pages.push(await listPage({ cursor }));
    expect(pages).toHaveLength(11);
    expect(pages.flatMap((page) => page.items)).toEqual(messages.toReversed());
  });

  test("the page around a message leads to its neighbours in both directions", async () => {
    const page = await listPage({ aroundId: messages[99]!.id, limit: 3 });
    expect(listSeqs(page)).toEqual([101, 100, 99]);
    expect(listSeqs(await listPage({ cursor: page.nextCursor!, limit: 2 }))).toEqual([98, 97]);
    expect(listSeqs(await listPage({ cursor: page.newerCursor!, limit: 2 }))).toEqual([103, 102]);
  });

  test("beforeSeq and afterSeq stop at the ends of the chat", async () => {
    expect(await listPage({ beforeSeq: 2 })).toMatchObject({ items: [{ seq: 1 }], nextCursor: null });
    expect(await listPage({ afterSeq: 204 })).toMatchObject({ items: [{ seq: 205 }], newerCursor: null });
  });

  test("catching up returns every missed message in order, over several pages", async () => {
    const firstPage = await userB.call(api.listChatChanges, { query: { afterRev: 2 } });
    const secondPage = await userB.call(api.listChatChanges, { query: { afterRev: firstPage.rev } });
    expect([firstPage.hasMore, secondPage.hasMore, secondPage.rev]).toEqual([true, false, 205]);
    expect([...firstPage.items, ...secondPage.items]).toEqual(messages.slice(2));
  });

  test("search results page without a gap", async () => {
    const firstPage = await userB.call(api.searchMessages, { query: { query: "7" } });
    const secondPage = await userB.call(api.searchMessages, { query: { query: "7", cursor: firstPage.nextCursor! } });
    const expectedMessages = messages.filter((message) => message.text?.includes("7")).reverse();
    expect([...firstPage.items, ...secondPage.items]).toEqual(expectedMessages);
  });

  test("a malformed cursor is refused", async () => {
    await expect(listPage({ cursor: "before-x" })).rejects.toMatchObject({ code: "invalid_input" });
  });

  test("a member of another couple gets 404 on every path", async () => {
    const { userA: stranger } = await server.createCouple();
    const { id, chatId } = messages[0]!;
    const responses = await Promise.all([
      stranger.request(api.getChat, { query: { chatId } }),
      stranger.request(api.listChatChanges, { query: { chatId, afterRev: 0 } }),
      stranger.request(api.listMessages, { query: { chatId } }),
      stranger.request(api.listMessages, { query: { aroundId: id } }),
      stranger.request(api.listMediaMessages, { query: { chatId } }),
      stranger.request(api.searchMessages, { query: { chatId, query: "m" } }),
      stranger.request(api.editMessage, { params: { id }, body: { text: "x" } }),
      stranger.request(api.unsendMessage, { params: { id } }),
      stranger.request(api.markVoicePlayed, { params: { id } }),
      stranger.request(api.setMessageReaction, { params: { id }, body: { emoji: "👍" } }),
    ]);
    expect(responses.map((response) => response.status)).toEqual(responses.map(() => 404));
  });

  test("resetting the epoch shows in the next catch-up", async () => {
    const { epoch, rev } = await userB.call(api.getChat);
    await resetChatEpochs(server.context.database);
    expect((await userB.call(api.listChatChanges, { query: { afterRev: rev } })).chat.epoch).not.toBe(epoch);
  });
});

test("a date selects the first message on or after it in the viewer's time zone", async () => {
  const { userA, userB, socketA } = await connectCouple(server);
  await userB.call(api.updateMe, { body: { timeZone: "Asia/Tokyo" } });
  const ids = [];
  for (const instant of ["2030-03-01T10:00Z", "2030-03-01T20:00Z", "2030-03-02T10:00Z", "2030-03-09T10:00Z"]) {
    server.clock.setTime(instant);
    ids.push((await sendMessage(socketA, instant)).id);
  }
  const findAnchorId = async (user: typeof userA, date: string) =>
    (await user.call(api.listMessages, { query: { date } })).anchorId;

  expect(await findAnchorId(userA, "2020-01-01")).toBe(ids[0]);
  expect(await findAnchorId(userB, "2030-03-02")).toBe(ids[1]);
  expect(await findAnchorId(userA, "2030-03-02")).toBe(ids[2]);
  expect(await findAnchorId(userA, "2031-01-01")).toBe(ids[3]);
});

describe("search", async () => {
  const { userB, socketA } = await connectCouple(server);
  const cases: [text: string, query: string][] = [
    ["周末去公园散步吧", "公园"],
    ["周末去公园散步吧", "步"],
    ["Crème Brûlée", "creme brul"],
    ["ПРИВЕТ", "риве"],
    ["οδός", "ΟΔΟΣ"],
    ["أُحِبُّكَ", "احبك"],
    ["사랑해요", "랑해"],
    ["ｶﾌｪ", "カフェ"],
    ["Straße", "STRASSE"],
    ["don’t", "don't"],
    ["❤️", "❤"],
    ["100% a_b\\c", "%"],
    ["100% a_b\\c", "_b\\"],
  ];
  for (const text of new Set(cases.map(([text]) => text))) await sendMessage(socketA, text);

  test.each(cases)("finds only %s for %s", async (text, query) => {
    expect((await userB.call(api.searchMessages, { query: { query } })).items).toMatchObject([{ text }]);
  });
});
