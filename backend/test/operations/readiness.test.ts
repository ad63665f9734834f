import { once } from "node:events";
import { connect } from "node:net";
import { text } from "node:stream/consumers";

import { api } from "@moonthread/core";
import { expect, test } from "vitest";

import { createLogger } from "../../src/logger";
import { runDuringDatabaseOutage } from "../support/database";
import { startServerForTest } from "../support/fixtures";
import { waitUntil } from "../support/waitUntil";

test("/api/ready answers 503 for as long as the database is unreachable", async () => {
  const server = await startServerForTest({ dependencies: { logger: createLogger("silent") } });
  const requestReadiness = () => server.anonymousClient.request(api.getReadiness);

  expect(await runDuringDatabaseOutage(server.sharedEnvironment.DATABASE_URL, requestReadiness)).toEqual({
    status: 503,
    body: { error: { code: "unavailable", message: "The database is unreachable." } },
  });
  await expect.poll(requestReadiness).toEqual({ status: 200, body: { status: "ok" } });
});

test("/api/ready answers 503 on an open connection while the server shuts down", async () => {
  const server = await startServerForTest();
  const httpServer = server.registry.app.server;
  const clientSocket = connect(httpServer.address().port, "127.0.0.1");
  const [serverSocket] = await once(httpServer, "connection");
  // Incomplete headers keep the connection from being closed as idle.
  clientSocket.write("GET /api/ready HTTP/1.1\r\nHost: 127.0.0.1\r\n");
  await waitUntil("the server to read the request line", () => serverSocket.bytesRead > 0);

  const shutdown = server.stop();
  await waitUntil("the server to stop listening", () => !httpServer.listening);
  clientSocket.write("\r\n");
  const [headers, body] = (await text(clientSocket)).split("\r\n\r\n");
  await shutdown;

  expect(headers).toMatch(/^HTTP\/1.1 503 /);
  expect(JSON.parse(body)).toMatchObject({ error: { code: "unavailable" } });
});
