export const records = `
CREATE TABLE settings (
  key TEXT PRIMARY KEY,
  value TEXT NOT NULL
) WITHOUT ROWID;

CREATE TABLE records (
  kind TEXT NOT NULL,
  id TEXT NOT NULL,
  deleted INTEGER NOT NULL,
  sync_state TEXT NOT NULL,
  refusal TEXT,
  edits TEXT NOT NULL,
  body TEXT NOT NULL,
  PRIMARY KEY (kind, id)
);
CREATE INDEX records_owed ON records (sync_state, kind) WHERE sync_state <> 'synced';

CREATE TABLE ride_index (
  id TEXT PRIMARY KEY,
  started_at INTEGER NOT NULL,
  ended_at INTEGER NOT NULL,
  distance_m REAL NOT NULL,
  bike_id TEXT,
  favorite INTEGER NOT NULL,
  search_text TEXT NOT NULL
);
CREATE INDEX ride_index_by_time ON ride_index (started_at, id, distance_m);
CREATE INDEX ride_index_by_bike ON ride_index (bike_id, started_at, distance_m);

CREATE TABLE ride_files (
  ride_id TEXT NOT NULL,
  type TEXT NOT NULL,
  bytes BLOB NOT NULL,
  PRIMARY KEY (ride_id, type)
);
`;
