import {
  degreesBetween,
  metersBetween,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Position,
} from "../geo";
import { secretNumberAt } from "./secretNumbers";

/** Nothing this close to a ride's start or end is ever shown. */
const ALWAYS_HIDDEN_M = 200;
const MIN_SHIFT_M = 50;
const MAX_SHIFT_M = 250;
/** The same whatever the shift, or the size would tell how far off the center is. */
export const HIDDEN_RADIUS_M = ALWAYS_HIDDEN_M + MAX_SHIFT_M;

const metersPerDegreeEast = ({ lat }: Position): number =>
  METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);

/** The center of the circle that hides `place` for the account with `secret`. */
export function hiddenCenter(place: Position, secret: string): Position {
  // Two turns, because blended numbers bunch in the middle of their range.
  const direction = 4 * Math.PI * secretNumberAt(secret, "direction", place);
  const shiftM =
    MIN_SHIFT_M +
    (MAX_SHIFT_M - MIN_SHIFT_M) * secretNumberAt(secret, "shift", place);
  return {
    lat: place.lat + (shiftM * Math.cos(direction)) / METERS_PER_DEGREE,
    lon:
      place.lon + (shiftM * Math.sin(direction)) / metersPerDegreeEast(place),
  };
}

/** How near the straight line on the map between two places comes to `center`. */
export function closestApproachM(
  center: Position,
  from: Position,
  to: Position,
): number {
  const eastScale = metersPerDegreeEast(center);
  const x = degreesBetween(center.lon, from.lon) * eastScale;
  const y = (from.lat - center.lat) * METERS_PER_DEGREE;
  const dx = degreesBetween(from.lon, to.lon) * eastScale;
  const dy = (to.lat - from.lat) * METERS_PER_DEGREE;
  const share = -(x * dx + y * dy) / (dx * dx + dy * dy);
  return share > 0 && share < 1
    ? Math.hypot(x + share * dx, y + share * dy)
    : Math.min(metersBetween(center, from), metersBetween(center, to));
}
