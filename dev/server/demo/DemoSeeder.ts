import type { ServerContext } from "@moonthread/backend/context";
import type { TestClient } from "@moonthread/backend/test/support/TestClient";

import type { DEMO_PEOPLE } from "./people";

export type DemoUser = TestClient & { id: string };

export interface DemoContext {
  server: ServerContext;
  users: Record<keyof typeof DEMO_PEOPLE, DemoUser>;
  /** Sets the server's clock to `ageMs` before the present, so that the next records are created in the past. */
  setRecordAge(ageMs: number): void;
}

/** Adds one feature's demo records through the public API. */
export type DemoSeeder = (demo: DemoContext) => Promise<void>;
