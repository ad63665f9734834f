import type { TestServer } from "./testServer";
import { waitUntil } from "./waitUntil";

/** Waits until `queryCount` queries that name `tableName` are waiting for another transaction's lock. */
export function waitForBlockedQuery(server: TestServer, tableName: string, queryCount = 1) {
  return waitUntil(`a query on ${tableName} to wait for a lock`, async () => {
    const { rows } = await server.context.pool.query(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE $1",
      [`%"${tableName}"%`],
    );
    return rows.length >= queryCount;
  });
}
