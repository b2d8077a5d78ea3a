export const MAP_SHARING_SCHEMA = [
  // confirmed_mutation_id is the session version for which the server last confirmed that the point exists.
  `CREATE TABLE map_points (
    id TEXT PRIMARY KEY NOT NULL,
    session_id TEXT NOT NULL,
    confirmed_mutation_id TEXT,
    is_withdrawn INTEGER NOT NULL DEFAULT 0
  )`,
  'CREATE INDEX sessions_by_map_point ON sessions (map_point_id) WHERE map_point_id IS NOT NULL',
];
