import type { Ride, RideFigures } from "../contract";
import { getRecord, type Sql, type Store, type Stored } from "../store";
import { encodeTrack } from "../track";
import {
  importedRide,
  importedRoute,
  type PreparedImport,
} from "./prepareImport";

export interface RideImportOptions {
  bikeId?: Ride["bikeId"];
  /** Asked when the file seems to be a ride that is saved already. */
  insists(saved: Stored<"ride">): Promise<boolean>;
}

/** The saved ride that shares over half of this ride's time, or of its own. */
export async function findOverlappingRide(
  sql: Sql,
  { startedAt, endedAt }: Pick<RideFigures, "startedAt" | "endedAt">,
): Promise<Stored<"ride"> | null> {
  const [row] = await sql.all<{ id: string }>(
    `SELECT id, min(ended_at, end_ms) - max(started_at, start_ms) AS shared_ms
     FROM ride_index, (SELECT ? AS start_ms, ? AS end_ms)
     WHERE ended_at > start_ms AND started_at < end_ms AND 2 * shared_ms > min(ended_at - started_at, end_ms - start_ms)
     ORDER BY shared_ms DESC LIMIT 1`,
    [Date.parse(startedAt), Date.parse(endedAt)],
  );
  return row ? getRecord(sql, "ride", row.id) : null;
}

/** Returns the new ride's id, or `null` if the rider chose not to add it twice. */
export async function saveImportAsRide(
  store: Store,
  prepared: PreparedImport,
  { bikeId, insists }: RideImportOptions,
): Promise<string | null> {
  const ride = importedRide(prepared, bikeId);
  const saved = await store.database.read((sql) =>
    findOverlappingRide(sql, ride),
  );
  if (saved && !(await insists(saved))) return null;
  const rideId = store.environment.newId();
  const track = encodeTrack(prepared.points);
  await store.write((writer) =>
    writer.createRide(rideId, ride, track, prepared.original),
  );
  return rideId;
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
