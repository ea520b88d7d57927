export interface Position {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Within this, flat geometry is right to a thousandth of a millimeter, and much cheaper without a JIT. */
const FLAT_DEGREES = 0.001;

/** Great-circle distance, by the haversine formula. */
export function metersBetween(from: Position, to: Position): number {
  const north = to.lat - from.lat;
  const east = to.lon - from.lon;
  if (north * north + east * east < FLAT_DEGREES * FLAT_DEGREES) {
    const shrunk = east * Math.cos((from.lat + north / 2) * RADIANS_PER_DEGREE);
    return METERS_PER_DEGREE * (north * north + shrunk * shrunk) ** 0.5;
  }
  const northward = Math.sin((north * RADIANS_PER_DEGREE) / 2);
  const eastward = Math.sin((east * RADIANS_PER_DEGREE) / 2);
  const haversine =
    northward * northward +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      eastward *
      eastward;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function lengthOf(line: readonly Position[]): number {
  let meters = 0;
  for (let index = 1; index < line.length; index++)
    meters += metersBetween(line[index - 1], line[index]);
  return meters;
}

/** Reads the `[lat, lon]` that starts a waypoint or a point of a route. */
export function toPosition([lat, lon]: readonly [
  number,
  number,
  ...unknown[],
]): Position {
  return { lat, lon };
}
