import { pino, type DestinationStream, type Logger } from "pino";

// Library errors carry user data in extra fields (pg's `detail`, nodemailer's `rejected`), so those are dropped.
function serializeError(error: NodeJS.ErrnoException): object {
  return { type: error.name, code: error.code, stack: error.stack };
}

/** Creates the JSON logger. Log an error under the `err` key. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
