import { SECOND_MS } from "@moonthread/core";
import { Kysely, PostgresDialect } from "kysely";
import { runner as runMigrations } from "node-pg-migrate";
import pg from "pg";
import type { Logger } from "pino";

import { MIGRATIONS_DIRECTORY } from "../paths";
import { StartupError } from "../settings/StartupError";
import type { Database, Tables } from "./schema";

// By default pg parses `date` as local midnight and leaves `bigint` and `numeric` as strings.
pg.types.setTypeParser(pg.types.builtins.DATE, (value) => value);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export interface DatabaseConnection {
  pool: pg.Pool;
  database: Database;
}

async function applyMigrations(pool: pg.Pool, logger: Logger): Promise<void> {
  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    const reason = error.message || error.code;
    throw new StartupError(`Cannot connect to PostgreSQL (${reason}): start it, or correct DATABASE_URL.`);
  });
  try {
    await runMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: "up",
      migrationsTable: "applied_migrations",
      // Processes that start together take turns.
      advisoryLockMode: "wait",
      log: (message) => logger.debug(message),
    });
  } finally {
    client.release();
  }
}

/** Opens the pool and applies pending migrations. */
export async function connectDatabase(databaseUrl: string, logger: Logger): Promise<DatabaseConnection> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: 12,
    connectionTimeoutMillis: 10 * SECOND_MS,
    // Compiling a query with many access conditions takes far longer than running it.
    onConnect: (client) => client.query("SET jit = off"),
  });
  // An `error` event without a listener ends the process. The pool listens on idle clients only.
  pool.on("error", (error) => logger.warn({ reason: error.message }, "idle database connection failed"));
  pool.on("connect", (client) => {
    client.on("error", (error) => logger.debug({ reason: error.message }, "database connection failed"));
  });
  try {
    await applyMigrations(pool, logger);
  } catch (error) {
    await pool.end();
    throw error;
  }
  return { pool, database: new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) }) };
}
