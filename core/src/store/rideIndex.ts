import type { Ride } from "../contract";
import { foldForSearch } from "../text";
import type { Sql } from "./database";

/** Keeps the columns that lists, filters and totals read in step with the ride. */
export function indexRide(sql: Sql, id: string, ride: Ride): Promise<void> {
  return sql.run(
    "INSERT OR REPLACE INTO ride_index VALUES (?, ?, ?, ?, ?, ?, ?)",
    [
      id,
      Date.parse(ride.startedAt),
      Date.parse(ride.endedAt),
      ride.distanceM,
      ride.bikeId,
      Number(ride.favorite),
      foldForSearch(`${ride.name}\n${ride.notes}`),
    ],
  );
}

export function unindexRide(sql: Sql, id: string): Promise<void> {
  return sql.run("DELETE FROM ride_index WHERE id = ?", [id]);
}
