-- The length of each follow list, so that a page of people costs the same however many followers they have.
CREATE TABLE follow_counts (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  list text NOT NULL CHECK (list IN ('followers', 'following')),
  follow_count integer NOT NULL,
  PRIMARY KEY (user_id, list)
);

CREATE FUNCTION update_follow_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO follow_counts AS counts
  SELECT user_id, list, count(*) * CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
  FROM changed_follows, LATERAL (VALUES (followee_id, 'followers'), (follower_id, 'following')) AS lists (user_id, list)
  -- Skips a user whose deletion cascaded to these follows.
  WHERE user_id IN (SELECT id FROM users)
  GROUP BY user_id, list
  -- Concurrent statements lock the rows in the same order.
  ORDER BY user_id, list
  ON CONFLICT ON CONSTRAINT follow_counts_pkey DO UPDATE SET follow_count = counts.follow_count + excluded.follow_count;
  RETURN NULL;
END $$;

CREATE TRIGGER count_inserted_follows AFTER INSERT ON follows REFERENCING NEW TABLE AS changed_follows
  FOR EACH STATEMENT EXECUTE FUNCTION update_follow_counts();
CREATE TRIGGER count_deleted_follows AFTER DELETE ON follows REFERENCING OLD TABLE AS changed_follows
  FOR EACH STATEMENT EXECUTE FUNCTION update_follow_counts();

INSERT INTO follow_counts
SELECT followee_id, 'followers', count(*) FROM follows GROUP BY followee_id
UNION ALL
SELECT follower_id, 'following', count(*) FROM follows GROUP BY follower_id;
