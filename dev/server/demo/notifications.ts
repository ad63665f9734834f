import { listAllItems } from "@moonthread/backend/test/support/square";
import { api } from "@moonthread/core";

import type { DemoSeeder } from "./DemoSeeder";

const UNREAD_COUNT = 3;

/** Leaves each person's newest notifications unread. */
export const seedNotifications: DemoSeeder = async ({ users }) => {
  for (const user of Object.values(users)) {
    const items = await listAllItems(user, api.listNotifications);
    await user.call(api.markNotificationsRead, { body: { ids: items.slice(UNREAD_COUNT).map(({ id }) => id) } });
  }
};
