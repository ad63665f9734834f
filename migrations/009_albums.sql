CREATE TABLE albums (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Null for an album that the server made for a former member's uploads.
  client_id text,
  name text NOT NULL,
  visibility text NOT NULL CHECK (visibility IN ('private', 'public')),
  -- A preference, not a foreign key: it applies only while the item is in the album and visible to the viewer.
  cover_item_id uuid,
  taken_down_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3),
  UNIQUE (owner_id, client_id),
  CHECK (taken_down_at IS NULL OR visibility = 'private')
);
CREATE INDEX albums_owner ON albums (owner_id, created_at DESC, id DESC);
CREATE INDEX albums_deleted ON albums (deleted_at) WHERE deleted_at IS NOT NULL;

-- The owner has no row here.
CREATE TABLE album_members (
  album_id uuid NOT NULL REFERENCES albums ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('guest', 'admin')),
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (album_id, user_id)
);
CREATE INDEX album_members_user ON album_members (user_id);

CREATE TABLE album_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  album_id uuid NOT NULL REFERENCES albums ON DELETE CASCADE,
  uploader_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  content_hash bytea NOT NULL,
  -- Uploaded to someone else's private album: hidden from the public until the uploader agrees.
  is_members_only boolean NOT NULL DEFAULT false,
  taken_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3)
);
CREATE INDEX album_items_content ON album_items (album_id, content_hash);
CREATE INDEX album_items_uploader ON album_items (uploader_id, album_id);
CREATE INDEX album_items_grid ON album_items (album_id, taken_at DESC, id DESC) WHERE deleted_at IS NULL;
CREATE INDEX album_items_public_grid ON album_items (album_id, taken_at DESC, id DESC)
  WHERE deleted_at IS NULL AND NOT is_members_only;
CREATE INDEX album_items_bin ON album_items (album_id, deleted_at DESC, id DESC) WHERE deleted_at IS NOT NULL;

-- Items counted by every attribute that decides who sees them, so any viewer's count is a sum of a few rows.
CREATE TABLE album_item_counts (
  album_id uuid NOT NULL REFERENCES albums ON DELETE CASCADE,
  uploader_id uuid NOT NULL,
  is_members_only boolean NOT NULL,
  is_binned boolean NOT NULL,
  item_count integer NOT NULL CHECK (item_count >= 0),
  PRIMARY KEY (album_id, uploader_id, is_members_only, is_binned)
);

CREATE FUNCTION update_album_item_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP IN ('UPDATE', 'DELETE') THEN
    UPDATE album_item_counts AS counts
    SET item_count = counts.item_count - removed.item_count
    FROM (
      SELECT album_id, uploader_id, is_members_only, deleted_at IS NOT NULL AS is_binned, count(*) AS item_count
      FROM old_items GROUP BY 1, 2, 3, 4
    ) AS removed
    WHERE (counts.album_id, counts.uploader_id, counts.is_members_only, counts.is_binned)
      = (removed.album_id, removed.uploader_id, removed.is_members_only, removed.is_binned);
  END IF;
  IF TG_OP IN ('UPDATE', 'INSERT') THEN
    INSERT INTO album_item_counts AS counts
    SELECT album_id, uploader_id, is_members_only, deleted_at IS NOT NULL, count(*) FROM new_items GROUP BY 1, 2, 3, 4
    ON CONFLICT ON CONSTRAINT album_item_counts_pkey DO UPDATE SET item_count = counts.item_count + excluded.item_count;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER count_inserted_items AFTER INSERT ON album_items REFERENCING NEW TABLE AS new_items
  FOR EACH STATEMENT EXECUTE FUNCTION update_album_item_counts();
CREATE TRIGGER count_updated_items AFTER UPDATE ON album_items REFERENCING OLD TABLE AS old_items NEW TABLE AS new_items
  FOR EACH STATEMENT EXECUTE FUNCTION update_album_item_counts();
CREATE TRIGGER count_deleted_items AFTER DELETE ON album_items REFERENCING OLD TABLE AS old_items
  FOR EACH STATEMENT EXECUTE FUNCTION update_album_item_counts();

-- The result of each add request. Several requests name one item when the same file is uploaded again.
CREATE TABLE album_uploads (
  uploader_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id text NOT NULL,
  item_id uuid NOT NULL REFERENCES album_items ON DELETE CASCADE,
  is_duplicate boolean NOT NULL,
  PRIMARY KEY (uploader_id, client_id)
);
CREATE INDEX album_uploads_item ON album_uploads (item_id);
