import type pg from "pg";
import type { Logger } from "pino";

import type { AssistantProvider } from "./assistant/provider";
import type { Clock } from "./clock";
import type { Database } from "./database/schema";
import type { Mailer } from "./mail/mailer";
import type { MediaRuntime } from "./media/runtime";
import type { PushSender } from "./notifications/PushSender";
import type { ProcessBus } from "./realtime/ProcessBus";
import type { SocketHub } from "./realtime/SocketHub";
import type { Settings } from "./settings/settings";

/** The external dependencies that an entry point passes to `startServer`. */
export interface ServerDependencies {
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  pushSender: PushSender;
  /** Undefined when the operator has set up no provider. */
  assistantProvider: AssistantProvider | undefined;
}

/** What every service receives. It holds no user state beyond this process's sockets. */
export interface ServerContext extends ServerDependencies {
  settings: Settings;
  database: Database;
  /** For named prepared statements on hot paths; everything else uses `database`. */
  pool: pg.Pool;
  bus: ProcessBus;
  sockets: SocketHub;
  media: MediaRuntime;
}
