import { metersBetween } from "../geo";
import type { TrackPoint } from "../track";
import { isPossibleStep } from "./jumps";
import { isSamePlace } from "./speed";
import { metersAt } from "./units";
import { SECOND_MS } from "../time";

/**
 * The last point that counted, and those since, which count later if they turn out
 * to lead somewhere. The older they get, the more they are thinned.
 */
export type Trail = TrackPoint[];

const MAX_POINTS = 20;
/** Farther than a standing phone's positions wander. */
export const WANDER_M = 50;
/** Nobody leaves a standstill this fast, so the position before had stuck. */
const SET_OFF_KMH = 65;
/** Falling this far behind shows a stop, and what came before it is another departure. */
const STOP_M = 20;
/** Travel is steady when no one step makes up more of it than this. */
const LARGEST_STEP_SHARE = 0.45;

function endsInRepeat(trail: Trail, end: number): boolean {
  return end >= 2 && isSamePlace(trail[end - 2], trail[end - 1]);
}

/** Call before `point` is added. If the position had stuck, the step to `point` then spans all that time. */
export function dropStuckPosition(trail: Trail, point: TrackPoint): boolean {
  const last = trail[trail.length - 1];
  const hadStuck =
    endsInRepeat(trail, trail.length) &&
    metersBetween(last, point) > metersAt(SET_OFF_KMH, point.t - last.t);
  if (hadStuck) trail.pop();
  return hadStuck;
}

function thin(trail: Trail): void {
  const now = trail[trail.length - 1].t;
  let least = 1;
  let leastWorth = Infinity;
  for (let index = 1; index < trail.length - 1; index++) {
    const worth =
      (trail[index + 1].t - trail[index - 1].t) /
      (now - trail[index].t + SECOND_MS);
    if (worth < leastWorth) [least, leastWorth] = [index, worth];
  }
  trail.splice(least, 1);
}

export function extendTrail(trail: Trail, point: TrackPoint): void {
  const last = trail[trail.length - 1];
  if (isSamePlace(last, point)) {
    if (endsInRepeat(trail, trail.length)) trail.pop();
    // Two repeated positions in a row: the receiver renews them only now and then.
    else if (endsInRepeat(trail, trail.length - 1)) trail.splice(-2, 1);
  } else if (
    trail.length > 1 &&
    metersBetween(trail[0], last) > WANDER_M &&
    metersBetween(trail[0], point) < WANDER_M / 2
  ) {
    // Back from a hop.
    trail.length = 1;
  }
  trail.push(point);
  if (trail.length > MAX_POINTS) thin(trail);
}

/** Of the step that leads to the trail's point `index`. */
export const stepAt = (trail: Trail, index: number): number =>
  metersBetween(trail[index - 1], trail[index]);

export const isPossibleAt = (trail: Trail, index: number): boolean =>
  isPossibleStep(stepAt(trail, index), trail[index].t - trail[index - 1].t);

/** The point from which the newest is farthest ahead of someone going at `kmh`, and by how much. */
export function departureIn(
  trail: Trail,
  kmh: number,
): { index: number; leadM: number } {
  const newest = trail[trail.length - 1];
  const best = { index: trail.length - 1, leadM: 0 };
  for (let index = trail.length - 2; index >= 0; index--) {
    if (!isPossibleAt(trail, index + 1)) break;
    const leadM =
      metersBetween(trail[index], newest) -
      metersAt(kmh, newest.t - trail[index].t);
    if (leadM < best.leadM - STOP_M) break;
    if (leadM > best.leadM) [best.index, best.leadM] = [index, leadM];
  }
  return best;
}

/** Whether the way between two of its points was made step by step, and not in a hop. */
export function isSteady(trail: Trail, from: number, to: number): boolean {
  const mostM = LARGEST_STEP_SHARE * metersBetween(trail[from], trail[to]);
  for (let index = from + 1; index <= to; index++)
    if (stepAt(trail, index) > mostM) return false;
  return true;
}

/** The part after its longest step since its point `from`. */
export function afterLongestStep(trail: Trail, from: number): Trail {
  let longest = from + 1;
  for (let index = from + 2; index < trail.length; index++)
    if (stepAt(trail, index) > stepAt(trail, longest)) longest = index;
  return trail.slice(longest);
}
