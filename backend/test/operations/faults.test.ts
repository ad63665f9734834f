import { randomUUID } from "node:crypto";

import { api } from "@moonthread/core";
import { expect, onTestFinished, test } from "vitest";

import { createLogger } from "../../src/logger";
import { createSmtpMailer } from "../../src/mail/mailer";
import { startServerForTest } from "../support/fixtures";
import { findFreePort } from "../support/freePort";
import { waitForBlockedQuery } from "../support/locks";
import { createSampleRecords } from "../support/sampleRecords";
import { startServerProcess } from "../support/serverProcess";
import { TestClient } from "../support/TestClient";

test("after a lost LISTEN connection, sockets are told to reconnect and delivery across processes resumes", async () => {
  const server = await startServerForTest();
  const otherServer = await startServerForTest({ environment: server.sharedEnvironment });
  const { userA, userB } = await server.createCouple();
  const remoteUserB = new TestClient(otherServer.url, userB.token);
  const staleSockets = [await userA.openSocket(), await remoteUserB.openSocket()];

  await server.context.pool.query(`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'moonthread-listen'`);
  expect(await Promise.all(staleSockets.map((socket) => socket.closeCode))).toEqual([1012, 1012]);

  const [senderSocket, recipientSocket] = [await userA.openSocket(), await remoteUserB.openSocket()];
  senderSocket.sendFrame({ type: "message.send", clientId: "1", kind: "text", text: "back" });
  expect((await recipientSocket.takeFrame("message.new")).message.text).toBe("back");
});

test("a dead mail server gives a clear refusal", async () => {
  const mailer = createSmtpMailer(`smtp://127.0.0.1:${await findFreePort()}`, "moonthread@example.com");
  const { anonymousClient } = await startServerForTest({ dependencies: { mailer, logger: createLogger("silent") } });
  expect(await anonymousClient.request(api.requestEmailCode, { body: { email: "mei@example.com" } })).toEqual({
    status: 503,
    body: { error: { code: "unavailable", message: "We couldn't send the e-mail. Check the address and try again." } },
  });
});

test("a client that never reads is disconnected, and its messages stay stored", async () => {
  const server = await startServerForTest();
  const { userA, userB } = await server.createCouple();
  const [senderSocket, stalledSocket] = [await userA.openSocket(), await userB.openSocket()];
  stalledSocket.socket.pause();

  let sentCount = 0;
  while (server.context.sockets.listConnections(userB.id).length > 0 && sentCount < 2000) {
    senderSocket.sendFrame({
      type: "message.send",
      clientId: String(sentCount++),
      kind: "text",
      text: "👨‍👩‍👧‍👦".repeat(4000),
    });
    await senderSocket.takeFrame("message.ack");
  }

  expect(server.context.sockets.listConnections(userB.id)).toEqual([]);
  expect((await server.context.pool.query("SELECT count(*) FROM messages")).rows).toEqual([{ count: sentCount }]);
});

test("SIGTERM lets a request in progress finish, then the process exits cleanly", async () => {
  const server = await startServerForTest();
  const serverProcess = await startServerProcess(server.sharedEnvironment);
  onTestFinished(() => serverProcess.stop());
  const user = await server.createUser();
  const client = new TestClient(serverProcess.url, user.token);
  const socket = await client.openSocket();

  // A row lock holds the request in progress.
  const lockClient = await server.context.pool.connect();
  await lockClient.query("BEGIN; SELECT 1 FROM users FOR UPDATE");
  const update = client.call(api.updateMe, { body: { nickname: "Drained" } });
  await waitForBlockedQuery(server, "users");
  const exitCode = serverProcess.stop();
  await socket.closeCode;
  await lockClient.query("COMMIT");
  lockClient.release();

  expect((await update).nickname).toBe("Drained");
  expect(await exitCode).toBe(0);
});

test("the most detailed log holds no content, address, code or token", async () => {
  let log = "";
  const logger = createLogger("debug", { write: (line) => void (log += line) });
  const server = await startServerForTest({ dependencies: { logger } });
  const { userA } = await server.createCouple();
  const marker = randomUUID().slice(-12);
  const { memory } = await createSampleRecords(userA, marker);
  await userA.call(api.searchMessages, { query: { query: marker } });
  await (await fetch(memory.media[0].url)).arrayBuffer();
  await server.waitForJobs();

  expect(log).toContain('"route":"/api/messages/search"');
  const linkPath = new URL(memory.media[0].url).pathname;
  for (const secret of [marker, userA.email, userA.token, linkPath]) expect(log).not.toContain(secret);
  expect(log).not.toMatch(new RegExp(`(?<!"pid":)\\b${server.readSignInCode(userA.email)}\\b`));
});
