export const DIARY_SCHEMA = [
  // The content columns are nullable because a tombstone has no content.
  `CREATE TABLE diary_entries (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT,
    session_id TEXT,
    started_at INTEGER,
    ended_at INTEGER,
    utc_offset_minutes INTEGER,
    noise_type TEXT,
    room TEXT,
    effect TEXT,
    note TEXT,
    is_excluded INTEGER,
    created_at INTEGER,
    sync_state TEXT NOT NULL,
    mutation_id TEXT NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted_at INTEGER,
    CHECK ((deleted_at IS NULL) = (started_at IS NOT NULL))
  )`,
  'CREATE INDEX diary_entries_by_start ON diary_entries (started_at, id) WHERE deleted_at IS NULL',
  'CREATE INDEX diary_entries_by_session ON diary_entries (session_id) WHERE session_id IS NOT NULL',
];
