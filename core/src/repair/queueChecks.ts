import { DamageError, readRow, type Sql } from "../store";
import { listCopies, readCopy, type RecordKey, type Spare } from "./spare";

// The lists of what the server is owed carry no checksums, and SQLite reads a garbled entry without complaint.

/** Each entry must match a record, or a file. */
export async function checkQueueEntries(store: Sql): Promise<void> {
  const strays = await store.all(
    `SELECT 1 FROM records AS listed INDEXED BY records_owed
     WHERE sync_state <> 'synced' AND (
       sync_state NOT IN ('pending', 'failed')
       OR (sync_state, kind) IS NOT (SELECT sync_state, kind FROM records WHERE rowid = listed.rowid))
     UNION ALL
     SELECT 1 FROM unsent_files AS listed
     WHERE NOT EXISTS (SELECT 1 FROM ride_files WHERE ride_id = listed.ride_id AND type = listed.type)
     LIMIT 1`,
  );
  if (strays.length > 0) throw new DamageError("the queue has a stray entry");
}

/**
 * A bad index can hide a record from the queue without any error. Call when the spare
 * is in step. Returns false if it is the spare that turns out to be wrong.
 */
export async function checkNothingHidden(
  store: Sql,
  spare: Spare,
): Promise<boolean> {
  const nameOf = ({ kind, id }: RecordKey): string => `${kind} ${id}`;
  const copies = await spare
    .read((sql) => listCopies(sql, "owed"))
    .catch(() => []);
  const owed = await store.all<RecordKey>(
    // By both indexes, as a push needs both.
    `SELECT kind, id FROM records AS listed
     WHERE sync_state <> 'synced' AND sync_state IN ('pending', 'failed')
       AND rowid = (SELECT rowid FROM records WHERE kind = listed.kind AND id = listed.id)`,
  );
  const listed = new Set(owed.map(nameOf));
  for (const key of copies.filter((copy) => !listed.has(nameOf(copy)))) {
    const copy = await spare.read((sql) => readCopy(sql, key));
    if (!copy || copy.row.syncState === "synced") return false;
    // Another process may just have sent it.
    if ((await readRow(store, key.kind, key.id))?.syncState !== "synced")
      throw new DamageError("an unsent record is missing");
  }
  return true;
}
