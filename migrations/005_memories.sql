CREATE TABLE memories (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id text NOT NULL,
  -- The author's couple when the memory was created or last shared with the partner. It has no foreign key: the id
  -- must still mark an ended couple after the former partner's account and the couples row are purged.
  couple_id uuid,
  text text NOT NULL,
  visibility text NOT NULL CHECK (visibility IN ('private', 'partner', 'public')),
  date date NOT NULL,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  -- When the memory first became public. It orders the Square and never changes afterwards.
  published_at timestamptz(3),
  -- Set by a moderator's takedown.
  taken_down_at timestamptz(3),
  deleted_at timestamptz(3),
  UNIQUE (author_id, client_id),
  CHECK (visibility <> 'public' OR (published_at IS NOT NULL AND taken_down_at IS NULL))
);
CREATE INDEX memories_timeline ON memories (author_id, date, created_at, id) WHERE deleted_at IS NULL;
CREATE INDEX memories_square ON memories (published_at, id) WHERE visibility = 'public' AND deleted_at IS NULL;
CREATE INDEX memories_profile ON memories (author_id, published_at, id)
  WHERE visibility = 'public' AND deleted_at IS NULL;
CREATE INDEX memories_deleted ON memories (author_id, deleted_at, id) WHERE deleted_at IS NOT NULL;

-- Keeps a late retry of a create from posting a purged memory again.
CREATE TABLE purged_memories (
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id text NOT NULL,
  PRIMARY KEY (author_id, client_id)
);
