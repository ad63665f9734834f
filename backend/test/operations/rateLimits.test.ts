import { api, type Memory } from "@moonthread/core";
import { expect, test } from "vitest";

import { createAlbum, setVisibility } from "../support/albums";
import { sendMessage } from "../support/chat";
import { startServerForFile } from "../support/fixtures";
import { createMemory } from "../support/memories";
import { TestClient } from "../support/TestClient";
import { TestSocket } from "../support/TestSocket";

const server = await startServerForFile();
const { userA } = await server.createCouple();
const album = await createAlbum(userA);
const message = await sendMessage(await userA.openSocket(), "tea?");

// This scale rounds every limit up to one.
const limitedServer = await startServerForFile({
  environment: { ...server.sharedEnvironment, RATE_LIMIT_SCALE: "1e-9" },
});
const client = new TestClient(limitedServer.url, userA.token);

test.each([
  ["new memories", () => createMemory(client)],
  ["album changes", () => setVisibility(client, album, "private")],
  [
    "changes to messages",
    () => client.call(api.editMessage, { params: { id: message.id }, body: { text: "coffee?" } }),
  ],
])("%s above the rate limit are refused with the limit's name", async (limitName, sendRequest) => {
  await sendRequest();
  await expect(sendRequest()).rejects.toThrow(`the limit of 1 ${limitName}`);
});

test("a wrong invite code counts against the limit of invite codes", async () => {
  // `createCouple` has used up both the user's and the client address's limit.
  await server.context.pool.query("DELETE FROM rate_limit_windows");
  const enterWrongCode = () => client.call(api.createPairRequest, { body: { inviteCode: "000000" } });
  await expect(enterWrongCode()).rejects.toMatchObject({ code: "not_found" });
  await expect(enterWrongCode()).rejects.toThrow("the limit of 1 invite codes");
});

/** Returns two private memories of a new user, and a function that publishes some of them on the limited server. */
async function createUnpublishedMemories() {
  const author = await server.createUser();
  const limitedAuthor = new TestClient(limitedServer.url, author.token);
  function publishMemories(...selection: Memory[]) {
    const memories = selection.map(({ id, version }) => ({ id, version }));
    return limitedAuthor.call(api.changeMemoryVisibility, { body: { memories, visibility: "public" } });
  }
  return { first: await createMemory(author), second: await createMemory(author), publishMemories };
}

test("each memory that is published in one request counts as a public post", async () => {
  const { first, second, publishMemories } = await createUnpublishedMemories();
  await expect(publishMemories(first, second)).rejects.toThrow("limit of 1 public posts an hour. You have 1 left");
});

test("a refused selection uses up none of the limit", async () => {
  const { first, second, publishMemories } = await createUnpublishedMemories();
  await expect(publishMemories(first, second)).rejects.toMatchObject({ code: "rate_limited" });
  expect((await publishMemories(first)).items).toMatchObject([{ visibility: "public" }]);
});

test("repeating a publication does not count again", async () => {
  const { first, publishMemories } = await createUnpublishedMemories();
  await publishMemories(first);
  expect((await publishMemories(first)).items).toMatchObject([{ visibility: "public" }]);
});

test("a socket above the user's limit is told to try again later", async () => {
  await client.openSocket();
  const socket = await TestSocket.open(limitedServer.url);
  socket.sendFrame({ type: "auth", token: userA.token });
  expect(await socket.closeCode).toBe(1013);
});
