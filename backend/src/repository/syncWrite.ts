import type { Write } from "@ride-tracker/core/sync-server";
import { sum } from "@ride-tracker/core/numbers";
import { sql, type RawBuilder } from "kysely";
import type { Db } from "../database/tables";
import { deleteUploads } from "./uploads";

/** What a record takes beside its body. */
const ROW_BYTES = 500;

export async function insertFiles(
  tx: Db,
  userId: string,
  files: Write["files"],
): Promise<void> {
  const rows = files.map(({ rideId, type, bytes }) => ({
    user_id: userId,
    ride_id: rideId,
    type,
    bytes,
  }));
  await tx.insertInto("ride_files").values(rows).execute();
}

function addStoredBytes(
  userId: string,
  bytes: RawBuilder<unknown>,
): RawBuilder<unknown> {
  return sql`UPDATE users SET stored_bytes = stored_bytes + ${bytes} WHERE id = ${userId}`;
}

async function deleteWhatBelongsTo(
  tx: Db,
  userId: string,
  rideIds: string[],
): Promise<void> {
  await sql`
    WITH posters AS (DELETE FROM media WHERE user_id = ${userId} AND ride_id = ANY(${rideIds})),
      files AS (DELETE FROM ride_files WHERE user_id = ${userId} AND ride_id = ANY(${rideIds}) RETURNING length(bytes))
    ${addStoredBytes(userId, sql`-(SELECT coalesce(sum(length), 0) FROM files)`)}`.execute(
    tx,
  );
}

export async function writeRecords(
  tx: Db,
  userId: string,
  { kind, rows, files, commit }: Write,
  storeFiles: typeof insertFiles,
): Promise<void> {
  const values = rows.map(
    ({ record, mergedEdits, seq }) =>
      sql`(${userId}, ${kind}, ${record.id}, ${seq}, ${record.deleted}, ${JSON.stringify(record)}, ${JSON.stringify(mergedEdits)})`,
  );
  const addedBytes =
    ROW_BYTES * rows.filter(({ isNew }) => isNew).length +
    sum(files.map(({ bytes }) => bytes.length));
  // One statement, so `records` in its last part still has the rows from before.
  await sql`
    WITH commit AS (INSERT INTO sync_commits VALUES (${userId}, ${commit.seq}, ${commit.token})),
      written AS (
        INSERT INTO records (user_id, kind, id, seq, deleted, body, merged_edits) VALUES ${sql.join(values)}
        ON CONFLICT (user_id, kind, id) DO UPDATE
        SET seq = excluded.seq, deleted = excluded.deleted, body = excluded.body, merged_edits = excluded.merged_edits
        RETURNING id, bytes
      )
    ${addStoredBytes(
      userId,
      sql`${addedBytes}::int + (
        SELECT sum(bytes - coalesce((SELECT bytes FROM records WHERE user_id = ${userId} AND kind = ${kind} AND id = written.id), 0))
        FROM written
      )`,
    )}`.execute(tx);
  if (files.length > 0) await storeFiles(tx, userId, files);
  const deletedIds = rows
    .filter(({ record }) => record.deleted)
    .map(({ record }) => record.id);
  if (deletedIds.length === 0) return;
  await deleteUploads(tx, userId, "record_id", deletedIds);
  if (kind === "ride") await deleteWhatBelongsTo(tx, userId, deletedIds);
}
