import {
  ROUTE_MAX_POINTS,
  type Bike,
  type Route,
  type RouteProfile,
} from "../contract";
import { lengthOf, metersBetween, simplifyLine, type Position } from "../geo";

const TOLERANCE_M = 2;
const LOOP_GAP_M = 200;

export interface LinePoint extends Position {
  altM: number | null;
}

export interface RouteSource {
  name: string;
  /** Of the ride or file, whose heights are denser than the route's. */
  ascentM: number | null;
  bikeType?: Bike["type"];
}

function profileFor(bikeType: Bike["type"] = "city"): RouteProfile {
  return bikeType === "mtb" ? "gravel" : bikeType;
}

/** The route along a ride's track or a file's points; `null` if they go nowhere. */
export function routeFromPoints(
  points: readonly LinePoint[],
  { name, ascentM, bikeType }: RouteSource,
): Route | null {
  const line = simplifyLine(points, TOLERANCE_M, ROUTE_MAX_POINTS);
  const distanceM = Math.round(lengthOf(line));
  if (distanceM === 0) return null;
  const ends = [line[0], line[line.length - 1]];
  const isLoop =
    metersBetween(ends[0], ends[1]) < Math.min(LOOP_GAP_M, distanceM / 10);
  return {
    name,
    mode: isLoop ? "loop" : "p2p",
    profile: profileFor(bikeType),
    waypoints: ends.slice(0, isLoop ? 1 : 2).map(({ lat, lon }) => [lat, lon]),
    geometry: line.map(({ lat, lon, altM }) => [lat, lon, altM]),
    distanceM,
    ascentM,
    surfaces: [],
    traffic: [],
    warnings: [],
    turns: [],
  };
}
