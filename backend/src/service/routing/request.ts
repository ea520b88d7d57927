import {
  LOOP_MAX_KM,
  LOOP_MIN_KM,
  Refusal,
  ROUTE_MAX_KM,
  WAYPOINT_COUNTS,
  type Bounds,
  type RouteRequest,
} from "@ride-tracker/core/contract";
import { lengthOf, toPosition } from "@ride-tracker/core/geo";

/** About 2 km: roads bend beyond the bounds of their ends. */
const MARGIN_DEGREES = 0.02;
/** No round trip is found that is this many times the region's diagonal. */
const MAX_DIAGONALS = 10;

export function cannotPlan(
  code: string,
  message: string,
  waypoint?: number,
): Refusal {
  return Object.assign(new Refusal(422, code, message), { waypoint });
}

/** Refuses, before any search, what cannot be planned. */
export function checkRequest(
  { mode, waypoints, targetKm }: RouteRequest,
  [west, south, east, north]: Bounds,
): void {
  const { min, max } = WAYPOINT_COUNTS[mode];
  if (waypoints.length > max)
    throw cannotPlan(
      "too_many_waypoints",
      `A ${mode} route has at most ${max} waypoint${max > 1 ? "s" : ""}.`,
    );
  if (waypoints.length < min)
    throw cannotPlan(
      "too_few_waypoints",
      `A ${mode} route needs ${min} waypoint${min > 1 ? "s" : ""}.`,
    );
  const km = targetKm ?? 0;
  if (mode === "loop" && (km < LOOP_MIN_KM || km > LOOP_MAX_KM))
    throw cannotPlan(
      "bad_target",
      `A round trip needs a targetKm from ${LOOP_MIN_KM} to ${LOOP_MAX_KM}.`,
    );
  const corners = [
    { lat: south, lon: west },
    { lat: north, lon: east },
  ];
  if (mode === "loop" && km * 1000 > MAX_DIAGONALS * lengthOf(corners))
    throw cannotPlan(
      "no_round_trip",
      "The region installed on this server is too small for a round trip of that length.",
    );
  const isBeyond = (degrees: number, low: number, high: number): boolean =>
    degrees < low - MARGIN_DEGREES || degrees > high + MARGIN_DEGREES;
  const outside = waypoints.findIndex(
    ([lat, lon]) => isBeyond(lat, south, north) || isBeyond(lon, west, east),
  );
  if (outside >= 0)
    throw cannotPlan(
      "outside_region",
      `Waypoint ${outside + 1} lies outside the region installed on this server.`,
      outside + 1,
    );
  if (lengthOf(waypoints.map(toPosition)) > ROUTE_MAX_KM * 1000)
    throw cannotPlan(
      "route_too_long",
      `The waypoints are more than ${ROUTE_MAX_KM} km apart in all.`,
    );
}
