import { sql, type RawBuilder, type SqlBool } from "kysely";
import type pg from "pg";

/** Marks the process as running for as long as `client` stays connected. PostgreSQL releases the lock if it is killed. */
export async function holdProcessLock(client: pg.Client, processId: string): Promise<void> {
  // By default PostgreSQL takes two hours to notice that a client's machine has disappeared.
  await client.query("SET tcp_keepalives_idle = 20; SET tcp_keepalives_interval = 5; SET tcp_keepalives_count = 4");
  await client.query("SELECT pg_advisory_lock_shared(hashtextextended($1, 0))", [processId]);
}

/** True when the process whose id is in `processIdColumn` holds its lock. */
export function isProcessRunning(processIdColumn: string): RawBuilder<SqlBool> {
  return sql<SqlBool>`NOT pg_try_advisory_xact_lock(hashtextextended(${sql.ref(processIdColumn)}::text, 0))`;
}

/** True when a connection other than `client` holds a process lock in this database. */
export async function hasOtherProcesses(client: pg.Client): Promise<boolean> {
  const { rowCount } = await client.query(`
    SELECT FROM pg_locks JOIN pg_database ON pg_database.oid = pg_locks.database
    WHERE datname = current_database() AND locktype = 'advisory' AND mode = 'ShareLock' AND pid <> pg_backend_pid()`);
  return rowCount !== 0;
}
