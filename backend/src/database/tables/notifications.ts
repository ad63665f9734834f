import type { CalendarDate, NotificationKind, NotificationType } from "@moonthread/core";
import type { Generated } from "kysely";

export interface NotificationTables {
  notifications: {
    id: Generated<string>;
    user_id: string;
    type: NotificationType;
    actor_id: string | null;
    target_id: string;
    comment_id: string | null;
    occurrence_date: CalendarDate | null;
    dedupe_key: string;
    is_read: Generated<boolean>;
    created_at: Date;
  };
  pending_pushes: { session_id: string; notification_id: string; expires_at: Date };
  push_throttles: { user_id: string; author_id: string; pushed_at: Date };
  muted_notification_kinds: { user_id: string; kind: NotificationKind };
}
