export const RECORDING_SCHEMA = [
  `CREATE TABLE recordings (
    id TEXT PRIMARY KEY NOT NULL,
    session_id TEXT NOT NULL UNIQUE,
    key TEXT NOT NULL,
    byte_length INTEGER NOT NULL
  )`,
];
