import { bearingBetween, metersBetween, type Position } from "../geo";
import { positionAt, type Course } from "./course";

/** A place further on is worth heading for if it is nearer by this share of the route that it skips. */
const SKIPPING_WEIGHT = 0.15;
const SAMPLES_PER_DISTANCE = 12;
const SHORTEST_STEP_M = 10;

/** The straight line from a rider who is away from the route to where it is best met. */
export interface WayBack {
  to: Position;
  alongM: number;
  distanceM: number;
  bearing: number;
}

/** Looks from `fromM` on, at a number of places that does not depend on the route's length. */
export function findWayBack(
  course: Course,
  fromM: number,
  rider: Position,
): WayBack {
  const awayM = metersBetween(rider, positionAt(course, fromM));
  const stepM = Math.max(SHORTEST_STEP_M, awayM / SAMPLES_PER_DISTANCE);
  let best = { alongM: fromM, distanceM: awayM, cost: awayM };
  for (let alongM = fromM + stepM; alongM <= course.lengthM; alongM += stepM) {
    // The rider may have come this far beside the route.
    const skipping = SKIPPING_WEIGHT * Math.max(0, alongM - fromM - awayM);
    if (skipping >= best.cost) break;
    const distanceM = metersBetween(rider, positionAt(course, alongM));
    if (distanceM + skipping < best.cost)
      best = { alongM, distanceM, cost: distanceM + skipping };
  }
  const to = positionAt(course, best.alongM);
  const { alongM, distanceM } = best;
  return { to, alongM, distanceM, bearing: bearingBetween(rider, to) };
}
