import { sql } from "kysely";

import type { CoupleHook } from "../pairing/CoupleHook";

/** Includes deleted memories, so that a restore shares nothing. Clients react to the `couple.ended` frame. */
export const unshareMemories: CoupleHook = async (context, transaction, { actorId, partnerId }) => {
  await transaction
    .updateTable("memories")
    .set({ visibility: "private", version: sql`version + 1`, updated_at: context.clock.now() })
    .where("author_id", "in", [actorId, partnerId])
    .where("visibility", "=", "partner")
    .execute();
};
