import { RADIANS_PER_DEGREE, type Position } from "./distance";

/** The short way from one longitude or bearing to another: -180 to 180. */
export function degreesBetween(from: number, to: number): number {
  const degrees = to - from;
  return degrees - 360 * Math.round(degrees / 360);
}

/** Degrees clockwise from north, for places near each other. */
export function bearingBetween(from: Position, to: Position): number {
  const east =
    degreesBetween(from.lon, to.lon) * Math.cos(from.lat * RADIANS_PER_DEGREE);
  return Math.atan2(east, to.lat - from.lat) / RADIANS_PER_DEGREE;
}

/** The place `share` (0 to 1) of the way along a straight line on the map. */
export function partWay(from: Position, to: Position, share: number): Position {
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lon: from.lon + degreesBetween(from.lon, to.lon) * share,
  };
}
