import type { TestServer } from "./testServer";
import { waitUntil } from "./waitUntil";

/** Waits until a query that names `tableName` is waiting for another transaction's lock. */
export function waitForBlockedQuery(server: TestServer, tableName: string) {
  return waitUntil(`a query on ${tableName} to wait for a lock`, async () => {
    const { rowCount } = await server.context.pool.query(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE $1",
      [`%"${tableName}"%`],
    );
    return rowCount;
  });
}
