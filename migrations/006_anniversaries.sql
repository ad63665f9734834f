CREATE TABLE anniversaries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id text NOT NULL,
  couple_id uuid REFERENCES couples ON DELETE SET NULL,
  title text NOT NULL,
  calendar text NOT NULL CHECK (calendar IN ('solar', 'lunar')),
  year integer NOT NULL,
  month integer NOT NULL,
  day integer NOT NULL,
  is_leap_month boolean NOT NULL,
  repeat_yearly boolean NOT NULL,
  visibility text NOT NULL CHECK (visibility IN ('private', 'partner')),
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3),
  UNIQUE (owner_id, client_id)
);
CREATE INDEX anniversaries_couple ON anniversaries (couple_id);
CREATE INDEX anniversaries_deleted ON anniversaries (deleted_at) WHERE deleted_at IS NOT NULL;

-- One user's reminder settings for one anniversary.
CREATE TABLE reminders (
  anniversary_id uuid NOT NULL REFERENCES anniversaries ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  is_enabled boolean NOT NULL,
  days_before integer,
  -- The date of the next reminder and the occurrence that it announces; null when none is to come.
  -- They are dates and not instants, so a change of time zone needs no update.
  due_date date,
  next_occurrence date,
  PRIMARY KEY (anniversary_id, user_id)
);
CREATE INDEX reminders_user ON reminders (user_id);
CREATE INDEX reminders_due ON reminders (due_date);

-- The alert ids of the reminders that each device has scheduled with its operating system.
CREATE TABLE device_schedules (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  alert_ids text[] NOT NULL
);
