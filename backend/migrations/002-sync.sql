-- Every synced record of every kind. `body` is the record as phones see it;
-- `ledger` is what the server needs to judge the next change to it.
CREATE TABLE records (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  id text NOT NULL,
  seq bigint NOT NULL,
  deleted boolean NOT NULL,
  body jsonb NOT NULL,
  ledger jsonb NOT NULL,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  PRIMARY KEY (user_id, kind, id)
);
CREATE INDEX records_by_seq ON records (user_id, kind, seq);

CREATE TABLE ride_files (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  ride_id text NOT NULL,
  type text NOT NULL CHECK (type IN ('track', 'original')),
  bytes bytea NOT NULL,
  PRIMARY KEY (user_id, ride_id, type)
);

-- A phone that names a commit which is not here has seen writes that a restore undid.
CREATE TABLE sync_commits (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  seq bigint NOT NULL,
  token text NOT NULL,
  PRIMARY KEY (user_id, seq)
);
