CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_id uuid NOT NULL DEFAULT gen_random_uuid(),
  email text UNIQUE,
  nickname text NOT NULL DEFAULT '',
  avatar_key uuid,
  invite_code text NOT NULL UNIQUE,
  time_zone text NOT NULL DEFAULT 'UTC',
  shares_presence boolean NOT NULL DEFAULT true,
  storage_used_bytes bigint NOT NULL DEFAULT 0 CHECK (storage_used_bytes >= 0),
  created_at timestamptz(3) NOT NULL,
  -- A deleted account stays as an anonymous row until its former partner's closed chat is purged.
  deleted_at timestamptz(3)
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  device_name text,
  push_token text,
  created_at timestamptz(3) NOT NULL,
  last_used_at timestamptz(3) NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

-- Unlogged: a counter write needs no WAL flush, and a crash only resets the current windows.
CREATE UNLOGGED TABLE rate_limit_windows (
  key_hash bytea PRIMARY KEY,
  hit_count integer NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked ON blocks (blocked_id, blocker_id);

CREATE TABLE follows (
  follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  followee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (follower_id, followee_id),
  CHECK (follower_id <> followee_id)
);
CREATE INDEX follows_followee ON follows (followee_id, follower_id);

CREATE TABLE job_worker_heartbeats (
  worker_pool_id text PRIMARY KEY,
  seen_at timestamptz(3) NOT NULL
);

-- Only issuer plus subject identifies a person: an e-mail address can pass to someone else.
CREATE TABLE identities (
  issuer text NOT NULL,
  subject text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (issuer, subject)
);
CREATE INDEX identities_user ON identities (user_id);

-- The steps of a social sign-in, each readable once by whichever process the next request reaches.
CREATE TABLE one_time_values (
  key_hash bytea PRIMARY KEY,
  value jsonb NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
