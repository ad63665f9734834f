import { runAfterCommit } from "../database/transaction";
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

/** A device that was offline would otherwise announce an earlier unpairing to a user who is paired. */
export const deleteUnpairingNotifications: CoupleHook = async (context, transaction, { actorId, partnerId }) => {
  const userIds = [actorId, partnerId];
  await transaction
    .deleteFrom("notifications")
    .where("user_id", "in", userIds)
    .where("type", "=", "unpaired")
    .execute();
  runAfterCommit(transaction, () => context.sockets.sendToUsers(userIds, { type: "notifications.changed" }));
};
