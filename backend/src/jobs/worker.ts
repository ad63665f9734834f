import { EventEmitter } from "node:events";

import { Logger as WorkerLogger, parseCronItems, run, type TaskList, type WorkerEvents } from "graphile-worker";

import type { ServerContext } from "../context";
import { startCrashRecovery } from "./crashRecovery";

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

export async function startJobWorker(
  context: ServerContext,
  handlers: ReadonlyMap<string, JobHandler>,
  { schedulesRecurringJobs }: JobWorkerOptions,
): Promise<{ stop(): Promise<void> }> {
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
  const events: WorkerEvents = new EventEmitter();
  let stopCrashRecovery: (() => Promise<void>) | undefined;
  events.once("pool:create", ({ workerPool }) => {
    stopCrashRecovery = startCrashRecovery(context, workerPool.id);
  });
  const runner = await run({
    events,
    pgPool: context.pool,
    taskList,
    parsedCronItems: parseCronItems(cronItems),
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger,
  });
  return {
    async stop() {
      await runner.stop();
      await stopCrashRecovery?.();
    },
  };
}
