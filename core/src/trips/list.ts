import { addDays } from "date-fns/addDays";
import { parseISO } from "date-fns/parseISO";
import {
  selectRows,
  toStored,
  type Sql,
  type SqlValue,
  type Stored,
} from "../store";
import { foldForSearch } from "../text";
import { toShown, toStored as toStoredUnit, type Units } from "../units";

export const TRIPS_PAGE_SIZE = 20;

/** Each bound includes its end. Days are `YYYY-MM-DD`, in local time. */
export interface TripFilter {
  search?: string;
  firstDay?: string;
  lastDay?: string;
  bikeId?: string;
  favoritesOnly?: boolean;
  minKm?: number | null;
  maxKm?: number | null;
  /** Distances are compared as they are shown, in tenths of these. */
  units?: Units;
}

/** The last ride of the page before. */
export type TripCursor = Pick<Stored<"ride">, "startedAt" | "id">;

export interface TripsPage {
  rides: Stored<"ride">[];
  next: TripCursor | null;
}

type Condition = [clause: string, ...params: SqlValue[]];

/** The distance at which a ride's shown figure passes `km`. */
function edgeM(
  km: number,
  units: Units,
  toTenths: (tenths: number) => number,
  half: number,
): number {
  const tenths = toTenths(Number((toShown(km, "km", units) * 10).toFixed(6)));
  return Number(
    (toStoredUnit((tenths + half) / 10, "km", units) * 1000).toFixed(6),
  );
}

function conditionsOf(filter: TripFilter, after?: TripCursor): Condition[] {
  const { firstDay, lastDay, bikeId, minKm, maxKm, units = "metric" } = filter;
  const words = foldForSearch(filter.search ?? "").match(/\S+/g) ?? [];
  const conditions: Condition[] = [["1"]];
  if (after)
    conditions.push([
      "(started_at, id) < (?, ?)",
      Date.parse(after.startedAt),
      after.id,
    ]);
  if (firstDay)
    conditions.push(["started_at >= ?", parseISO(firstDay).getTime()]);
  if (lastDay)
    conditions.push([
      "started_at < ?",
      addDays(parseISO(lastDay), 1).getTime(),
    ]);
  if (bikeId) conditions.push(["bike_id = ?", bikeId]);
  if (filter.favoritesOnly) conditions.push(["favorite"]);
  if (minKm != null)
    conditions.push(["distance_m >= ?", edgeM(minKm, units, Math.ceil, -0.5)]);
  if (maxKm != null)
    conditions.push(["distance_m < ?", edgeM(maxKm, units, Math.floor, 0.5)]);
  for (const word of words) conditions.push(["instr(search_text, ?)", word]);
  return conditions;
}

export function isFiltering(filter: TripFilter): boolean {
  return conditionsOf(filter).length > conditionsOf({}).length;
}

const whereOf = (conditions: Condition[]): string =>
  conditions.map(([clause]) => clause).join(" AND ");
const paramsOf = (conditions: Condition[]): SqlValue[] =>
  conditions.flatMap(([, ...params]) => params);

export async function countTrips(
  sql: Sql,
  filter: TripFilter,
): Promise<number> {
  const conditions = conditionsOf(filter);
  const [{ count }] = await sql.all<{ count: number }>(
    `SELECT count(*) AS count FROM ride_index WHERE ${whereOf(conditions)}`,
    paramsOf(conditions),
  );
  return count;
}

/** A page of the rides that match, newest first. A search needs each of its words. */
export async function listTrips(
  sql: Sql,
  filter: TripFilter,
  after?: TripCursor,
): Promise<TripsPage> {
  const conditions = conditionsOf(filter, after);
  const rows = await selectRows(
    sql,
    `WHERE kind = 'ride' AND id IN (
       SELECT id FROM ride_index
       WHERE ${whereOf(conditions)}
       ORDER BY started_at DESC, id DESC LIMIT ${TRIPS_PAGE_SIZE + 1})
     ORDER BY body ->> 'startedAt' DESC, id DESC`,
    paramsOf(conditions),
  );
  const rides = rows
    .slice(0, TRIPS_PAGE_SIZE)
    .map((row) => toStored<"ride">(row));
  if (rows.length === rides.length) return { rides, next: null };
  const { startedAt, id } = rides[rides.length - 1];
  return { rides, next: { startedAt, id } };
}
