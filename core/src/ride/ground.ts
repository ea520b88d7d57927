import { metersBetween } from "../geo";
import type { TrackPoint } from "../track";
import { bridgedMs, type Pace } from "./gaps";
import { extendStride, startStride, type Stride } from "./stride";
import type { Trail } from "./trail";
import { SECOND_MS } from "../time";

export const GAP_MS = 5 * SECOND_MS;
/** At a pushing pace, shorter steps mostly zigzag. */
const PUSHED_STEP_M = 15;

/** Receives each step that covered ground, in order. `ms` is its moving time, and 0 while auto-paused. */
export type StepListener = (
  from: TrackPoint,
  to: TrackPoint,
  meters: number,
  ms: number,
) => void;

export interface Ground extends Pace {
  trail: Trail;
  /** `null` after a break. */
  stride: Stride | null;
}

/** Counts the whole trail as ridden. */
export function rideTrail(ground: Ground, onStep: StepListener): void {
  const { trail } = ground;
  for (let index = 1; index < trail.length; index++) {
    const from = trail[index - 1];
    const to = trail[index];
    const stepM = metersBetween(from, to);
    const elapsed = to.t - from.t;
    const meters = extendStride(
      (ground.stride ??= startStride(from)),
      to,
      stepM,
    );
    const ms =
      elapsed < GAP_MS
        ? elapsed
        : (bridgedMs(stepM, elapsed, ground) ?? elapsed);
    ground.riddenM += meters;
    ground.riddenMs += ms;
    onStep(from, to, meters, ms);
  }
  ground.trail = [trail[trail.length - 1]];
}

/** Leaves out the trail before its point `end`. */
export function skipTrail(ground: Ground, end: number): void {
  if (end === 0) return;
  ground.trail = ground.trail.slice(end);
  ground.stride = null;
}

/** Counts the trail up to its point `end` as ground that was covered while the timer stood. */
export function pushTrail(
  ground: Ground,
  end: number,
  onStep: StepListener,
): void {
  const { trail } = ground;
  let [from] = trail;
  for (let index = 1; index <= end; index++) {
    const to = trail[index];
    const meters = metersBetween(from, to);
    if (
      index < end &&
      Math.min(meters, metersBetween(to, trail[end])) < PUSHED_STEP_M
    )
      continue;
    onStep(from, to, meters, 0);
    from = to;
  }
  skipTrail(ground, end);
}
