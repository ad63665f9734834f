CREATE TABLE media_files (
  -- The object key.
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  uploader_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id text,
  -- `converting`: complete and attachable, but the copy without metadata does not exist yet.
  -- `unconvertible`: the conversion found the file malformed, so that copy will never exist.
  status text NOT NULL CHECK (status IN ('uploading', 'converting', 'unconvertible', 'ready')),
  kind text NOT NULL CHECK (kind IN ('image', 'video', 'audio')),
  -- Counted in the uploader's users.storage_used_bytes for as long as this row exists.
  size_bytes bigint NOT NULL CHECK (size_bytes > 0),
  -- Null until the upload is complete, and in a copy of someone else's file, whose original is never served.
  original_content_type text,
  view_content_type text NOT NULL DEFAULT 'application/octet-stream',
  -- [start, end) pairs. The view is its own parts followed by these byte ranges of the original.
  view_ranges json NOT NULL DEFAULT '[]',
  width integer,
  height integer,
  duration_sec double precision,
  thumbhash text,
  waveform double precision[],
  taken_at timestamptz(3),
  content_hash bytea,
  owner_type text CHECK (owner_type IN ('message', 'memory', 'album_item', 'avatar')),
  owner_id uuid,
  position integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (uploader_id, client_id),
  CHECK ((owner_type IS NULL) = (owner_id IS NULL))
);
CREATE INDEX media_files_owner ON media_files (owner_id) WHERE owner_id IS NOT NULL;
CREATE INDEX media_files_unattached ON media_files (created_at) WHERE owner_id IS NULL;

-- One immutable encrypted object in the store. The row is written before the bytes, so that every orphan is listed.
CREATE TABLE media_blobs (
  id uuid PRIMARY KEY,
  -- Identifies the master key that wraps `wrapped_key`.
  key_id text NOT NULL,
  -- Base64.
  wrapped_key text NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX media_blobs_key ON media_blobs (key_id);

-- Written once the blob is durable. Copies of a file share its blobs.
CREATE TABLE media_parts (
  file_id uuid NOT NULL REFERENCES media_files ON DELETE CASCADE,
  variant text NOT NULL CHECK (variant IN ('original', 'view', 'thumbnail', 'tile')),
  part_index integer NOT NULL,
  blob_id uuid NOT NULL REFERENCES media_blobs,
  -- The size and checksum of the plaintext.
  size_bytes integer NOT NULL,
  digest bytea NOT NULL,
  PRIMARY KEY (file_id, variant, part_index)
);
CREATE INDEX media_parts_blob ON media_parts (blob_id);

-- Lets a device that was offline for days learn that it must upload the file again.
CREATE TABLE expired_uploads (
  uploader_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  file_id uuid NOT NULL,
  PRIMARY KEY (uploader_id, file_id)
);
