import { sql } from "kysely";

import { runAfterCommit } from "../database/transaction";
import type { PushSender } from "./PushSender";

/** Queues each push for every device of its user, and tells the connected ones to collect it. */
export const socketPushSender: PushSender = {
  async sendPushes(transaction, sockets, pushes, expiresAt) {
    const userIds = pushes.map((push) => push.userId);
    const notificationIds = pushes.map((push) => push.notificationId);
    // The lock skips a session that a concurrent sign-out deletes, which would otherwise violate the foreign key.
    await sql`
      INSERT INTO pending_pushes (session_id, notification_id, expires_at)
      SELECT sessions.id, push.notification_id, ${expiresAt}
      FROM unnest(${userIds}::uuid[], ${notificationIds}::uuid[]) AS push (user_id, notification_id)
      JOIN sessions USING (user_id)
      FOR KEY SHARE OF sessions`.execute(transaction);
    runAfterCommit(transaction, () => {
      for (const { userId, notificationId } of pushes)
        sockets.sendToUsers([userId], { type: "push.new", notificationId });
    });
  },
};
