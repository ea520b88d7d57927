import type { Sql } from "./database";
import { placeholdersFor } from "./statements";

/** A ride's encoded track, and the FIT file that it was imported from. */
export type RideFileType = "track" | "original";

export async function readRideFile(
  sql: Sql,
  rideId: string,
  type: RideFileType,
): Promise<Uint8Array | null> {
  const [row] = await sql.all<{ bytes: Uint8Array }>(
    "SELECT bytes FROM ride_files WHERE ride_id = ? AND type = ?",
    [rideId, type],
  );
  return row?.bytes ?? null;
}

export function writeRideFile(
  sql: Sql,
  rideId: string,
  type: RideFileType,
  bytes: Uint8Array,
): Promise<void> {
  return sql.run("INSERT OR REPLACE INTO ride_files VALUES (?, ?, ?)", [
    rideId,
    type,
    bytes,
  ]);
}

export function deleteRideFiles(sql: Sql, rideIds: string[]): Promise<void> {
  return sql.run(
    `DELETE FROM ride_files WHERE ride_id IN ${placeholdersFor(rideIds)}`,
    rideIds,
  );
}

export async function listRideFiles(
  sql: Sql,
  rideId: string,
): Promise<RideFileType[]> {
  const rows = await sql.all<{ type: RideFileType }>(
    "SELECT type FROM ride_files WHERE ride_id = ?",
    [rideId],
  );
  return rows.map(({ type }) => type);
}
