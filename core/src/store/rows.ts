import type { Change, ErrorReply, FieldsOf, KindName, Ride } from "../contract";
import type { Sql, SqlValue } from "./database";
import { deleteRideFiles } from "./rideFiles";
import { indexRide, unindexRide } from "./rideIndex";

/** A ride that is still being recorded is `local`, and not yet a record. */
export type SyncState = "pending" | "synced" | "failed";

interface SyncMarks {
  syncState: SyncState;
  /** Why the server refused a `failed` record. */
  refusal: ErrorReply["error"] | null;
}

/** A record as screens see it. */
export type Stored<K extends KindName> = FieldsOf<K> &
  SyncMarks & { id: string; updatedAt: string };

/** A record as the sync engine sees it, deleted or not. */
export type RecordRow = Change & SyncMarks;

/** `clauses` follows `FROM records`: joins, conditions, order and limit. */
export async function selectRows(
  sql: Sql,
  clauses: string,
  params: SqlValue[],
): Promise<RecordRow[]> {
  const rows = await sql.all<{
    body: string;
    edits: string;
    sync_state: SyncState;
    refusal: string | null;
  }>(`SELECT body, edits, sync_state, refusal FROM records ${clauses}`, params);
  return rows.map((row) => ({
    record: JSON.parse(row.body),
    edits: JSON.parse(row.edits),
    syncState: row.sync_state,
    refusal: row.refusal === null ? null : JSON.parse(row.refusal),
  }));
}

export async function readRow(
  sql: Sql,
  kind: KindName,
  id: string,
): Promise<RecordRow | undefined> {
  return (await selectRows(sql, "WHERE kind = ? AND id = ?", [kind, id]))[0];
}

export async function writeRow(
  sql: Sql,
  kind: KindName,
  row: RecordRow,
): Promise<void> {
  const { record } = row;
  await sql.run("INSERT OR REPLACE INTO records VALUES (?, ?, ?, ?, ?, ?, ?)", [
    kind,
    record.id,
    Number(record.deleted),
    row.syncState,
    row.refusal && JSON.stringify(row.refusal),
    JSON.stringify(row.edits),
    JSON.stringify(record),
  ]);
  if (kind !== "ride") return;
  if (record.deleted) {
    await unindexRide(sql, record.id);
    await deleteRideFiles(sql, record.id);
  } else {
    await indexRide(sql, record.id, record as unknown as Ride);
  }
}

export function toStored<K extends KindName>({
  record,
  syncState,
  refusal,
}: RecordRow): Stored<K> {
  const { stamps, authors, deleted, ...fields } = record;
  return { ...fields, syncState, refusal } as unknown as Stored<K>;
}
