-- A search of up to three characters is itself an n-gram, so this key lists its matches in result order.
CREATE TABLE nickname_ngrams (
  ngram text COLLATE "C" NOT NULL,
  name_length integer NOT NULL,
  user_id uuid NOT NULL,
  PRIMARY KEY (ngram, name_length, user_id)
);

CREATE FUNCTION update_nickname_ngrams() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- OLD is null for an insert, and NEW for a delete.
  DELETE FROM nickname_ngrams
  WHERE ngram = ANY (OLD.search_ngrams) AND name_length = length(OLD.search_name) AND user_id = OLD.id;
  INSERT INTO nickname_ngrams
  SELECT unnest(NEW.search_ngrams), length(NEW.search_name), NEW.id WHERE NEW.deleted_at IS NULL;
  RETURN NULL;
END
$$;
CREATE TRIGGER update_nickname_ngrams AFTER INSERT OR DELETE OR UPDATE OF nickname, deleted_at ON users
  FOR EACH ROW EXECUTE FUNCTION update_nickname_ngrams();

INSERT INTO nickname_ngrams SELECT unnest(search_ngrams), length(search_name), id FROM users WHERE deleted_at IS NULL;
