import { replaceRows, type Sql, type SqlValue } from "../store";
import type { TrackPoint } from "../track";
import type { TimedPosition } from "./pace";

// The unfinished ride on disk: its state in one row, and its points in batches.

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

/** In the shape of whichever release wrote it. */
export async function readRideState(sql: Sql): Promise<unknown> {
  const [row] = await sql.all<{ state: string }>(
    "SELECT state FROM unfinished_ride",
  );
  return row ? JSON.parse(row.state) : null;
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
  if (replacesAll) await sql.run("DELETE FROM point_batches");
  await replaceRows(
    sql,
    "point_batches",
    batches.map(({ seq, line, points }): SqlValue[] => {
      const { lat, lon, t } = points[0];
      return [seq, line, lat, lon, JSON.stringify(points), t];
    }),
  );
  await replaceRows(
    sql,
    "waiting_batches",
    waiting.map((points) => [points[0].t, JSON.stringify(points)]),
  );
  for (const { from, to } of decided)
    await sql.run("DELETE FROM waiting_batches WHERE t BETWEEN ? AND ?", [
      from,
      to,
    ]);
  await replaceRows(sql, "unfinished_ride", [[1, JSON.stringify(state)]]);
}

/** The batches numbered from `from` up to, but not including, `to`. */
export async function readBatches(
  sql: Sql,
  from: number,
  to: number,
): Promise<Batch[]> {
  const rows = await sql.all<Omit<Batch, "points"> & { points: string }>(
    "SELECT seq, line, points FROM point_batches WHERE seq >= ? AND seq < ? ORDER BY seq",
    [from, to],
  );
  return rows.map((row) => ({ ...row, points: JSON.parse(row.points) }));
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
  const rows = await sql.all<{ points: string }>(
    "SELECT points FROM waiting_batches WHERE t BETWEEN ? AND ? ORDER BY t",
    [from, to],
  );
  return rows.flatMap(({ points }) => JSON.parse(points));
}

export async function clearJournal(sql: Sql): Promise<void> {
  await sql.run("DELETE FROM point_batches");
  await sql.run("DELETE FROM waiting_batches");
  await sql.run("DELETE FROM unfinished_ride");
}
