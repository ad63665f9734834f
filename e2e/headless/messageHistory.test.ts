import { sendMessage } from "@moonthread/backend/test/support/chat";
import { startServerForFile } from "@moonthread/backend/test/support/fixtures";
import { api } from "@moonthread/core";
import { expect, test, vi } from "vitest";

import { getChatReplica } from "@/services/chat/ChatReplica";
import { MessageHistory } from "@/services/chat/MessageHistory";

import { startDevice } from "./support/fixtures";

const MESSAGE_COUNT = 10_000;
const BATCH_SIZE = 50;

const server = await startServerForFile();
const { userA, userB } = await server.createCouple();
const socketA = await userA.openSocket();
for (let offset = 0; offset < MESSAGE_COUNT; offset += BATCH_SIZE) {
  await Promise.all(Array.from({ length: BATCH_SIZE }, (_, index) => sendMessage(socketA, `m${offset + index + 1}`)));
}

async function openHistory() {
  const { account, chatState } = await startDevice(userB);
  await getChatReplica(account).catchUp();
  const history = new MessageHistory(account.client, chatState.chat.id, chatState.recent);
  getChatReplica(account).onMessages((messages) => history.applyMessages(messages));
  return { account, history, getWindow: () => history.snapshot.getValue().window };
}

test("paging through 10,000 messages and back keeps a bounded window with no holes", async () => {
  const { history, getWindow } = await openHistory();
  async function scrollOnePage(direction: "older" | "newer") {
    history.setVisibleSeq(getWindow().messages.at(direction === "older" ? 0 : -1).seq);
    await history.loadPage(direction);
    const { messages, firstSeq } = getWindow();
    expect(messages.length).toBeLessThanOrEqual(401);
    expect(messages.map(({ text }) => text)).toEqual(messages.map((_, index) => `m${firstSeq + index}`));
  }

  while (getWindow().firstSeq > 1) await scrollOnePage("older");
  while (getWindow().lastSeq !== null) await scrollOnePage("newer");
  expect(getWindow().messages.at(-1).seq).toBe(MESSAGE_COUNT);
});

test("a message that is unsent while its page is loading does not come back with the page", async () => {
  const { account, history, getWindow } = await openHistory();
  const callServer = account.client.call.bind(account.client);
  const unsentSeq = getWindow().firstSeq - 1;
  vi.spyOn(account.client, "call").mockImplementationOnce(async (...args) => {
    const stalePage = await callServer(...args);
    const update = new Promise((resolve) => getChatReplica(account).onMessages(resolve));
    await userA.call(api.unsendMessage, { params: { id: stalePage.items[0].id } });
    await update;
    return stalePage;
  });

  await history.loadPage("older");
  expect(getWindow().messages.find(({ seq }) => seq === unsentSeq)).toMatchObject({ text: null });
});
