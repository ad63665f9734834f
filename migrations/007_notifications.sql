-- A row holds ids only. What it shows is read from its target, through that target's access query.
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text NOT NULL,
  actor_id uuid REFERENCES users ON DELETE CASCADE,
  target_id uuid NOT NULL,
  comment_id uuid,
  occurrence_date date,
  dedupe_key text NOT NULL,
  is_read boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (user_id, dedupe_key)
);
CREATE INDEX notifications_list ON notifications (user_id, created_at DESC, id DESC);
CREATE INDEX notifications_unread ON notifications (user_id) WHERE NOT is_read;
CREATE INDEX notifications_actor ON notifications (actor_id);

-- The pushes that each device has yet to acknowledge.
CREATE TABLE pending_pushes (
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  notification_id uuid NOT NULL REFERENCES notifications ON DELETE CASCADE,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (session_id, notification_id)
);
CREATE INDEX pending_pushes_notification ON pending_pushes (notification_id);

-- When each follower last had a push about each author's public memories.
CREATE TABLE push_throttles (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  pushed_at timestamptz(3) NOT NULL,
  PRIMARY KEY (author_id, user_id)
);
CREATE INDEX push_throttles_user ON push_throttles (user_id);

-- Every kind is on until it has a row here.
CREATE TABLE muted_notification_kinds (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  PRIMARY KEY (user_id, kind)
);
