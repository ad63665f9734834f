import { getDateInZone } from "@moonthread/core";
import { afterAll } from "vitest";

import { startServerForFile } from "../support/fixtures";
import { startMockProvider } from "../support/mockProvider";

export async function startAssistantForFile(environment = {}) {
  const provider = await startMockProvider();
  const server = await startServerForFile({ environment: { ...provider.environment, ...environment } });
  // Far from midnight, when the daily count restarts.
  server.clock.setTime(`${getDateInZone(new Date(), "UTC")}T12:00:00Z`);
  afterAll(provider.stop);
  return { provider, server };
}
