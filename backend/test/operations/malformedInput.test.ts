import { randomUUID } from "node:crypto";
import { parse as parseQueryString } from "node:querystring";

import { api, API_PREFIX, MEBIBYTE, parseBody, parseQuery } from "@moonthread/core";
import { afterAll, expect, test } from "vitest";

import {
  heartFrameSchema,
  presenceFrameSchema,
  receiptFrameSchema,
  textFrameSchema,
  typingFrameSchema,
} from "../../src/chat/frameParsers";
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
    return { status: response.status, text: await response.text() };
  };
}

/** Returns inputs for `route` that each have an unexpected value in one field. */
function generateInputs(route) {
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
  return inputs;
}

function isRefusedBySchema(route, { body, queryString }) {
  try {
    if (body === undefined) parseQuery(route.query, { ...parseQueryString(queryString) });
    else parseBody(route.body, JSON.parse(body));
    return false;
  } catch {
    return true;
  }
}

const isClientError = (status) => status >= 400 && status < 500;

const routes = Object.entries(api);

test.each(routes.filter(([, route]) => route.body || route.query))(
  "%s answers input that its schema refuses with a 4xx, and no input with a 500",
  async (_name, route) => {
    const sendRequest = await prepareRoute(route);
    const failures = [];
    for (const input of generateInputs(route)) {
      const { status, text } = await sendRequest(input);
      const isRefusalMissing = !isClientError(status) && isRefusedBySchema(route, input);
      if (isRefusalMissing || text.includes('"code":"internal"'))
        failures.push(`${status} for ${JSON.stringify(input).slice(0, 300)}`);
    }
    expect(failures, cappedServer.getOutput().slice(-1500)).toEqual([]);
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
      statuses.add(isClientError(response.status) ? "4xx" : `${response.status} from ${method} ${path}`);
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

test.each(routes.filter(([, route]) => route.body))(
  "%s refuses a body above 1 MB with the limit",
  async (_name, route) => {
    const sendRequest = await prepareRoute(route);
    const { status, text } = await sendRequest({ body: JSON.stringify({ text: "x".repeat(MEBIBYTE) }) });
    expect(status).toBe(413);
    expect(JSON.parse(text).error).toEqual({
      code: "too_large",
      message: "That request is larger than the 1 MB limit.",
    });
  },
);

test("the connection stays open for a client that is still sending an oversized body", async () => {
  const response = await fetch(cappedServer.url + API_PREFIX + api.requestEmailCode.path, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: "x".repeat(8 * MEBIBYTE),
  });
  expect((await response.json()).error.code).toBe("too_large");
  expect(response.headers.get("connection")).not.toBe("close");
});

test("a URL above the header size limit is refused in the API's error format", async () => {
  const response = await fetch(`${cappedServer.url}/api/health?${"x".repeat(20_000)}`);
  expect(response.status).toBe(413);
  expect((await response.json()).error.code).toBe("too_large");
});

const FRAME_SCHEMAS = {
  "chat.heart": heartFrameSchema,
  "chat.typing": typingFrameSchema,
  "message.receipt": receiptFrameSchema,
  "message.send": textFrameSchema,
  "presence.set": presenceFrameSchema,
};

test("bad input is generated for every frame type that the server handles", () => {
  expect(Object.keys(FRAME_SCHEMAS).sort()).toEqual([...setupServer.registry.frameHandlers.keys()].sort());
});

test.each(Object.entries(FRAME_SCHEMAS))(
  "the %s frame answers no bad input with an internal error",
  async (type, schema) => {
    const { userA } = await setupServer.createCouple();
    const socket = await new TestClient(cappedServer.url, userA.token).openSocket();
    for (const name of Object.keys(schema.fields)) {
      for (const value of UNEXPECTED_JSON_VALUES)
        socket.socket.send(replaceField({ ...createValidValue(schema), type }, name, value));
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
