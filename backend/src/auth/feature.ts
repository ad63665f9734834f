import { api, createNotFoundError } from "@moonthread/core";

import type { Feature } from "../FeatureRegistry";
import { purgeExpiredRateLimits } from "../http/rateLimit";
import { findOrCreateUser } from "../users/registration";
import { listDevices, revokeOtherDevices } from "./devices";
import { consumeEmailCode, purgeExpiredCodes, sendEmailCode } from "./emailCodes";
import { createSession, purgeExpiredSessions, revokeSessions } from "./sessions";
import { purgeExpiredOneTimeValues } from "./social/oneTimeValues";

export const registerAuth: Feature = (registry, context) => {
  registry.addRoute(api.requestEmailCode, ({ body, request }) => sendEmailCode(context, body.email, request.ip));

  registry.addRoute(api.verifyEmailCode, async ({ body, request }) => {
    await consumeEmailCode(context, body, request.ip);
    const userId = await findOrCreateUser(context.database, body, context.clock.now());
    return createSession(context, userId, body.deviceName);
  });

  registry.addRoute(api.signOut, async ({ session }) => {
    await revokeSessions(context, session.userId, [session.id]);
  });

  registry.addRoute(api.listDevices, ({ session, query }) => listDevices(context, session, query.cursor));
  registry.addRoute(api.revokeOtherDevices, ({ session }) => revokeOtherDevices(context, session));
  registry.addRoute(api.revokeDevice, async ({ session, params }) => {
    if ((await revokeSessions(context, session.userId, [params.id])) === 0) throw createNotFoundError();
  });

  registry.addRecurringJob("purge_expired_credentials", "7 * * * *", async () => {
    await purgeExpiredCodes(context);
    await purgeExpiredOneTimeValues(context);
    await purgeExpiredSessions(context);
    await purgeExpiredRateLimits(context);
  });
};
