export const MEASUREMENT_SCHEMA = [
  `CREATE TABLE session_checkpoints (
    session_id TEXT PRIMARY KEY,
    checkpoint_json TEXT NOT NULL
  )`,
  `CREATE TABLE checkpoint_samples (
    session_id TEXT NOT NULL,
    start_sec INTEGER NOT NULL,
    samples BLOB NOT NULL,
    PRIMARY KEY (session_id, start_sec)
  ) WITHOUT ROWID`,
  `CREATE TABLE device_calibration (
    id TEXT PRIMARY KEY,
    account_scope TEXT NOT NULL,
    offset_db REAL NOT NULL,
    method TEXT NOT NULL,
    device_model TEXT NOT NULL,
    updated_at INTEGER NOT NULL
  )`,
];
