import { randomUUID } from "node:crypto";
import { userInfo } from "node:os";

import pg from "pg";

const TERMINATION_TIMEOUT_MS = 20_000;

const adminUrl = process.env.TEST_DATABASE_URL ?? `postgres://${userInfo().username}@127.0.0.1/postgres`;

async function runAdminQuery(text: string) {
  const client = new pg.Client({ connectionString: adminUrl });
  await client.connect();
  try {
    await client.query(text);
  } finally {
    await client.end();
  }
}

/** Creates a database, cloned from the migrated template when the global setup has made one. */
export async function createTestDatabase(templateName = process.env.TEST_TEMPLATE_DATABASE ?? "template0") {
  const name = `moonthread_test_${randomUUID().replaceAll("-", "")}`;
  await runAdminQuery(`CREATE DATABASE ${name} TEMPLATE ${templateName}`);
  const url = new URL(adminUrl);
  url.pathname = `/${name}`;
  return { name, url: url.href, drop: () => runAdminQuery(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`) };
}

/** Runs `work` while the database at `databaseUrl` has no connections and refuses new ones. */
export async function runDuringDatabaseOutage<Result>(databaseUrl: string, work: () => Promise<Result>) {
  const name = new URL(databaseUrl).pathname.slice(1);
  await runAdminQuery(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  try {
    await runAdminQuery(
      `SELECT pg_terminate_backend(pid, ${TERMINATION_TIMEOUT_MS}) FROM pg_stat_activity WHERE datname = '${name}'`,
    );
    return await work();
  } finally {
    await runAdminQuery(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
  }
}
