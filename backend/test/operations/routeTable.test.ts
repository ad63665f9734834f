import { randomUUID } from "node:crypto";

import { api, API_PREFIX } from "@moonthread/core";
import { expect, test } from "vitest";

import { startServerForFile } from "../support/fixtures";

const server = await startServerForFile();

/** Each of these is public, or is authorized by a code, signature or token of its own. */
const OPEN_ROUTE_NAMES = [
  "downloadExport",
  "downloadMedia",
  "getHealth",
  "getMetrics",
  "getOpenApiDocument",
  "getReadiness",
  "getUnsubscribePage",
  "listSocialProviders",
  "receiveProviderFormPost",
  "receiveProviderRedirect",
  "requestEmailCode",
  "signInSocially",
  "startSocialSignIn",
  "unsubscribe",
  "uploadFile",
  "uploadPart",
  "uploadPoster",
  "verifyEmailCode",
];

test("every route that is not listed as open answers 401 without a session", async () => {
  const openRouteNames = [];
  for (const [name, { method, path }] of Object.entries(api)) {
    const url = server.url + API_PREFIX + path.replace(/:\w+/g, randomUUID());
    const response = await fetch(url, { method, redirect: "manual" });
    await response.arrayBuffer();
    if (response.status !== 401) openRouteNames.push(name);
  }
  expect(openRouteNames.sort()).toEqual(OPEN_ROUTE_NAMES);
});

test("the server has no route outside the contract but the web app's files", () => {
  const routeTree = server.registry.app.printRoutes({ commonPrefix: false });
  const staticFileRouteCount = 1;
  expect(routeTree.match(/\b(GET|POST|PUT|PATCH|DELETE)\b/g)).toHaveLength(
    Object.keys(api).length + staticFileRouteCount,
  );
});
