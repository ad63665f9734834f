import { api, SOCKET_CLOSE_UNAUTHENTICATED } from "@moonthread/core";
import { expect, test } from "vitest";

import { startServerForFile } from "../support/fixtures";
import { TestClient } from "../support/TestClient";

const server = await startServerForFile({ environment: { RATE_LIMIT_SCALE: "1" } });
const otherServer = await startServerForFile({ environment: server.sharedEnvironment });

test("signing out on one process closes the session's socket on another", async () => {
  const user = await server.createUser();
  const socket = await new TestClient(otherServer.url, user.token).openSocket();
  await user.call(api.signOut);
  expect(await socket.closeCode).toBe(SOCKET_CLOSE_UNAUTHENTICATED);
});

test("a rate limit counts requests to all processes together", async () => {
  const responses = await Promise.all(
    Array.from({ length: 16 }, (_, index) =>
      [server, otherServer][index % 2].anonymousClient.request(api.requestEmailCode, {
        body: { email: "mei@example.com" },
      }),
    ),
  );
  expect(responses.filter((response) => response.status === 204)).toHaveLength(10);
});
