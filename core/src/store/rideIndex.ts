import type { Ride } from "../contract";
import { foldForSearch } from "../text";
import type { Sql } from "./database";
import { placeholdersFor, replaceRows } from "./statements";

/** Keeps the columns that lists, filters and totals read in step with the rides. */
export function indexRides(
  sql: Sql,
  rides: (Ride & { id: string })[],
): Promise<void> {
  return replaceRows(
    sql,
    "ride_index",
    rides.map((ride) => [
      ride.id,
      Date.parse(ride.startedAt),
      Date.parse(ride.endedAt),
      ride.distanceM,
      ride.bikeId,
      Number(ride.favorite),
      foldForSearch(`${ride.name}\n${ride.notes}`),
    ]),
  );
}

export function unindexRides(sql: Sql, ids: string[]): Promise<void> {
  return sql.run(
    `DELETE FROM ride_index WHERE id IN ${placeholdersFor(ids)}`,
    ids,
  );
}

export async function isAnyIndexed(sql: Sql, ids: string[]): Promise<boolean> {
  const rows = await sql.all(
    `SELECT 1 FROM ride_index WHERE id IN ${placeholdersFor(ids)} LIMIT 1`,
    ids,
  );
  return rows.length > 0;
}
