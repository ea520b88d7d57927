ALTER TABLE users
  ADD handle text UNIQUE CHECK (handle = lower(handle)),
  ADD privacy_secret text NOT NULL DEFAULT gen_random_uuid()::text;

CREATE TABLE identities (
  issuer text NOT NULL,
  subject text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (issuer, subject)
);
CREATE INDEX identities_by_user ON identities (user_id);

CREATE INDEX rides_by_link ON records (id, created_at) WHERE kind = 'ride';

-- What the public may see of a track, worked out at its first view. It goes with the track.
CREATE TABLE ride_outlines (
  user_id uuid NOT NULL,
  ride_id text NOT NULL,
  type text NOT NULL DEFAULT 'track',
  outline jsonb NOT NULL,
  PRIMARY KEY (user_id, ride_id),
  FOREIGN KEY (user_id, ride_id, type) REFERENCES ride_files ON DELETE CASCADE
);

CREATE TABLE media (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  checksum text NOT NULL,
  shared boolean NOT NULL,
  bytes bytea NOT NULL,
  UNIQUE (user_id, checksum, shared)
);
