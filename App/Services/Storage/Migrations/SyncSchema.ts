export const SYNC_SCHEMA = [
  'CREATE TABLE sync_position (id INTEGER PRIMARY KEY CHECK (id = 1), cursor INTEGER NOT NULL, synced_at INTEGER)',
  'INSERT INTO sync_position (id, cursor) VALUES (1, 0)',
  // The live sessions that the server holds: their samples are not sent again, and their audio may be uploaded.
  'CREATE TABLE remote_sessions (session_id TEXT PRIMARY KEY NOT NULL, audio_failure TEXT) WITHOUT ROWID',
  'CREATE INDEX sessions_by_sync_state ON sessions (sync_state)',
  'CREATE INDEX diary_entries_by_sync_state ON diary_entries (sync_state)',
  `CREATE INDEX sessions_awaiting_upload ON sessions (started_at)
    WHERE audio_local_path IS NOT NULL AND audio_remote_id IS NULL`,
];
