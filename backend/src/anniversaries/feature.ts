import { api } from "@moonthread/core";

import type { Feature } from "../FeatureRegistry";
import { sendFallbackMail } from "../notifications/fallbackMail";
import { createAnniversary } from "./creation";
import { deleteAnniversary, purgeDeletedAnniversaries, restoreAnniversary, updateAnniversary } from "./editing";
import { listAnniversaries, listDeletedAnniversaries } from "./lists";
import { getAnniversary } from "./presenter";
import { sendDueReminders } from "./reminderJob";
import { REMINDER_MAIL_JOB, saveDeviceSchedule } from "./reminderMail";
import { updateReminder } from "./reminderSchedule";

export const registerAnniversaries: Feature = (registry, context) => {
  registry.addRoute(api.createAnniversary, ({ session, body }) => createAnniversary(context, session.userId, body));
  registry.addRoute(api.listAnniversaries, ({ session, query }) => listAnniversaries(context, session.userId, query));
  registry.addRoute(api.getAnniversary, ({ session, params }) => getAnniversary(context, session.userId, params.id));
  registry.addRoute(api.updateAnniversary, ({ session, params, body }) =>
    updateAnniversary(context, session.userId, params.id, body),
  );

  registry.addRoute(api.deleteAnniversary, ({ session, params }) =>
    deleteAnniversary(context, session.userId, params.id),
  );
  registry.addRoute(api.listDeletedAnniversaries, ({ session, query }) =>
    listDeletedAnniversaries(context, session.userId, query.cursor),
  );
  registry.addRoute(api.restoreAnniversary, ({ session, params }) =>
    restoreAnniversary(context, session.userId, params.id),
  );
  registry.addRecurringJob("purge_anniversaries", "37 3 * * *", () => purgeDeletedAnniversaries(context));

  registry.addRoute(api.updateReminder, ({ session, params, body }) =>
    updateReminder(context, session.userId, params.id, body),
  );
  registry.addRoute(api.reportScheduledReminders, ({ session, body }) =>
    saveDeviceSchedule(context.database, session.id, body.alertIds),
  );
  registry.addRecurringJob("send_reminders", "* * * * *", () => sendDueReminders(context));
  registry.addJob(REMINDER_MAIL_JOB, ({ userId }) => sendFallbackMail(context, userId, "reminder"));
};
