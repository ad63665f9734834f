import type { CoupleHook } from "../pairing/CoupleHook";
import { createNotifications } from "./create";

/** It names no actor, so it reads the same after a block, which hides the actor and must not be announced. */
export const notifyUnpairing: CoupleHook = (context, transaction, { coupleId, partnerId }) =>
  createNotifications(context, transaction, {
    userIds: [partnerId],
    type: "unpaired",
    targetId: coupleId,
    dedupeKey: `unpaired:${coupleId}`,
  });
