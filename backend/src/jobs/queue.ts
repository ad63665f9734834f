import { sql } from "kysely";

import type { Database } from "../database/schema";

/** Carries the payload type at compile time. A payload holds ids, never content. */
export interface JobType<Payload> {
  /** Letters, digits and underscores. */
  name: string;
  readonly payloadType?: Payload;
}

interface JobOptions {
  /** Replaces a pending job with the same key. */
  jobKey?: string;
  /** Jobs with the same queue name run one at a time. */
  queueName?: string;
  maxAttempts?: number;
}

/** Pass the transaction that causes the job, so both commit or neither does. A job can run twice: make it idempotent. */
export async function enqueueJob<Payload>(
  database: Database,
  jobType: JobType<Payload>,
  payload: Payload,
  { jobKey, queueName, maxAttempts }: JobOptions = {},
): Promise<void> {
  await sql`
    SELECT 1 FROM graphile_worker.add_job(
      ${jobType.name}, ${JSON.stringify(payload ?? {})}::json,
      queue_name => ${queueName ?? null}, max_attempts => ${maxAttempts ?? null}, job_key => ${jobKey ?? null}
    )`.execute(database);
}

/** Queues one job for each payload in one statement. They run after jobs from `enqueueJob`, so a burst delays none. */
export async function enqueueJobs<Payload>(
  database: Database,
  jobType: JobType<Payload>,
  payloads: Payload[],
  maxAttempts: number,
): Promise<void> {
  const specs = payloads.map((payload) => ({
    identifier: jobType.name,
    payload,
    max_attempts: maxAttempts,
    priority: 1,
  }));
  await sql`
    SELECT count(*) FROM graphile_worker.add_jobs(ARRAY(
      SELECT json_populate_recordset(NULL::graphile_worker.job_spec, ${JSON.stringify(specs)})
    ))`.execute(database);
}
