import { KINDS, PROFILE_ID, type KindName } from "../contract";
import {
  selectRows,
  toStored,
  visibilityOf,
  type Sql,
  type Stored,
} from "../store";

export interface UnsentRecord {
  kind: KindName;
  id: string;
  /** Of the record as JSON. */
  bytes: number;
  /** A ride whose track the server lacks. */
  withTrack: boolean;
}

/** Refused without the API's error shape, as a Wi-Fi login page or a proxy does. That can pass. */
const BLOCKED = `refusal ->> 'code' GLOB 'http_*'`;

type Listed = Omit<UnsentRecord, "withTrack"> & {
  withTrack: number;
  isEdited: number;
  isKnown: number;
};

/** Small edits and deletions, then rides, then routes, and last the copies that a restored server lacks. */
function turnOf({ kind, withTrack, isEdited, isKnown }: Listed): number {
  if (withTrack) return 1;
  if (!isEdited || (kind === "ride" && !isKnown)) return 3;
  return KINDS[kind].bulky ? 2 : 0;
}

/** In the order in which they go: by turn, then by kind, and rides newest first. */
export async function listUnsent(
  sql: Sql,
  includeFailed: boolean,
): Promise<UnsentRecord[]> {
  // The plus keeps SQLite from walking every record for the sake of their order.
  const rows = await sql.all<Listed>(
    `SELECT kind, id, length(CAST(body AS BLOB)) + length(edits) AS bytes,
       kind = 'ride' AND EXISTS (SELECT 1 FROM unsent_files WHERE ride_id = id AND type = 'track') AS withTrack,
       deleted OR edits <> '{}' AS isEdited,
       deleted OR NOT instr(body, '"stamps":{}') AS isKnown
     FROM records WHERE sync_state <> 'synced' AND (sync_state = 'pending' OR ? OR ${BLOCKED})
     ORDER BY +kind, (SELECT started_at FROM ride_index WHERE ride_index.id = records.id) DESC`,
    [Number(includeFailed)],
  );
  return rows
    .sort((a, b) => turnOf(a) - turnOf(b))
    .map(({ kind, id, bytes, withTrack }) => ({
      kind,
      id,
      bytes,
      withTrack: Boolean(withTrack),
    }));
}

/** The rides that the server has, but not the FIT file that they came from. */
export async function listUnsentOriginals(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ id: string }>(
    "SELECT ride_id AS id FROM unsent_files GROUP BY ride_id HAVING max(type) = 'original'",
  );
  return rows.map(({ id }) => id);
}

export interface UnsentCounts {
  pendingRides: number;
  /** Deleted rides, FIT originals, and every other kind of record. */
  pendingChanges: number;
  failedRides: number;
  failedChanges: number;
}

export async function countUnsent(sql: Sql): Promise<UnsentCounts> {
  const [counts] = await sql.all<UnsentCounts>(
    `SELECT count(*) FILTER (WHERE pending AND ride) AS pendingRides,
       count(*) FILTER (WHERE pending AND NOT ride) AS pendingChanges,
       count(*) FILTER (WHERE NOT pending AND ride) AS failedRides,
       count(*) FILTER (WHERE NOT pending AND NOT ride) AS failedChanges
     FROM (SELECT sync_state = 'pending' AS pending, kind = 'ride' AND NOT deleted AS ride
           FROM records WHERE sync_state <> 'synced')`,
  );
  return {
    ...counts,
    pendingChanges:
      counts.pendingChanges + (await listUnsentOriginals(sql)).length,
  };
}

/** Of the records that were refused, a ride if there is one. */
export async function firstFailed(sql: Sql): Promise<Stored<KindName> | null> {
  const [row] = await selectRows(
    sql,
    "WHERE sync_state <> 'synced' AND sync_state = 'failed' ORDER BY kind <> 'ride' LIMIT 1",
    [],
  );
  return row ? toStored(row) : null;
}

/** Rides, deleted ones too, and the profile, that others can see until this phone has synced. */
export async function countStillPublic(
  sql: Sql,
): Promise<{ rides: number; profile: boolean }> {
  const rows = await selectRows(
    sql,
    `WHERE sync_state <> 'synced' AND instr(edits, '"isPublic"') AND (deleted OR NOT instr(body, '"stamps":{}'))`,
    [],
  );
  const ids = rows
    .filter((row) => visibilityOf(row) === "stillPublic")
    .map(({ record }) => record.id);
  const rides = ids.filter((id) => id !== PROFILE_ID).length;
  return { rides, profile: ids.length > rides };
}
