CREATE TABLE likes (
  memory_id uuid NOT NULL REFERENCES memories ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, memory_id)
);
CREATE INDEX likes_memory ON likes (memory_id, created_at, user_id);

-- A thread is a top-level comment and its replies.
CREATE TABLE comments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  memory_id uuid NOT NULL REFERENCES memories ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id text NOT NULL,
  parent_id uuid REFERENCES comments ON DELETE CASCADE,
  -- Copies of the parent's immutable columns, so that ordering and counting need no self-join.
  parent_seq bigint,
  parent_author_id uuid,
  thread_seq bigint GENERATED ALWAYS AS (coalesce(parent_seq, seq)) STORED,
  thread_author_id uuid GENERATED ALWAYS AS (coalesce(parent_author_id, author_id)) STORED,
  text text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  -- A deleted comment keeps its row, without text, so that a late retry of its create cannot post it again.
  deleted_at timestamptz(3),
  UNIQUE (author_id, client_id),
  CHECK (num_nulls(parent_id, parent_seq, parent_author_id) IN (0, 3))
);
CREATE INDEX comments_memory ON comments (memory_id, thread_seq DESC, seq)
  INCLUDE (author_id, thread_author_id, deleted_at);
CREATE INDEX comments_parent ON comments (parent_id) WHERE parent_id IS NOT NULL;

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  target_type text NOT NULL CHECK (target_type IN ('memory', 'comment', 'album', 'profile')),
  target_id uuid NOT NULL,
  target_author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reason text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  resolved_at timestamptz(3)
);
CREATE UNIQUE INDEX reports_open ON reports (target_type, target_id, reporter_id) WHERE resolved_at IS NULL;
CREATE INDEX reports_queue ON reports (created_at, id) WHERE resolved_at IS NULL;
CREATE INDEX reports_reporter ON reports (reporter_id);
CREATE INDEX reports_target_author ON reports (target_author_id);

CREATE TABLE posting_bars (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX follows_recent_followers ON follows (followee_id, created_at, follower_id);
CREATE INDEX follows_recent_followees ON follows (follower_id, created_at, followee_id);

-- Removes differences of case, character width, Latin accents and Arabic vowel marks.
CREATE FUNCTION normalize_nickname(nickname text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN lower(normalize(regexp_replace(normalize(nickname, NFKD), '[\u0300-\u036f\u064b-\u065f]', '', 'g'), NFC));

-- Every substring of one to three characters. pg_trgm cannot serve the shorter queries that Chinese names need.
CREATE FUNCTION list_ngrams(value text) RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN ARRAY(
    SELECT DISTINCT substr(value, start_index, ngram_length)
    FROM generate_series(1, length(value)) start_index, generate_series(1, 3) ngram_length);

ALTER TABLE users
  ADD search_name text COLLATE "C" GENERATED ALWAYS AS (normalize_nickname(nickname)) STORED,
  ADD search_ngrams text[] COLLATE "C" GENERATED ALWAYS AS (list_ngrams(normalize_nickname(nickname))) STORED;
-- The first index serves rare queries; the second serves common ones, already in result order.
CREATE INDEX users_search_ngrams ON users USING gin (search_ngrams) WITH (fastupdate = off);
CREATE INDEX users_search_order ON users (length(search_name), id);
