import type { AddressInfo } from "node:net";

import type { ServerContext, ServerDependencies } from "./context";
import { connectDatabase } from "./database/connection";
import { FeatureRegistry } from "./FeatureRegistry";
import { features } from "./features";
import { createHttpApp } from "./http/app";
import { startJobWorker, type JobWorkerOptions } from "./jobs/worker";
import { openMediaRuntime } from "./media/runtime";
import { ProcessBus } from "./realtime/ProcessBus";
import { SocketHub } from "./realtime/SocketHub";
import { startSocketServer } from "./realtime/socketServer";
import type { Settings } from "./settings/settings";
import { StartupError } from "./settings/StartupError";

/** After a restart every device reconnects at once; beyond the backlog (default 511) the kernel drops connections. */
const LISTEN_BACKLOG = 16_384;

export interface RunningServer {
  port: number;
  context: ServerContext;
  registry: FeatureRegistry;
  /** Closes sockets, drains requests and jobs, then closes the database. */
  stop(): Promise<void>;
}

export async function startServer(
  settings: Settings,
  dependencies: ServerDependencies,
  jobWorkerOptions: JobWorkerOptions = { schedulesRecurringJobs: true },
): Promise<RunningServer> {
  const cleanupStack: (() => void | Promise<void>)[] = [];
  async function stop(): Promise<void> {
    while (cleanupStack.length > 0) await cleanupStack.pop()?.();
  }

  try {
    const { pool, database } = await connectDatabase(settings.databaseUrl, dependencies.logger);
    cleanupStack.push(() => pool.end());

    const bus = new ProcessBus(settings.databaseUrl, pool, dependencies.logger);
    await bus.start();
    cleanupStack.push(() => bus.stop());

    const media = await openMediaRuntime(settings, database);
    cleanupStack.push(() => media.close());

    const sockets = new SocketHub(bus);
    const context: ServerContext = { ...dependencies, settings, pool, database, bus, sockets, media };
    const app = await createHttpApp(context);
    const registry = new FeatureRegistry(context, app);
    cleanupStack.push(async () => {
      for (const hook of registry.shutdownHooks) await hook();
    });
    for (const registerFeature of features) await registerFeature(registry, context);

    const jobWorker = await startJobWorker(context, registry.jobHandlers, jobWorkerOptions);
    cleanupStack.push(() => jobWorker.stop());

    await app
      .listen({ host: settings.host, port: settings.port, backlog: LISTEN_BACKLOG })
      .catch((error: NodeJS.ErrnoException) => {
        if (!error.syscall) throw error;
        throw new StartupError(
          `Cannot listen on ${settings.host}:${settings.port} (${error.code}): change HOST or PORT.`,
        );
      });
    cleanupStack.push(() => app.close());

    const socketServer = startSocketServer(context, app.server, registry.frameHandlers);
    cleanupStack.push(() => socketServer.stop());

    return { port: (app.server.address() as AddressInfo).port, context, registry, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
