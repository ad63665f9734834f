import { Logger as WorkerLogger, parseCronItems, run, type Runner, type TaskList } from "graphile-worker";

import type { ServerContext } from "../context";

const JOB_CONCURRENCY = 4;

export interface JobHandler {
  run(payload: unknown): Promise<void>;
  /** A five-field cron pattern in UTC, for recurring jobs. */
  cronPattern?: string;
}

export interface JobWorkerOptions {
  /** False leaves recurring jobs to the caller, which tests with a manual clock need. */
  schedulesRecurringJobs: boolean;
}

export function startJobWorker(
  context: ServerContext,
  handlers: ReadonlyMap<string, JobHandler>,
  { schedulesRecurringJobs }: JobWorkerOptions,
): Promise<Runner> {
  const taskList: TaskList = {};
  for (const [name, handler] of handlers) taskList[name] = (payload) => handler.run(payload);
  const cronItems = [...handlers].flatMap(([task, { cronPattern }]) =>
    cronPattern && schedulesRecurringJobs
      ? { task, match: cronPattern, options: { jobKey: task, maxAttempts: 3 } }
      : [],
  );
  const logger = new WorkerLogger(() => (level, message) => {
    if (level === "error") context.logger.error(message);
    else context.logger.debug(message);
  });
  return run({
    pgPool: context.pool,
    taskList,
    parsedCronItems: parseCronItems(cronItems),
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger,
  });
}
