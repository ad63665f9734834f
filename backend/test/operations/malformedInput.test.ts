import { randomUUID } from "node:crypto";

import { api, API_PREFIX, MEBIBYTE } from "@moonthread/core";
import { afterAll, expect, test } from "vitest";

import { startServerForFile } from "../support/fixtures";
import { createSampleRecords } from "../support/sampleRecords";
import { startServerProcess } from "../support/serverProcess";
import { TestClient } from "../support/TestClient";
import { TestSocket } from "../support/TestSocket";
import { createValidValue, replaceField, UNEXPECTED_JSON_VALUES, UNEXPECTED_QUERY_VALUES } from "./generatedInput";

const setupServer = await startServerForFile();
const cappedServer = await startServerProcess(setupServer.sharedEnvironment, ["--max-old-space-size=192"]);
afterAll(() => cappedServer.stop());

async function createCoupleWithRecords() {
  const couple = await setupServer.createCouple();
  return { ...couple, records: await createSampleRecords(couple.userA, "sample") };
}

const sharedCouple = await createCoupleWithRecords();

/** Fills the path with the ids of real records. A DELETE gets its own, so that other routes still find theirs. */
async function prepareRoute({ method, path }) {
  const { userA, userB, records } = method === "DELETE" ? await createCoupleWithRecords() : sharedCouple;
  const idsByCollection = {
    albums: records.album.id,
    anniversaries: records.anniversary.id,
    comments: records.comment.id,
    items: records.albumItem.id,
    media: records.albumItem.media.objectKey,
    members: userB.id,
    memories: records.memory.id,
    messages: records.message.id,
    users: userB.id,
  };
  const filledPath = path.replace(
    /([\w-]+)\/:\w+/g,
    (_match, collection) => `${collection}/${idsByCollection[collection] ?? randomUUID()}`,
  );
  return async ({ queryString = "", body = undefined }) => {
    const response = await fetch(`${cappedServer.url}${API_PREFIX}${filledPath}?${queryString}`, {
      method,
      headers: { authorization: `Bearer ${userA.token}`, "content-type": "application/json" },
      body,
      redirect: "manual",
    });
    const isInternalError = (await response.text()).includes('"code":"internal"');
    return { status: response.status, isInternalError };
  };
}

const routes = Object.entries(api);

test.each(routes.filter(([, route]) => route.body || route.query))(
  "%s answers no bad input with a 500",
  async (_name, route) => {
    const sendRequest = await prepareRoute(route);
    const inputs = [];
    for (const name of Object.keys(route.body?.fields ?? {})) {
      for (const value of UNEXPECTED_JSON_VALUES)
        inputs.push({ body: replaceField(createValidValue(route.body), name, value) });
    }
    for (const name of Object.keys(route.query?.fields ?? {})) {
      const otherParameters = new URLSearchParams(createValidValue(route.query));
      otherParameters.delete(name);
      for (const value of [...UNEXPECTED_QUERY_VALUES, `a&${name}=b`])
        inputs.push({ queryString: `${otherParameters}&${name}=${value}` });
    }

    const failingInputs = [];
    for (const input of inputs) {
      if ((await sendRequest(input)).isInternalError) failingInputs.push(JSON.stringify(input).slice(0, 300));
    }
    expect(failingInputs, cappedServer.getOutput().slice(-1500)).toEqual([]);
  },
);

test("a body that is not a JSON object of known fields is refused on every route", async () => {
  const { token } = await setupServer.createUser();
  const bodies = [
    "{",
    "[]",
    '"text"',
    '{"unknownField":1}',
    '{"__proto__":{}}',
    '{"a":'.repeat(50_000) + 1 + "}".repeat(50_000),
  ];
  const statuses = new Set();
  for (const [, { method, path }] of routes.filter(([, route]) => route.body)) {
    for (const body of bodies) {
      const headers = { authorization: `Bearer ${token}`, "content-type": "application/json" };
      const response = await fetch(cappedServer.url + API_PREFIX + path.replace(/:\w+/g, randomUUID()), {
        method,
        headers,
        body,
      });
      await response.arrayBuffer();
      statuses.add(
        response.status >= 400 && response.status < 500 ? "4xx" : `${response.status} from ${method} ${path}`,
      );
    }
  }
  expect([...statuses]).toEqual(["4xx"]);
});

test.each(["x", "%00", "%ff", "-1", "9".repeat(30), "x".repeat(2000)].map((value) => [value.slice(0, 10), value]))(
  "the path parameter %s is refused on every route",
  async (_label, value) => {
    const { token } = await setupServer.createUser();
    const failures = [];
    for (const [name, { method, path }] of routes.filter(([, route]) => route.path.includes(":"))) {
      const url = cappedServer.url + API_PREFIX + path.replace(/:\w+/g, value);
      const response = await fetch(url, { method, headers: { authorization: `Bearer ${token}` }, redirect: "manual" });
      await response.arrayBuffer();
      if (response.status >= 500) failures.push(name);
    }
    expect(failures).toEqual([]);
  },
);

test("a body above 1 MB is refused with the limit", async () => {
  const response = await setupServer.registry.app.inject({
    method: "POST",
    url: "/api/auth/email/request",
    payload: { email: "x".repeat(MEBIBYTE) },
  });
  expect(response.json().error).toEqual({ code: "too_large", message: "That request is larger than the 1 MB limit." });
});

const FRAME_FIELDS = [
  "clientId",
  "coupleId",
  "id",
  "isActive",
  "isTyping",
  "kind",
  "media",
  "replyToId",
  "status",
  "text",
  "type",
];

test.each([...setupServer.registry.frameHandlers.keys()])(
  "the %s frame answers no bad input with an internal error",
  async (type) => {
    const { userA } = await setupServer.createCouple();
    const socket = await new TestClient(cappedServer.url, userA.token).openSocket();
    const validFieldsByType = {
      "message.send": () => ({ clientId: randomUUID(), kind: "text", text: "hello" }),
      "message.receipt": () => ({ id: randomUUID(), status: "read" }),
    };
    for (const name of FRAME_FIELDS) {
      for (const value of UNEXPECTED_JSON_VALUES)
        socket.socket.send(replaceField({ type, ...validFieldsByType[type]?.() }, name, value));
    }
    // Sends are stored in order, so this ack follows the answer to every earlier send.
    socket.sendFrame({ type: "message.send", clientId: "last", kind: "text", text: "still connected" });
    await socket.takeFrame("message.ack", (frame) => frame.clientId === "last");

    const errorCodes = new Set((await socket.drainFrames()).map((frame) => frame.error?.code));
    expect(errorCodes).toContain("invalid_input");
    expect(errorCodes, cappedServer.getOutput().slice(-1500)).not.toContain("internal");
  },
);

test.each([
  ["is not JSON", "{", 1008],
  ["is not an auth frame", '{"type":"message.send"}', 1008],
  ["has an unknown token", '{"type":"auth","token":"a\\u0000"}', 4401],
  ["is above the size limit", "x".repeat(MEBIBYTE), 1009],
])("a socket whose first frame %s is closed", async (_description, frame, expectedCloseCode) => {
  const socket = await TestSocket.open(cappedServer.url);
  socket.socket.send(frame);
  expect(await socket.closeCode).toBe(expectedCloseCode);
});
