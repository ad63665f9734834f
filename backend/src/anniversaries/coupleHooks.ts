import { selectOwnAnniversaries } from "../access/anniversaries";
import type { CoupleHook } from "../pairing/CoupleHook";

/** Deleted anniversaries turn private too, so that restoring one shares nothing. */
export const unshareAnniversaries: CoupleHook = async (_context, transaction, { coupleId, actorId, partnerId }) => {
  // The version stays, so an edit that was queued before the unpairing is saved, as private.
  await transaction
    .updateTable("anniversaries")
    .set({ visibility: "private" })
    .where("couple_id", "=", coupleId)
    .where("visibility", "=", "partner")
    .execute();
  for (const userId of [actorId, partnerId]) {
    await transaction
      .deleteFrom("reminders")
      .where("user_id", "=", userId)
      .where("anniversary_id", "not in", selectOwnAnniversaries(transaction, userId).select("anniversaries.id"))
      .execute();
  }
};
