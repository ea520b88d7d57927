import { metersBetween } from "../geo";
import type { TrackPoint } from "../track";
import { kmhOver } from "./units";
import { SECOND_MS } from "../time";

export const IMPOSSIBLE_KMH = 120;
/** Fixes that must agree before the first place, or one out of reach, is believed. */
const FIXES_TO_AGREE = 5;
const MAX_HELD = 2 * FIXES_TO_AGREE;
/** After a long silence anywhere is within reach, so a step this long waits for a second fix. */
const DOUBTFUL_STEP_M = 500;
/** A receiver can repeat the place where it was switched off for this many fixes. */
const MAX_FALSE_START_POINTS = 120;
const FALSE_START_JUMP_M = 1000;

/** Plain JSON of bounded size. */
export interface JumpFilterState<P extends TrackPoint = TrackPoint> {
  last: P | null;
  held: P[];
  /** A dropped point was the first after a pause, so the next one takes its place. */
  pauseOwed: boolean;
}

export function startJumpFilter<P extends TrackPoint>(): JumpFilterState<P> {
  return { last: null, held: [], pauseOwed: false };
}

export function isPossibleStep(meters: number, ms: number): boolean {
  return kmhOver(meters, Math.max(ms, SECOND_MS)) <= IMPOSSIBLE_KMH;
}

function canReach(from: TrackPoint, to: TrackPoint): boolean {
  return isPossibleStep(metersBetween(from, to), to.t - from.t);
}

/** The candidates that lead up to the newest of them without a jump. */
function agreeingRun<P extends TrackPoint>(candidates: readonly P[]): P[] {
  const run = candidates.slice(-1);
  for (let index = candidates.length - 2; index >= 0; index--) {
    if (canReach(candidates[index], run[0])) run.unshift(candidates[index]);
  }
  return run;
}

function release<P extends TrackPoint>(
  state: JumpFilterState<P>,
  run: P[],
): P[] {
  const released: P[] = [];
  for (const point of state.held) {
    state.pauseOwed ||= point.afterPause;
    if (!run.includes(point)) continue;
    state.last = { ...point, afterPause: state.pauseOwed };
    state.pauseOwed = false;
    released.push(state.last);
  }
  state.held = [];
  return released;
}

/**
 * Takes the next point, later than every one before, and changes `state`.
 * Returns the points now believed: usually this one, none while it is in doubt,
 * or several once later fixes have agreed with it.
 */
export function filterJumps<P extends TrackPoint>(
  state: JumpFilterState<P>,
  point: P,
): P[] {
  const { last, held } = state;
  const stepM = last ? metersBetween(last, point) : Infinity;
  const inReach = last !== null && isPossibleStep(stepM, point.t - last.t);
  const near = stepM <= DOUBTFUL_STEP_M;
  if (inReach && near && held.length === 0 && !state.pauseOwed) {
    state.last = point;
    return [point];
  }

  held.push(point);
  const run = agreeingRun(
    inReach ? held.filter((other) => canReach(last, other)) : held,
  );
  const needed = !inReach ? FIXES_TO_AGREE : near ? 1 : 2;
  if (run.length >= needed) return release(state, run);
  if (held.length > MAX_HELD && held.shift()?.afterPause)
    state.pauseOwed = true;
  return [];
}

/** At the end of a ride: the held points that nothing speaks against. */
export function flushJumpFilter<P extends TrackPoint>(
  state: JumpFilterState<P>,
): P[] {
  const { last, held } = state;
  return release(
    state,
    agreeingRun(held.filter((point) => !last || canReach(last, point))),
  );
}

/** Drops a short opening from which the rest of a whole track is out of reach. */
export function withoutFalseStart(points: TrackPoint[]): TrackPoint[] {
  const limit = Math.min(MAX_FALSE_START_POINTS, points.length >> 1);
  const later = points[Math.min(2 * limit, points.length - 1)];
  for (let index = limit; index > 0; index--) {
    const start = points[index];
    if (
      metersBetween(points[index - 1], start) > FALSE_START_JUMP_M &&
      !canReach(points[index - 1], start) &&
      !canReach(points[0], start) &&
      canReach(start, later)
    ) {
      return points.slice(index);
    }
  }
  return points;
}
