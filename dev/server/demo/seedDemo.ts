import { createSession } from "@moonthread/backend/auth/sessions";
import type { RunningServer } from "@moonthread/backend/server";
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

async function createDemoUser({ context, port }: RunningServer, person: keyof typeof DEMO_PEOPLE): Promise<DemoUser> {
  const { email, nickname } = DEMO_PEOPLE[person];
  const id = await findOrCreateUser(context.database, { email, timeZone }, context.clock.now());
  const { token } = await createSession(context, id);
  const user = Object.assign(new TestClient(`http://127.0.0.1:${port}`, token), { id });
  await user.call(api.updateMe, { body: { nickname } });
  return user;
}

/** Fills a database that has no users with the demo people and their records. */
export async function seedDemo(server: RunningServer, clock: TestClock): Promise<void> {
  if (await server.context.database.selectFrom("users").select("id").limit(1).executeTakeFirst()) return;
  const startDate = addToDate(getDateInZone(new Date(), timeZone), 1 - DAYS_TOGETHER, "days");
  const setRecordAge = (ageMs: number): void => clock.setTime(new Date(Date.now() - ageMs));

  setRecordAge(ACCOUNT_AGE_MS);
  const users: DemoContext["users"] = {
    mei: await createDemoUser(server, "mei"),
    jun: await createDemoUser(server, "jun"),
    ana: await createDemoUser(server, "ana"),
    theo: await createDemoUser(server, "theo"),
  };
  await pairUsers(users.mei, users.jun, startDate);

  for (const seedFeature of demoSeeders) {
    setRecordAge(0);
    await seedFeature({ server: server.context, users, setRecordAge });
  }
  setRecordAge(0);
  await Promise.all(Object.values(users).map((user) => user.call(api.signOut)));
}
