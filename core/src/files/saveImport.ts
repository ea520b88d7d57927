import type { Ride, RideFigures } from "../contract";
import { getRecord, type Sql, type Store, type Stored } from "../store";
import { encodeTrack } from "../track";
import {
  importedRide,
  importedRoute,
  type PreparedImport,
} from "./prepareImport";

export type RideImportResult =
  | { saved: true; rideId: string }
  | { saved: false; overlapping: Stored<"ride"> };

/** The saved ride that shares over half of this ride's time, or of its own. */
async function findOverlappingRide(
  sql: Sql,
  { startedAt, endedAt }: Pick<RideFigures, "startedAt" | "endedAt">,
): Promise<Stored<"ride"> | null> {
  const [row] = await sql.all<{ id: string }>(
    `SELECT id, min(ended_at, end_ms) - max(started_at, start_ms) AS shared_ms
     FROM ride_index, (SELECT ? AS start_ms, ? AS end_ms)
     WHERE 2 * shared_ms > min(ended_at - started_at, end_ms - start_ms)
     ORDER BY shared_ms DESC LIMIT 1`,
    [Date.parse(startedAt), Date.parse(endedAt)],
  );
  return row ? getRecord(sql, "ride", row.id) : null;
}

/** Adds nothing if the ride seems to be saved already, unless the rider insists. */
export async function saveImportAsRide(
  store: Store,
  prepared: PreparedImport,
  options: { bikeId?: Ride["bikeId"]; insist?: boolean } = {},
): Promise<RideImportResult> {
  const ride = importedRide(prepared, options.bikeId);
  const track = encodeTrack(prepared.points);
  return store.write(async (writer) => {
    const overlapping = options.insist
      ? null
      : await findOverlappingRide(writer.sql, ride);
    if (overlapping) return { saved: false, overlapping };
    const rideId = store.environment.newId();
    await writer.createRide(rideId, ride, track, prepared.original);
    return { saved: true, rideId };
  });
}

/** Returns the new route's id. */
export async function saveImportAsRoute(
  store: Store,
  prepared: PreparedImport,
): Promise<string> {
  const route = importedRoute(prepared);
  const routeId = store.environment.newId();
  await store.write((writer) => writer.create("route", routeId, route));
  return routeId;
}
