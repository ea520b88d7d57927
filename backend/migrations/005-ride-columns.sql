-- What totals and public lists read of every ride, so that they unpack no body.
ALTER TABLE records
  ADD started_at text COLLATE "C" GENERATED ALWAYS AS (body ->> 'startedAt') STORED,
  ADD distance_m float8 GENERATED ALWAYS AS ((body ->> 'distanceM')::float8) STORED,
  ADD bike_id text GENERATED ALWAYS AS (body ->> 'bikeId') STORED,
  ADD is_public boolean GENERATED ALWAYS AS (body -> 'isPublic' = 'true') STORED;

CREATE INDEX public_rides ON records (user_id, started_at DESC, id) WHERE kind = 'ride' AND is_public;
