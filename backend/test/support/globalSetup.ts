import { createTestDatabase } from "./database";
import { startTestServer } from "./testServer";

/** Migrates one template database, which every test database is then cloned from. */
export default async function createTemplateDatabase() {
  const database = await createTestDatabase();
  const server = await startTestServer({ environment: { DATABASE_URL: database.url } });
  await server.stop();
  process.env.TEST_TEMPLATE_DATABASE = database.name;
  return () => database.drop();
}
