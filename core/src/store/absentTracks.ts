import type { Sql } from "./database";
import { placeholdersFor } from "./statements";

// Kept in step with rides and their files, so that a pass with nothing to fetch reads nothing.

/** `gone`: on neither this phone nor the server. */
export type TrackState = "held" | "toCome" | "gone";

/** Call once these rides are indexed. */
export function noteAbsentTracks(sql: Sql, rideIds: string[]): Promise<void> {
  return sql.run(
    `INSERT OR IGNORE INTO absent_tracks (ride_id, started_at)
     SELECT id, started_at FROM ride_index WHERE id IN ${placeholdersFor(rideIds)}
       AND NOT EXISTS (SELECT 1 FROM ride_files WHERE ride_id = id AND type = 'track')`,
    rideIds,
  );
}

export function setTracksGone(
  sql: Sql,
  rideIds: string[],
  gone: boolean,
): Promise<void> {
  return sql.run(
    `UPDATE absent_tracks SET gone = ? WHERE ride_id IN ${placeholdersFor(rideIds)}`,
    [Number(gone), ...rideIds],
  );
}

/** Newest first. */
export async function listTracksToCome(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ id: string }>(
    "SELECT ride_id AS id FROM absent_tracks WHERE gone = 0 ORDER BY started_at DESC",
  );
  return rows.map(({ id }) => id);
}

export async function countTracksToCome(sql: Sql): Promise<number> {
  const [{ count }] = await sql.all<{ count: number }>(
    "SELECT count(*) AS count FROM absent_tracks WHERE gone = 0",
  );
  return count;
}

export async function trackStateOf(
  sql: Sql,
  rideId: string,
): Promise<TrackState> {
  const [absent] = await sql.all<{ gone: number }>(
    "SELECT gone FROM absent_tracks WHERE ride_id = ?",
    [rideId],
  );
  if (!absent) return "held";
  return absent.gone ? "gone" : "toCome";
}
