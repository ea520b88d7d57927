-- `ledger` had keys "phone", for every field, and "phone field". They become {field: {phone: time}}.
ALTER TABLE records RENAME ledger TO merged_edits;
UPDATE records SET merged_edits = coalesce((
  SELECT jsonb_object_agg(field, times) FROM (
    SELECT field, jsonb_object_agg(phone, merged_at) AS times FROM (
      SELECT field, split_part(entry.key, ' ', 1) AS phone, max(entry.value::bigint) AS merged_at
      FROM jsonb_object_keys(body -> 'stamps') AS field, jsonb_each_text(merged_edits) AS entry
      WHERE body ? field AND split_part(entry.key, ' ', 2) IN ('', field)
      GROUP BY 1, 2
    ) AS by_phone GROUP BY field
  ) AS by_field
), '{}');

-- So that a page is bounded in bytes before any body is unpacked.
ALTER TABLE records ADD bytes int GENERATED ALWAYS AS (octet_length(body::text)) STORED;
CREATE INDEX records_by_id ON records (user_id, kind, id COLLATE "C");

-- Bytes that arrive in parts, over a poor link.
CREATE TABLE uploads (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  digest text NOT NULL,
  record_id text NOT NULL,
  received int NOT NULL,
  part_count int NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, digest)
);

CREATE TABLE upload_parts (
  user_id uuid NOT NULL,
  digest text NOT NULL,
  ends_at int NOT NULL,
  bytes bytea NOT NULL,
  PRIMARY KEY (user_id, digest, ends_at),
  FOREIGN KEY (user_id, digest) REFERENCES uploads ON DELETE CASCADE
);
