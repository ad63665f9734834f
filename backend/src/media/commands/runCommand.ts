import { connectDatabase } from "../../database/connection";
import type { Database } from "../../database/schema";
import { createLogger } from "../../logger";
import { readSettings } from "../../settings/settings";
import { StartupError } from "../../settings/StartupError";
import { openMediaStorage } from "../runtime";
import type { MediaStorage } from "../storage/MediaStorage";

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
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
