import { api } from "@moonthread/core";

import type { Feature } from "../FeatureRegistry";
import { rotateInviteCode } from "./inviteCodes";
import { getCurrentUser, updateProfile } from "./profile";

export const registerUsers: Feature = (registry, context) => {
  registry.addRoute(api.getMe, ({ session }) => getCurrentUser(context, session));
  registry.addRoute(api.updateMe, ({ session, body }) => updateProfile(context, session, body));

  registry.addRoute(api.rotateInviteCode, async ({ session }) => {
    await rotateInviteCode(context.database, session.userId);
    context.sockets.sendToUsers([session.userId], { type: "me.changed" });
    return getCurrentUser(context, session);
  });
};
