import { summarizeTrack } from "../track";
import { checksumOf, verify } from "./checksum";
import type { Sql } from "./database";
import { DamageError } from "./faults";
import { placeholdersFor, replaceRows } from "./statements";

/** A ride's encoded track, and the FIT file that it was imported from. */
export type RideFileType = "track" | "original";

export interface FileRow {
  ride_id: string;
  type: string;
  bytes: Uint8Array;
  checksum?: number | null;
}

export function decodeFile({
  ride_id,
  type,
  bytes,
  checksum,
}: FileRow): Uint8Array {
  verify(checksum, ride_id, type, bytes);
  try {
    // A track has a checksum of its own, also where its row has none.
    if (type === "track" && checksum == null) summarizeTrack(bytes);
  } catch {
    throw new DamageError("a track cannot be read");
  }
  return bytes;
}

export async function readRideFile(
  sql: Sql,
  rideId: string,
  type: RideFileType,
): Promise<Uint8Array | null> {
  const [row] = await sql.all<FileRow>(
    "SELECT * FROM ride_files WHERE ride_id = ? AND type = ?",
    [rideId, type],
  );
  if (row) return decodeFile({ ...row, ride_id: rideId, type });
  if ((await listUnsentFiles(sql, [rideId])).some((file) => file.type === type))
    throw new DamageError("an unsent file is missing");
  return null;
}

export async function writeRideFile(
  sql: Sql,
  rideId: string,
  type: string,
  bytes: Uint8Array,
): Promise<void> {
  await replaceRows(sql, "ride_files", [
    [rideId, type, bytes, checksumOf(rideId, type, bytes)],
  ]);
  if (type === "track")
    await sql.run("DELETE FROM absent_tracks WHERE ride_id = ?", [rideId]);
}

export async function deleteRideFiles(
  sql: Sql,
  rideIds: string[],
): Promise<void> {
  for (const table of ["ride_files", "unsent_files", "absent_tracks"])
    await sql.run(
      `DELETE FROM ${table} WHERE ride_id IN ${placeholdersFor(rideIds)}`,
      rideIds,
    );
}

export async function listRideFiles(
  sql: Sql,
  rideId: string,
): Promise<RideFileType[]> {
  const rows = await sql.all<{ type: RideFileType }>(
    "SELECT type FROM ride_files WHERE ride_id = ? AND type IN ('track', 'original')",
    [rideId],
  );
  return rows.map(({ type }) => type);
}

/** Of these rides' files, the ones that the server lacks. */
export function listUnsentFiles(
  sql: Sql,
  rideIds: string[],
): Promise<{ rideId: string; type: RideFileType }[]> {
  return sql.all(
    `SELECT ride_id AS rideId, type FROM unsent_files WHERE ride_id IN ${placeholdersFor(rideIds)}`,
    rideIds,
  );
}

/** Write the ride's row too, since that is what brings the spare copy up to date. */
export async function setUnsentFiles(
  sql: Sql,
  rideId: string,
  types: readonly RideFileType[],
): Promise<void> {
  await sql.run("DELETE FROM unsent_files WHERE ride_id = ?", [rideId]);
  await replaceRows(
    sql,
    "unsent_files",
    types.map((type) => [rideId, type]),
  );
}
