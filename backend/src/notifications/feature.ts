import { api } from "@moonthread/core";

import type { Feature } from "../FeatureRegistry";
import { countUnreadNotifications, listNotifications, markNotificationsRead } from "./inbox";
import { acknowledgePushes, listPendingPushes, purgeExpiredPushes } from "./pendingPushes";
import { getNotificationSettings, updateNotificationSettings } from "./preferences";
import { purgeExpiredThrottles } from "./pushThrottle";
import { purgeOldNotifications } from "./retention";
import { mountUnsubscribeRoutes } from "./unsubscribe";

export const registerNotifications: Feature = async (registry, context) => {
  const { database, clock } = context;
  registry.addRoute(api.listNotifications, ({ session, query }) => listNotifications(context, session, query.cursor));
  registry.addRoute(api.countUnreadNotifications, ({ session }) => countUnreadNotifications(database, session.userId));
  registry.addRoute(api.markNotificationsRead, ({ session, body }) =>
    markNotificationsRead(context, session.userId, body),
  );

  registry.addRoute(api.listPendingPushes, ({ session }) => listPendingPushes(context, session));
  registry.addRoute(api.acknowledgePushes, ({ session, body }) =>
    acknowledgePushes(database, session, body.notificationIds),
  );

  registry.addRoute(api.getNotificationSettings, ({ session }) => getNotificationSettings(database, session.userId));
  registry.addRoute(api.updateNotificationSettings, ({ session, body }) =>
    updateNotificationSettings(context, session.userId, body),
  );
  await mountUnsubscribeRoutes(context, registry.app);

  registry.addRecurringJob("purge_notifications", "50 3 * * *", () => purgeOldNotifications(context));
  registry.addRecurringJob("purge_pushes", "47 3 * * *", async () => {
    await purgeExpiredPushes(database, clock.now());
    await purgeExpiredThrottles(database, clock.now());
  });
};
