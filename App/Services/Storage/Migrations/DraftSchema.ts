export const DRAFT_SCHEMA = [
  `CREATE TABLE drafts (
    draft_key TEXT PRIMARY KEY NOT NULL,
    category TEXT,
    title TEXT NOT NULL,
    body TEXT NOT NULL,
    idempotency_key TEXT NOT NULL
  )`,
];
