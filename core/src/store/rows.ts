import type {
  Change,
  ErrorReply,
  FieldsOf,
  KindName,
  Ride,
  SyncRecord,
} from "../contract";
import { noteAbsentTracks } from "./absentTracks";
import { checksumOf, parseStored, verify } from "./checksum";
import type { Sql, SqlValue } from "./database";
import { DamageError } from "./faults";
import { forgetReplacedNotes } from "./replacedNotes";
import { deleteRideFiles } from "./rideFiles";
import { indexRides, isAnyIndexed, unindexRides } from "./rideIndex";
import { placeholdersFor, replaceRows } from "./statements";

/** A ride that is still being recorded is `local`, and not yet a record. */
export type SyncState = "pending" | "synced" | "failed";

interface SyncMarks {
  syncState: SyncState;
  /** Why the server refused a `failed` record. */
  refusal: ErrorReply["error"] | null;
}

/** Who can see a ride or the profile. Two of them hold until the server has heard of the rider's choice. */
export type Visibility = "private" | "soonPublic" | "public" | "stillPublic";

/** A record as screens see it. */
export type Stored<K extends KindName> = FieldsOf<K> &
  SyncMarks & { id: string; updatedAt: string } & (K extends "ride" | "profile"
    ? { visibility: Visibility }
    : unknown);

/** A record as the sync engine sees it, deleted or not. */
export type RecordRow = Change & SyncMarks;

/** A row of `records`. */
export interface StoredRow {
  kind: KindName;
  sync_state: string;
  refusal: string | null;
  edits: string;
  body: string;
  checksum?: number | null;
}

function parseRow({ sync_state, refusal, edits, body }: StoredRow): RecordRow {
  return {
    record: parseStored(body),
    edits: parseStored(edits),
    // Sending a record again does no harm, so one whose state is garbled is sent.
    syncState:
      sync_state === "synced" || sync_state === "failed"
        ? sync_state
        : "pending",
    refusal: refusal === null ? null : parseStored(refusal),
  };
}

export function decodeRow(row: StoredRow): RecordRow {
  verify(row.checksum, row.kind, row.edits, row.body);
  return parseRow(row);
}

/**
 * For lists, which are long and change nothing, so it skips the checksums.
 * `clauses` follows `FROM records`: conditions, order and limit.
 */
export async function selectRows(
  sql: Sql,
  clauses: string,
  params: SqlValue[],
): Promise<RecordRow[]> {
  return (
    await sql.all<StoredRow>(`SELECT * FROM records ${clauses}`, params)
  ).map(parseRow);
}

/** By id. Takes at most a page of ids. */
export async function readRows(
  sql: Sql,
  kind: KindName,
  ids: string[],
): Promise<Map<string, RecordRow>> {
  const rows = await sql.all<StoredRow>(
    `SELECT * FROM records WHERE kind = ? AND id IN ${placeholdersFor(ids)}`,
    [kind, ...ids],
  );
  const found = new Map(rows.map(decodeRow).map((row) => [row.record.id, row]));
  const missing = ids.filter((id) => !found.has(id));
  // A bad index hides a row without any error.
  if (
    kind === "ride" &&
    missing.length > 0 &&
    (await isAnyIndexed(sql, missing))
  )
    throw new DamageError("a ride is missing");
  return found;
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
    rows.map(({ record, syncState, refusal, edits }) => {
      const texts = [JSON.stringify(edits), JSON.stringify(record)];
      const marks = [
        Number(record.deleted),
        syncState,
        refusal && JSON.stringify(refusal),
      ];
      return [kind, record.id, ...marks, ...texts, checksumOf(kind, ...texts)];
    }),
  );
  const records = rows.map(({ record }) => record);
  const live = records.filter(({ deleted }) => !deleted);
  if (kind === "ride" && live.length > 0) {
    await indexRides(sql, live as (SyncRecord & Ride)[]);
    await noteAbsentTracks(
      sql,
      live.map(({ id }) => id),
    );
  }
  const deletedIds = records
    .filter(({ deleted }) => deleted)
    .map(({ id }) => id);
  if (deletedIds.length === 0) return;
  await sql.run(
    `DELETE FROM partial_downloads WHERE record_id IN ${placeholdersFor(deletedIds)}`,
    deletedIds,
  );
  if (kind !== "ride") return;
  await unindexRides(sql, deletedIds);
  await deleteRideFiles(sql, deletedIds);
  await forgetReplacedNotes(sql, deletedIds);
}

export function writeRow(
  sql: Sql,
  kind: KindName,
  row: RecordRow,
): Promise<void> {
  return writeRows(sql, kind, [row]);
}

export function visibilityOf({ record, edits }: Change): Visibility {
  if (edits.isPublic === undefined)
    return record.isPublic ? "public" : "private";
  if (record.isPublic) return "soonPublic";
  const isOnServer = record.deleted || record.stamps.isPublic !== undefined;
  return isOnServer ? "stillPublic" : "private";
}

export function toStored<K extends KindName>(row: RecordRow): Stored<K> {
  const { stamps, authors, deleted, ...fields } = row.record;
  const { syncState, refusal } = row;
  return {
    ...fields,
    syncState,
    refusal,
    ...("isPublic" in fields && { visibility: visibilityOf(row) }),
  } as unknown as Stored<K>;
}
