-- The address index. The server fills it from the installed region, so it needs no backup.

CREATE TABLE places (
  id integer PRIMARY KEY,
  kind text NOT NULL,
  name text NOT NULL,
  locality text,
  -- The name's words with weight A, and those of its localities.
  terms tsvector NOT NULL,
  word_count smallint NOT NULL,
  -- (longitude, latitude)
  location point NOT NULL,
  -- From a folded house number to [number, latitude, longitude].
  houses jsonb NOT NULL
);
CREATE INDEX places_by_terms ON places USING gin (terms);
CREATE INDEX settlements_by_terms ON places USING gin (terms) WHERE kind = 'settlement';
CREATE INDEX places_by_location ON places USING gist (location);

-- Every term, to tell which corrections of a typo exist.
CREATE TABLE place_words (word text COLLATE "C" PRIMARY KEY);

-- Has a row once the whole of that region is in the tables above.
CREATE TABLE indexed_region (id text PRIMARY KEY);
