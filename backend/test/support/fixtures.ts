import { afterAll, onTestFinished } from "vitest";

import { startTestServer, type TestServerOptions } from "./testServer";

/** Starts a server that the tests of one file share. Await it at the top level. */
export async function startServerForFile(options?: TestServerOptions) {
  const server = await startTestServer(options);
  afterAll(() => server.stop());
  return server;
}

/** Starts a server for the running test only. */
export async function startServerForTest(options?: TestServerOptions) {
  const server = await startTestServer(options);
  onTestFinished(() => server.stop());
  return server;
}
