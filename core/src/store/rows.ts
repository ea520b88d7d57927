import type {
  Change,
  ErrorReply,
  FieldsOf,
  KindName,
  Ride,
  SyncRecord,
} from "../contract";
import type { Sql, SqlValue } from "./database";
import { deleteRideFiles } from "./rideFiles";
import { indexRides, unindexRides } from "./rideIndex";
import { placeholdersFor, replaceRows } from "./statements";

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

/** By id. Takes at most a page of ids. */
export async function readRows(
  sql: Sql,
  kind: KindName,
  ids: string[],
): Promise<Map<string, RecordRow>> {
  const rows = await selectRows(
    sql,
    `WHERE kind = ? AND id IN ${placeholdersFor(ids)}`,
    [kind, ...ids],
  );
  return new Map(rows.map((row) => [row.record.id, row]));
}

export async function readRow(
  sql: Sql,
  kind: KindName,
  id: string,
): Promise<RecordRow | undefined> {
  return (await readRows(sql, kind, [id])).get(id);
}

/** Takes at most a page of rows. */
export async function writeRows(
  sql: Sql,
  kind: KindName,
  rows: RecordRow[],
): Promise<void> {
  await replaceRows(
    sql,
    "records",
    rows.map(({ record, syncState, refusal, edits }) => [
      kind,
      record.id,
      Number(record.deleted),
      syncState,
      refusal && JSON.stringify(refusal),
      JSON.stringify(edits),
      JSON.stringify(record),
    ]),
  );
  if (kind !== "ride") return;
  const rides = rows.map(({ record }) => record as SyncRecord & Ride);
  await indexRides(
    sql,
    rides.filter(({ deleted }) => !deleted),
  );
  const deletedIds = rides.filter(({ deleted }) => deleted).map(({ id }) => id);
  if (deletedIds.length === 0) return;
  await unindexRides(sql, deletedIds);
  await deleteRideFiles(sql, deletedIds);
}

export function writeRow(
  sql: Sql,
  kind: KindName,
  row: RecordRow,
): Promise<void> {
  return writeRows(sql, kind, [row]);
}

export function toStored<K extends KindName>({
  record,
  syncState,
  refusal,
}: RecordRow): Stored<K> {
  const { stamps, authors, deleted, ...fields } = record;
  return { ...fields, syncState, refusal } as unknown as Stored<K>;
}
