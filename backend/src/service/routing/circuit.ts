import type { Position } from "@ride-tracker/core/geo";
import type { Leg } from "./leg";

const keyOf = ({ lat, lon }: Position): string => `${lat},${lon}`;

/** Meters ridden on a road that the legs have already used, in either direction. */
export function repeatedMeters(legs: Leg[]): number {
  const ridden = new Set<string>();
  let meters = 0;
  for (const { points } of legs) {
    for (let index = 1; index < points.length; index++) {
      const [from, to] = [points[index - 1], points[index]];
      const step = [keyOf(from), keyOf(to)].sort().join();
      if (ridden.has(step)) meters += to.alongM - from.alongM;
      ridden.add(step);
    }
  }
  return meters;
}

/** Cuts out each detour that leads to the end of a leg and back to where it left the way. */
export function withoutSpurs(legs: Leg[]): Leg[] {
  const kept = legs.slice(0, 1);
  for (const next of legs.slice(1)) {
    const last = kept[kept.length - 1];
    let shared = 0;
    while (
      shared < Math.min(last.points.length, next.points.length) - 2 &&
      keyOf(last.points[last.points.length - 2 - shared]) ===
        keyOf(next.points[shared + 1])
    )
      shared++;
    kept[kept.length - 1] = {
      ...last,
      points: last.points.slice(0, last.points.length - shared),
    };
    kept.push({ ...next, points: next.points.slice(shared) });
  }
  return kept;
}
