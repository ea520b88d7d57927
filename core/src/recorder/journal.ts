import type { Position } from "../geo";
import type { Sql } from "../store";
import type { RideState, Stretch } from "./rideState";

/** Never empty, and never changed once written. */
export interface Batch extends Stretch {
  seq: number;
  /** The number of manual pauses before its first point. */
  leg: number;
}

export interface LegPosition extends Position {
  leg: number;
}

export async function readRideState(sql: Sql): Promise<RideState | null> {
  const [row] = await sql.all<{ state: string }>(
    "SELECT state FROM unfinished_ride",
  );
  return row ? (JSON.parse(row.state) as RideState) : null;
}

/** Call inside a transaction, so that the state always describes exactly the stored batches. */
export async function writeProgress(
  sql: Sql,
  ride: RideState,
  batches: readonly Batch[],
): Promise<void> {
  for (const { seq, leg, points, splits } of batches) {
    // REPLACE, because a commit that reported failure may have reached the disk.
    await sql.run(
      "INSERT OR REPLACE INTO point_batches VALUES (?, ?, ?, ?, ?, ?)",
      [
        seq,
        leg,
        points[0].lat,
        points[0].lon,
        JSON.stringify(splits),
        JSON.stringify(points),
      ],
    );
  }
  await sql.run("INSERT OR REPLACE INTO unfinished_ride VALUES (1, ?)", [
    JSON.stringify(ride),
  ]);
}

/** The batches numbered from `from` up to, but not including, `to`. */
export async function readBatches(
  sql: Sql,
  from: number,
  to: number,
): Promise<Batch[]> {
  const rows = await sql.all<{
    seq: number;
    leg: number;
    splits: string;
    points: string;
  }>(
    "SELECT seq, leg, splits, points FROM point_batches WHERE seq >= ? AND seq < ? ORDER BY seq",
    [from, to],
  );
  return rows.map(({ seq, leg, splits, points }) => ({
    seq,
    leg,
    splits: JSON.parse(splits),
    points: JSON.parse(points),
  }));
}

/** Where each of these batches starts. */
export function readBatchStarts(
  sql: Sql,
  seqs: readonly number[],
): Promise<LegPosition[]> {
  return sql.all<LegPosition>(
    "SELECT lat, lon, leg FROM point_batches WHERE seq IN (SELECT value FROM json_each(?)) ORDER BY seq",
    [JSON.stringify(seqs)],
  );
}

export async function clearJournal(sql: Sql): Promise<void> {
  await sql.run("DELETE FROM point_batches");
  await sql.run("DELETE FROM unfinished_ride");
}
