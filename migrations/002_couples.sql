CREATE TABLE couples (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_a_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  user_b_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  start_date date NOT NULL,
  time_zone text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  ended_at timestamptz(3),
  CHECK (user_a_id <> user_b_id)
);
CREATE INDEX couples_user_a ON couples (user_a_id);
CREATE INDEX couples_user_b ON couples (user_b_id);

-- Two rows for each active couple. The primary key allows a user one active couple.
CREATE TABLE couple_members (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  partner_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE
);
CREATE INDEX couple_members_couple ON couple_members (couple_id);

CREATE TABLE pair_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  recipient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  start_date date NOT NULL,
  time_zone text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (sender_id, recipient_id)
);
CREATE INDEX pair_requests_recipient ON pair_requests (recipient_id);
