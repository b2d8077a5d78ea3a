export const REPORT_SCHEMA = [
  `CREATE TABLE reports (
    id TEXT PRIMARY KEY,
    created_at INTEGER NOT NULL,
    report_json TEXT NOT NULL,
    pdf_key BLOB NOT NULL,
    pdf_nonce BLOB NOT NULL
  )`,
  'CREATE INDEX reports_created_at ON reports (created_at)',
];
