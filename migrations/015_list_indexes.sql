-- Each index has its list's order, so that a page is read without sorting the whole list.
CREATE INDEX blocks_recent ON blocks (blocker_id, created_at, blocked_id);
CREATE INDEX posting_bars_recent ON posting_bars (created_at, user_id);
CREATE INDEX album_members_joined ON album_members (album_id, created_at, user_id);
CREATE INDEX pending_pushes_queue ON pending_pushes (session_id, expires_at);
CREATE INDEX media_files_largest ON media_files (uploader_id, size_bytes DESC, id);
