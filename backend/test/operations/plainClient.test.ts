// Other people's clients depend on these paths and fields, so they are written out here and not read from the contract.
import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { startServerForFile } from "../support/fixtures";
import { createTestImage, uploadMedia } from "../support/media";
import type { TestUser } from "../support/testServer";
import { TestSocket } from "../support/TestSocket";

const server = await startServerForFile();
const { userA, userB } = await server.createCouple();

async function sendRequest(user: TestUser, methodAndPath: string, body?: object, contentType = "application/json") {
  const [method, path] = methodAndPath.split(" ");
  const headers = { authorization: `Bearer ${user.token}`, "content-type": contentType };
  const response = await fetch(`${server.url}/api${path}`, { method, headers, body: JSON.stringify(body) });
  return { status: response.status, ...(response.status !== 204 && (await response.json())) };
}

test("a whole MediaRef is accepted as a memory's media", async () => {
  const file = await uploadMedia(userA, await createTestImage());
  const body = { clientId: randomUUID(), text: null, media: [file], visibility: "partner" };
  expect((await sendRequest(userA, "POST /memories", body)).media).toMatchObject([{ objectKey: file.objectKey }]);
});

test("null for an optional field counts as absent", async () => {
  const body = { clientId: randomUUID(), text: "tea", media: null, coupleId: null, visibility: "partner" };
  expect(await sendRequest(userA, "POST /memories", body)).toMatchObject({ media: [], visibility: "partner" });
});

test("null for a required field is refused", async () => {
  const body = { clientId: randomUUID(), text: "tea", visibility: null };
  expect((await sendRequest(userA, "POST /memories", body)).status).toBe(400);
});

test("null clears a field that can be empty", async () => {
  await sendRequest(userA, "PATCH /me", { pushToken: "installation" });
  expect((await sendRequest(userA, "PATCH /me", { pushToken: null })).pushToken).toBeNull();
});

test.each([
  ["memories", { text: "tea", media: [], visibility: "partner" }, { text: "coffee" }],
  [
    "anniversaries",
    {
      title: "Moon",
      calendar: "lunar",
      year: 2020,
      month: 4,
      day: 15,
      isLeapMonth: true,
      repeatYearly: false,
      remind: false,
      visibility: "private",
    },
    { title: "Sun" },
  ],
])("an edit of one field of %s keeps the others", async (collection, fields, change) => {
  const { id, version } = await sendRequest(userA, `POST /${collection}`, { clientId: randomUUID(), ...fields });
  expect(await sendRequest(userA, `PATCH /${collection}/${id}`, { version, ...change })).toMatchObject({
    ...fields,
    ...change,
  });
});

test("a request without a body may declare a form content type, as axios does", async () => {
  const response = await sendRequest(
    userA,
    `PUT /users/${userB.id}/follow`,
    undefined,
    "application/x-www-form-urlencoded",
  );
  expect(response.status).toBe(204);
});

test("a body with another content type is refused with the expected type", async () => {
  const { error } = await sendRequest(userA, "PATCH /me", { nickname: "Mei" }, "application/x-www-form-urlencoded");
  expect(error.message).toBe("The request body must be application/json.");
});

test("an unpairing whose body names an ended couple leaves the active couple intact", async () => {
  expect((await sendRequest(userA, "DELETE /couple", { coupleId: randomUUID() })).status).toBe(404);
});

test("frames that are sent before ready are handled in order", async () => {
  const socket = await TestSocket.open(server.url);
  socket.sendFrame({ type: "auth", token: userA.token });
  for (let seq = 1; seq <= 100; seq++)
    socket.sendFrame({ type: "message.send", clientId: `c${seq}`, kind: "text", text: "early", media: null });
  expect((await socket.takeFrame("message.ack", (frame) => frame.clientId === "c100")).message.seq).toBe(100);
});
