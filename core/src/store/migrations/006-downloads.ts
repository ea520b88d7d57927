export const downloads = `
-- Rides whose track is not on this phone. "gone" means that the server lacks it too.
CREATE TABLE absent_tracks (
  ride_id TEXT PRIMARY KEY,
  started_at INTEGER NOT NULL,
  gone INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX absent_tracks_by_time ON absent_tracks (gone, started_at);

INSERT INTO absent_tracks (ride_id, started_at)
SELECT id, started_at FROM ride_index
WHERE NOT EXISTS (SELECT 1 FROM ride_files WHERE ride_id = id AND type = 'track');

CREATE TABLE partial_downloads (
  record_id TEXT NOT NULL,
  path TEXT NOT NULL,
  bytes BLOB NOT NULL,
  PRIMARY KEY (record_id, path)
);

-- An import looks for the rides that it overlaps.
CREATE INDEX ride_index_by_end ON ride_index (ended_at, started_at);

DROP INDEX route_list;
CREATE INDEX route_list ON records (
  kind, body ->> 'updatedAt' DESC, id, sync_state,
  body ->> 'name', body ->> 'mode', body ->> 'profile',
  body ->> 'distanceM', body ->> 'ascentM', json_array_length(body, '$.surfaces')
) WHERE kind = 'route' AND NOT deleted;

-- What a later release wrote, kept until an update can read it.
CREATE TABLE unreadable_records (
  kind TEXT NOT NULL,
  id TEXT NOT NULL,
  body TEXT NOT NULL,
  PRIMARY KEY (kind, id)
);
`;
