import { hash, timingSafeEqual } from "node:crypto";

import { createNotFoundError, SECOND_MS } from "@moonthread/core";
import type { FastifyInstance } from "fastify";
import { collectDefaultMetrics, Gauge, Histogram, Registry } from "prom-client";

import type { ServerContext } from "../context";

async function countJobs({ pool }: ServerContext, condition: string): Promise<number> {
  const { rows } = await pool.query<{ count: number }>(`SELECT count(*) FROM graphile_worker.jobs WHERE ${condition}`);
  return rows[0]?.count ?? 0;
}

function createMetricsRegistry(context: ServerContext, app: FastifyInstance): Registry {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });

  function addGauge(name: string, help: string, readValue: () => number | Promise<number>): void {
    const gauge: Gauge = new Gauge({
      name: `moonthread_${name}`,
      help,
      registers: [registry],
      // A scrape must still report the process's own metrics while the database is down.
      collect: async () => gauge.set(await Promise.resolve(readValue()).catch(() => NaN)),
    });
  }
  addGauge("sockets", "Authenticated sockets on this process", () => context.sockets.listAllConnections().length);
  addGauge("database_waiting_queries", "Queries waiting for a pooled connection", () => context.pool.waitingCount);
  addGauge("jobs_due", "Jobs that are due or running", () =>
    countJobs(context, "run_at <= now() AND attempts < max_attempts"),
  );
  addGauge("jobs_failing", "Jobs whose last attempt failed", () => countJobs(context, "last_error IS NOT NULL"));

  const requestDuration = new Histogram({
    name: "moonthread_http_request_duration_seconds",
    help: "Duration of HTTP requests by route pattern",
    labelNames: ["method", "route", "status"],
    registers: [registry],
  });
  app.addHook("onResponse", (request, reply, done) => {
    const labels = { method: request.method, route: request.routeOptions.url ?? "unknown", status: reply.statusCode };
    requestDuration.observe(labels, reply.elapsedTime / SECOND_MS);
    done();
  });
  return registry;
}

/** Returns a function that renders the metrics for a request's `Authorization` header, or throws 404. */
export function createMetricsRenderer(
  context: ServerContext,
  app: FastifyInstance,
): (authorization?: string) => Promise<string> {
  const { metricsToken } = context.settings.operations;
  const registry = metricsToken === undefined ? undefined : createMetricsRegistry(context, app);
  const expectedDigest = hash("sha256", `Bearer ${metricsToken}`, "buffer");
  return (authorization = "") => {
    if (!registry || !timingSafeEqual(hash("sha256", authorization, "buffer"), expectedDigest))
      throw createNotFoundError();
    return registry.metrics();
  };
}
