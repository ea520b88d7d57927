-- Lets a phone tell an account that was deleted from one that the server has lost.
CREATE TABLE deleted_accounts (id uuid PRIMARY KEY);

-- A poster goes with its ride.
ALTER TABLE media ADD ride_id text;

-- Their days were by the sun. They are worked out again at the next view.
DELETE FROM ride_outlines;

-- What an account's records and files take, for its quota. A record also counts 500 bytes for its row.
ALTER TABLE users ADD stored_bytes bigint NOT NULL DEFAULT 0;
UPDATE users SET stored_bytes =
  (SELECT coalesce(sum(bytes + 500), 0) FROM records WHERE user_id = users.id) +
  (SELECT coalesce(sum(length(bytes)), 0) FROM ride_files WHERE user_id = users.id);
