import { createSession } from "@moonthread/backend/auth/sessions";
import type { ServerContext } from "@moonthread/backend/context";
import { pairUsers } from "@moonthread/backend/test/support/pairUsers";
import { TestClient } from "@moonthread/backend/test/support/TestClient";
import type { TestClock } from "@moonthread/backend/test/support/TestClock";
import { findOrCreateUser } from "@moonthread/backend/users/registration";
import { addToDate, api, DAY_MS, getDateInZone } from "@moonthread/core";

import type { DemoContext, DemoUser } from "./DemoSeeder";
import { DEMO_PEOPLE } from "./people";
import { demoSeeders } from "./seeders";

/** Below the 180-day session timeout, so that the seeding sessions stay valid. */
const ACCOUNT_AGE_MS = 170 * DAY_MS;
const DAYS_TOGETHER = 963;

const timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

async function createDemoUser(
  context: ServerContext,
  serverUrl: string,
  person: keyof typeof DEMO_PEOPLE,
): Promise<DemoUser> {
  const { email, nickname } = DEMO_PEOPLE[person];
  const id = await findOrCreateUser(context.database, { email, timeZone }, context.clock.now());
  const { token } = await createSession(context, id);
  const user = Object.assign(new TestClient(serverUrl, token), { id });
  await user.call(api.updateMe, { body: { nickname } });
  return user;
}

/** Fills a database that has no users with the demo people and their records. */
export async function seedDemo(context: ServerContext, serverUrl: string, clock: TestClock): Promise<void> {
  if (await context.database.selectFrom("users").select("id").limit(1).executeTakeFirst()) return;
  const startDate = addToDate(getDateInZone(new Date(), timeZone), 1 - DAYS_TOGETHER, "days");
  const setRecordAge = (ageMs: number): void => clock.setTime(new Date(Date.now() - ageMs));

  setRecordAge(ACCOUNT_AGE_MS);
  const users: DemoContext["users"] = {
    mei: await createDemoUser(context, serverUrl, "mei"),
    jun: await createDemoUser(context, serverUrl, "jun"),
    ana: await createDemoUser(context, serverUrl, "ana"),
    theo: await createDemoUser(context, serverUrl, "theo"),
  };
  await pairUsers(users.mei, users.jun, startDate);

  for (const seedFeature of demoSeeders) {
    setRecordAge(0);
    await seedFeature({ server: context, users, setRecordAge });
  }
  setRecordAge(0);
  await Promise.all(Object.values(users).map((user) => user.call(api.signOut)));
}
