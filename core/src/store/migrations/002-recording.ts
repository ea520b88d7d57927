export const recording = `
CREATE TABLE unfinished_ride (
  slot INTEGER PRIMARY KEY CHECK (slot = 1),
  state TEXT NOT NULL
);

CREATE TABLE point_batches (
  seq INTEGER PRIMARY KEY,
  leg INTEGER NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  splits TEXT NOT NULL,
  points TEXT NOT NULL
);
`;
