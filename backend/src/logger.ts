import { pino, type DestinationStream, type Logger } from "pino";

import { StorageError } from "./media/storage/StorageError";

// Library errors carry user data in extra fields (pg's `detail`, nodemailer's `rejected`), so those are dropped.
function serializeError(error: NodeJS.ErrnoException): object {
  const detail = error instanceof StorageError ? error.detail : undefined;
  return { type: error.name, code: error.code, detail, stack: error.stack };
}

/** Creates the JSON logger. Log an error under the `err` key. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
