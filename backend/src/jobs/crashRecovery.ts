import { SECOND_MS } from "@moonthread/core";

import type { ServerContext } from "../context";

const HEARTBEAT_INTERVAL_MS = 5 * SECOND_MS;
const HEARTBEAT_TIMEOUT = "30 seconds";

/** Unlocks jobs whose worker pool has stopped sending heartbeats. Liveness uses the database's clock, which all processes share. */
export async function unlockAbandonedJobs({ pool }: ServerContext): Promise<void> {
  await pool.query("DELETE FROM job_worker_heartbeats WHERE seen_at < now() - $1::interval", [HEARTBEAT_TIMEOUT]);
  await pool.query(
    `SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
     FROM graphile_worker.jobs
     WHERE locked_at < now() - $1::interval AND locked_by NOT IN (SELECT worker_pool_id FROM job_worker_heartbeats)
     HAVING count(*) > 0`,
    [HEARTBEAT_TIMEOUT],
  );
}

/** Without this, graphile-worker leaves a killed process's jobs locked for four hours. Returns a stop function. */
export function startCrashRecovery(context: ServerContext, workerPoolId: string): () => Promise<void> {
  async function sendHeartbeat(): Promise<void> {
    await context.pool.query(
      `INSERT INTO job_worker_heartbeats (worker_pool_id, seen_at) VALUES ($1, now())
       ON CONFLICT (worker_pool_id) DO UPDATE SET seen_at = now()`,
      [workerPoolId],
    );
    await unlockAbandonedJobs(context);
  }

  let pendingHeartbeat: Promise<void> | undefined;
  const timer = setInterval(() => {
    pendingHeartbeat ??= sendHeartbeat()
      .catch((error: unknown) => context.logger.warn({ err: error }, "job worker heartbeat failed"))
      .finally(() => (pendingHeartbeat = undefined));
  }, HEARTBEAT_INTERVAL_MS);
  return async () => {
    clearInterval(timer);
    await pendingHeartbeat;
  };
}
