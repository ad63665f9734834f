import { randomBytes } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { userInfo } from "node:os";
import { join } from "node:path";

import { StartupError } from "@moonthread/backend/settings/StartupError";
import pg from "pg";

export const DATA_DIRECTORY = join(import.meta.dirname, "../.data");

/** Returns the value stored under `fileName`, generating it on the first run. */
function loadOrGenerate(fileName: string, generateValue: () => string): string {
  const path = join(DATA_DIRECTORY, fileName);
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  if (!existsSync(path)) writeFileSync(path, generateValue(), { mode: 0o600 });
  return readFileSync(path, "utf8");
}

export function loadMasterKey(): string {
  return loadOrGenerate("master-key", () => randomBytes(32).toString("base64"));
}

function getDefaultDatabaseUrl(): string {
  // The name is per checkout, because the database is only usable with this checkout's key and media directory.
  const name = loadOrGenerate("database-name", () => `moonthread_dev_${randomBytes(3).toString("hex")}`);
  return `postgres://${userInfo().username}@127.0.0.1/${name}`;
}

/** Creates the database at `DATABASE_URL` (default: on the local server) if it is missing, and returns its URL. */
export async function prepareDatabase(): Promise<string> {
  const databaseUrl = process.env.DATABASE_URL ?? getDefaultDatabaseUrl();
  const adminUrl = new URL(databaseUrl);
  const name = decodeURIComponent(adminUrl.pathname.slice(1));
  adminUrl.pathname = "/postgres";
  const client = new pg.Client({ connectionString: adminUrl.href });
  try {
    await client.connect();
    const { rowCount } = await client.query("SELECT 1 FROM pg_database WHERE datname = $1", [name]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${client.escapeIdentifier(name)}`);
  } catch (error) {
    throw new StartupError(
      `Cannot prepare the database (${(error as Error).message}): start PostgreSQL, or set DATABASE_URL to a URL ` +
        "such as postgres://user:password@127.0.0.1/moonthread_dev whose role may create databases.",
    );
  } finally {
    await client.end();
  }
  return databaseUrl;
}
