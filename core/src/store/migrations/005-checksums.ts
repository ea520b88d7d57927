// Rows from before have no checksum until they are written again.
export const checksums = `
ALTER TABLE settings ADD COLUMN checksum INTEGER;
ALTER TABLE records ADD COLUMN checksum INTEGER;
ALTER TABLE ride_files ADD COLUMN checksum INTEGER;
ALTER TABLE unfinished_ride ADD COLUMN checksum INTEGER;
ALTER TABLE point_batches ADD COLUMN checksum INTEGER;
ALTER TABLE waiting_batches ADD COLUMN checksum INTEGER;

CREATE TABLE unsent_files (
  ride_id TEXT NOT NULL,
  type TEXT NOT NULL,
  PRIMARY KEY (ride_id, type)
) WITHOUT ROWID;

INSERT INTO unsent_files
SELECT ride_id, type FROM records JOIN ride_files ON ride_id = id
WHERE kind = 'ride' AND sync_state <> 'synced' AND instr(body, '"stamps":{}') AND type <> 'poster';
`;
