import {
  checksumOf,
  DamageError,
  parseStored,
  readSetting,
  replaceRows,
  verify,
  writeSetting,
  type Sql,
  type SqlValue,
} from "../store";
import { toTrackPoint, type TrackPoint } from "../track";
import type { TimedPosition } from "./pace";

// The unfinished ride on disk: its state in one row, and its points in batches.

const REPAIRED = "journalRepaired";

/** What the state of every release has. */
export interface StoredRideState {
  id: string;
  startedAt: number;
  batchCount: number;
}

/** Never empty, and never changed once written. The ride's line does not break inside one. */
export interface Batch {
  seq: number;
  /** How often the line has broken before it. */
  line: number;
  points: TrackPoint[];
}

export interface TimeSpan {
  from: number;
  to: number;
}

/** What the next commit has to write beside the state. */
export interface Unwritten {
  batches: Batch[];
  /** They take the place of all that were written before. */
  replacesAll: boolean;
  /** Batches of points that wait for the rider's choice. */
  waiting: TrackPoint[][];
  /** The waiting points that the rider has decided on. */
  decided: TimeSpan[];
}

export function nothingUnwritten(): Unwritten {
  return { batches: [], replacesAll: false, waiting: [], decided: [] };
}

interface PointsRow {
  points: string;
  checksum?: number | null;
}

/** SQLite overwrites a row of unchanged length in place, where it would otherwise free and take pages. */
const STATE_LENGTH_STEP = 2000;

function encode(value: object, step = 1): [json: string, checksum: number] {
  const text = JSON.stringify(value);
  const json = text.padEnd(step * Math.ceil(text.length / step));
  return [json, checksumOf(json)];
}

export function decodeRideState(row: {
  state: string;
  checksum?: number | null;
}): StoredRideState {
  verify(row.checksum, row.state);
  const state = parseStored<StoredRideState | null>(row.state);
  if (typeof state?.id !== "string")
    throw new DamageError("the ride's state is not one");
  return state;
}

export function decodeBatch(row: PointsRow): TrackPoint[] {
  verify(row.checksum, row.points);
  const points = parseStored<TrackPoint[]>(row.points);
  if (!Array.isArray(points) || points.length === 0)
    throw new DamageError("a batch is not one");
  // Without a checksum, only a point that cannot be shows damage.
  return row.checksum == null
    ? points.flatMap((point) => toTrackPoint({ ...point }) ?? [])
    : points;
}

export async function readRideState(sql: Sql): Promise<StoredRideState | null> {
  // One statement, so that another process's Save cannot come between the two.
  const [row] = await sql.all<{
    state: string | null;
    checksum: number | null;
    hasPoints: number;
  }>(
    `SELECT state, checksum, EXISTS (SELECT 1 FROM point_batches) AS hasPoints
     FROM (SELECT 1) LEFT JOIN unfinished_ride`,
  );
  if (row.state !== null) return decodeRideState({ ...row, state: row.state });
  if (row.hasPoints) throw new DamageError("the ride's state is missing");
  return null;
}

export async function readUnfinishedId(
  sql: Sql,
): Promise<Pick<StoredRideState, "id" | "startedAt"> | null> {
  const state = await readRideState(sql);
  return state && { id: state.id, startedAt: state.startedAt };
}

/** From then on, batches may be missing, until the recorder has written them all anew. */
export function markJournalRepaired(sql: Sql): Promise<void> {
  return writeSetting(sql, REPAIRED, {});
}

export async function isJournalRepaired(sql: Sql): Promise<boolean> {
  return (await readSetting(sql, REPAIRED)) !== undefined;
}

async function clearBatches(sql: Sql): Promise<void> {
  await sql.run("DELETE FROM point_batches");
  await writeSetting(sql, REPAIRED, undefined);
}

/**
 * Call inside a transaction, so that the state always describes exactly the stored batches.
 * It may be repeated, because a commit that reported failure may have reached the disk.
 */
export async function writeProgress(
  sql: Sql,
  state: object,
  { batches, replacesAll, waiting, decided }: Unwritten,
): Promise<void> {
  if (replacesAll) await clearBatches(sql);
  await replaceRows(
    sql,
    "point_batches",
    batches.map(({ seq, line, points }): SqlValue[] => {
      const { lat, lon, t } = points[0];
      const [json, checksum] = encode(points);
      return [seq, line, lat, lon, json, t, checksum];
    }),
  );
  await replaceRows(
    sql,
    "waiting_batches",
    waiting.map((points) => [points[0].t, ...encode(points)]),
  );
  for (const { from, to } of decided)
    await sql.run("DELETE FROM waiting_batches WHERE t BETWEEN ? AND ?", [
      from,
      to,
    ]);
  await sql.run(
    `INSERT INTO unfinished_ride VALUES (1, ?, ?)
     ON CONFLICT DO UPDATE SET state = excluded.state, checksum = excluded.checksum`,
    encode(state, STATE_LENGTH_STEP),
  );
}

/** The batches numbered from `from` up to, but not including, `to`. */
export async function readBatches(
  sql: Sql,
  from: number,
  to: number,
): Promise<Batch[]> {
  const rows = await sql.all<Omit<Batch, "points"> & PointsRow>(
    "SELECT seq, line, points, checksum FROM point_batches WHERE seq >= ? AND seq < ? ORDER BY seq",
    [from, to],
  );
  const isWhole =
    rows.length === to - from &&
    rows.every(({ seq }, index) => seq === from + index);
  if (!isWhole && !(await isJournalRepaired(sql)))
    throw new DamageError("a batch is missing");
  return rows.map(({ seq, line, ...row }) => ({
    seq,
    line,
    points: decodeBatch(row),
  }));
}

/** Where each of these batches starts. */
export function readBatchStarts(
  sql: Sql,
  seqs: readonly number[],
): Promise<(TimedPosition & Pick<Batch, "line">)[]> {
  return sql.all(
    "SELECT t, lat, lon, line FROM point_batches WHERE seq IN (SELECT value FROM json_each(?)) ORDER BY seq",
    [JSON.stringify(seqs)],
  );
}

export async function readWaitingPoints(
  sql: Sql,
  { from, to }: TimeSpan,
): Promise<TrackPoint[]> {
  const rows = await sql.all<PointsRow>(
    "SELECT points, checksum FROM waiting_batches WHERE t BETWEEN ? AND ? ORDER BY t",
    [from, to],
  );
  return rows.flatMap(decodeBatch);
}

export async function clearJournal(sql: Sql): Promise<void> {
  await clearBatches(sql);
  await sql.run("DELETE FROM waiting_batches");
  await sql.run("DELETE FROM unfinished_ride");
}
