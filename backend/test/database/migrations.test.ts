import { api } from "@moonthread/core";
import { runner as runMigrations } from "node-pg-migrate";
import pg from "pg";
import { expect, onTestFinished, test } from "vitest";

import { MIGRATIONS_DIRECTORY } from "../../src/paths";
import { createTestDatabase } from "../support/database";
import { startServerForTest } from "../support/fixtures";
import { createMemory } from "../support/memories";

/** Returns the URL of a database that has the first `migrationCount` migrations and the rows of `seedSql`. */
async function createOldDatabase(migrationCount: number, seedSql: string) {
  const database = await createTestDatabase("template0");
  onTestFinished(database.drop);
  const client = new pg.Client({ connectionString: database.url });
  await client.connect();
  try {
    await runMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: "up",
      count: migrationCount,
      migrationsTable: "applied_migrations",
      log: () => undefined,
    });
    await client.query(seedSql);
  } finally {
    await client.end();
  }
  return database.url;
}

test("a memory purged before migration 014 is not created again by a retry", async () => {
  const databaseUrl = await createOldDatabase(
    13,
    `INSERT INTO users (email, nickname, invite_code, created_at) VALUES ('mei@example.com', 'Mei', 'CODE', now());
     INSERT INTO purged_memories (author_id, client_id) SELECT id, 'retried' FROM users`,
  );
  const server = await startServerForTest({ environment: { DATABASE_URL: databaseUrl } });
  const author = await server.signIn("mei@example.com");
  await expect(createMemory(author, { clientId: "retried" })).rejects.toMatchObject({ code: "not_found" });
});

test("a profile counts the follows from before migration 016", async () => {
  const databaseUrl = await createOldDatabase(
    15,
    `INSERT INTO users (email, nickname, invite_code, created_at)
       SELECT name || '@example.com', name, name, now() FROM unnest(ARRAY['mei', 'jun', 'ana']) AS name;
     INSERT INTO follows SELECT follower.id, followee.id, now() FROM users AS follower, users AS followee
       WHERE (follower.nickname, followee.nickname) IN (('jun', 'mei'), ('ana', 'mei'), ('mei', 'jun'))`,
  );
  const server = await startServerForTest({ environment: { DATABASE_URL: databaseUrl } });
  const user = await server.signIn("mei@example.com");
  const profile = await user.call(api.getProfile, { params: { id: user.id } });
  expect(profile).toMatchObject({ followerCount: 2, followingCount: 1 });
});
