import simplify from "simplify-js";
import {
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Position,
} from "./distance";

// Douglas-Peucker is recursive and at worst quadratic, so it gets a stretch at a time.
const STRETCH_POINTS = 256;

function simplifyOnce<P extends Position>(
  line: readonly P[],
  toleranceM: number,
): P[] {
  const kept = line.slice(0, 1);
  for (let start = 0; start < line.length - 1; start += STRETCH_POINTS) {
    const eastScale = Math.cos(line[start].lat * RADIANS_PER_DEGREE);
    const flat = line
      .slice(start, start + STRETCH_POINTS + 1)
      .map((point) => ({ x: point.lon * eastScale, y: point.lat, point }));
    const simple = simplify(flat, toleranceM / METERS_PER_DEGREE, true);
    for (const { point } of (simple as typeof flat).slice(1)) kept.push(point);
  }
  return kept;
}

/**
 * The points, ends included, that keep the line within `toleranceM` of where it was.
 * The tolerance widens for as long as more than `maxPoints` (2 or more) are left.
 */
export function simplifyLine<P extends Position>(
  line: readonly P[],
  toleranceM: number,
  maxPoints = Infinity,
): P[] {
  let kept = simplifyOnce(line, toleranceM);
  for (let wider = toleranceM + 1; kept.length > maxPoints; wider *= 1.5)
    kept = simplifyOnce(kept, wider);
  return kept;
}
