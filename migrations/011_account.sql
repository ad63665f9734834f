-- For the hourly purge of deleted accounts and ended couples.
CREATE INDEX users_deleted ON users (deleted_at) WHERE deleted_at IS NOT NULL;
CREATE INDEX couples_ended ON couples (ended_at) WHERE ended_at IS NOT NULL;
