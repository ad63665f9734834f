import { connectDatabase } from "../database/connection";
import type { Database } from "../database/schema";
import { createLogger } from "../logger";
import { readSettings } from "../settings/settings";
import { reportStartupError } from "../settings/StartupError";
import { openMediaStorage } from "../media/runtime";
import type { MediaStorage } from "../media/storage/MediaStorage";

/** Runs an operator's command with the server's settings, database and store. */
export async function runCommand(command: (database: Database, storage: MediaStorage) => Promise<void>): Promise<void> {
  try {
    const settings = readSettings(process.env);
    const { pool, database } = await connectDatabase(settings.databaseUrl, createLogger("warn"));
    try {
      await command(database, await openMediaStorage(settings, database));
    } finally {
      await pool.end();
    }
  } catch (error) {
    reportStartupError(error);
  }
}
