// The recorder fills in `line` and `t` for an unfinished ride when it upgrades that ride's state.
export const waitingPoints = `
ALTER TABLE point_batches DROP COLUMN splits;
ALTER TABLE point_batches RENAME COLUMN leg TO line;
ALTER TABLE point_batches ADD COLUMN t INTEGER NOT NULL DEFAULT 0;

CREATE TABLE waiting_batches (
  t INTEGER PRIMARY KEY,
  points TEXT NOT NULL
);
`;
