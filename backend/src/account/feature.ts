import { api } from "@moonthread/core";

import { createExportLink, verifyExportLink } from "../export/links";
import { sendExport } from "../export/sendExport";
import { getExportSummary } from "../export/summary";
import type { Feature } from "../FeatureRegistry";
import { closeAccount } from "./closeAccount";
import { purgeEndedCouples } from "./endedCouples";
import { enqueueRemainingErasures, ERASE_ACCOUNT_JOB, eraseAccount } from "./eraseAccount";
import { getStorageUsage } from "./storageUsage";

export const registerAccount: Feature = (registry, context) => {
  registry.addRoute(api.getStorageUsage, ({ session }) => getStorageUsage(context, session));

  registry.addRoute(api.getExportSummary, ({ session, query }) => getExportSummary(context, session, query.chatId));
  registry.addRoute(api.createExportLink, ({ session, body }) => createExportLink(context, session, body.chatId));
  registry.addRoute(api.downloadExport, async ({ params, query, reply }) => {
    await sendExport(reply, await verifyExportLink(context, { ...params, chatId: query.chatId }), params.id);
  });

  registry.addRoute(api.deleteMe, ({ session }) => closeAccount(context, session));
  registry.addJob(ERASE_ACCOUNT_JOB, ({ userId }) => eraseAccount(context, userId));
  // Both follow `purge_closed_chats`.
  registry.addRecurringJob("purge_deleted_accounts", "25 * * * *", () => enqueueRemainingErasures(context));
  registry.addRecurringJob("purge_ended_couples", "25 * * * *", () => purgeEndedCouples(context));
};
