import { randomUUID } from "node:crypto";

import { api, type RouteBody } from "@moonthread/core";

import type { TestClient } from "./TestClient";

/** By default: 20 May, yearly, with a reminder, and shared if the owner is paired. */
export function createAnniversary(owner: TestClient, fields: Partial<RouteBody<typeof api.createAnniversary>> = {}) {
  const defaults = {
    clientId: randomUUID(),
    title: "First date",
    calendar: "solar",
    year: 2020,
    month: 5,
    day: 20,
  } as const;
  return owner.call(api.createAnniversary, { body: { ...defaults, ...fields } });
}
