-- The client_id of each purged record, so that a late retry of its create cannot insert it again.
CREATE TABLE purged_records (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  record_type text NOT NULL CHECK (record_type IN ('memory', 'anniversary', 'album', 'album_item')),
  client_id text NOT NULL,
  PRIMARY KEY (user_id, record_type, client_id)
);

INSERT INTO purged_records (user_id, record_type, client_id) SELECT author_id, 'memory', client_id FROM purged_memories;
DROP TABLE purged_memories;
