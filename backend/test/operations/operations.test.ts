import { api } from "@moonthread/core";
import { describe, expect, test } from "vitest";

import { unlockAbandonedJobs } from "../../src/jobs/crashRecovery";
import { enqueueJob } from "../../src/jobs/queue";
import { startServerForFile, startServerForTest } from "../support/fixtures";

const server = await startServerForFile({ environment: { METRICS_TOKEN: "metrics-secret" } });

function fetchMetrics(serverUrl, token) {
  return fetch(`${serverUrl}/api/metrics`, { headers: { authorization: `Bearer ${token}` } });
}

describe("metrics", () => {
  test("are closed when METRICS_TOKEN is unset", async () => {
    const { url } = await startServerForTest();
    expect((await fetchMetrics(url, undefined)).status).toBe(404);
  });

  test("are closed to a user's session token", async () => {
    expect((await fetchMetrics(server.url, (await server.createUser()).token)).status).toBe(404);
  });

  test("report open sockets and requests by route pattern", async () => {
    await (await server.createUser()).openSocket();
    const metrics = await (await fetchMetrics(server.url, "metrics-secret")).text();
    expect(metrics).toContain("moonthread_sockets 1");
    expect(metrics).toContain('method="PATCH",route="/api/me",status="200"');
  });
});

test("responses carry a content security policy that allows no inline script", async () => {
  const policy = (await fetch(`${server.url}/api/health`)).headers.get("content-security-policy");
  expect(policy).toContain("default-src 'self'");
  expect(policy).not.toContain("script-src");
});

test("the OpenAPI document has an operation for every contract route", async () => {
  const { paths } = await server.anonymousClient.call(api.getOpenApiDocument);
  const operationIds = Object.values(paths).flatMap((path) =>
    Object.values(path).map((operation) => operation.operationId),
  );
  expect(operationIds.sort()).toEqual(Object.keys(api).sort());
});

test.each([
  ["is ignored by default", undefined, 429],
  ["identifies the client behind a trusted proxy", "127.0.0.0/8", 204],
])("X-Forwarded-For %s", async (_description, trustedProxies, expectedStatus) => {
  // This scale allows one sign-in code for each client.
  const { url } = await startServerForTest({
    environment: { TRUSTED_PROXIES: trustedProxies, RATE_LIMIT_SCALE: "0.001" },
  });
  const requestCode = (index) =>
    fetch(`${url}/api/auth/email/request`, {
      method: "POST",
      headers: { "content-type": "application/json", "x-forwarded-for": `192.0.2.${index}` },
      body: JSON.stringify({ email: `user${index}@example.com` }),
    });
  await requestCode(1);
  expect((await requestCode(2)).status).toBe(expectedStatus);
});

test("a job locked by a killed process is unlocked, and one locked by a live process is not", async () => {
  const { context } = await startServerForTest();
  for (const jobKey of ["killed", "live"])
    await enqueueJob(context.database, { name: "unhandled_job" }, {}, { jobKey });
  await context.pool.query(`
    INSERT INTO job_worker_heartbeats VALUES ('live', now());
    UPDATE graphile_worker._private_jobs SET locked_by = key, locked_at = now() - interval '1 minute'`);
  await unlockAbandonedJobs(context);
  const { rows } = await context.pool.query("SELECT key FROM graphile_worker.jobs WHERE locked_by IS NOT NULL");
  expect(rows).toEqual([{ key: "live" }]);
});
