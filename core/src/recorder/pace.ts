import { lengthOf, metersBetween, type Position } from "../geo";
import { kmhOver } from "../ride";
import { SECOND_MS } from "../time";
import type { TrackPoint } from "../track";

// What a few positions say about the time between them, for when their clock is in doubt.

/** How many fixes make a pace, and must agree before a new clock is believed. */
export const FIXES_TO_AGREE = 5;
/** Drift does not keep this speed in one direction over several fixes. */
const CLEARLY_RIDING_KMH = 10;
const MIN_STRAIGHTNESS = 0.75;
const DENSE_STEP_MS = 2 * SECOND_MS;
const ASSUMED_KMH = 15;

export type TimedPosition = Pick<TrackPoint, "t" | "lat" | "lon">;

/** The pace of a dense run of fixes, if it clearly shows riding. */
export function paceOf(
  run: readonly TimedPosition[],
): { kmh: number; stepMs: number } | null {
  if (run.length < FIXES_TO_AGREE) return null;
  const [first, last] = [run[0], run[run.length - 1]];
  const meters = metersBetween(first, last);
  if (meters < MIN_STRAIGHTNESS * lengthOf(run)) return null;
  const kmh = kmhOver(meters, last.t - first.t);
  const stepMs = Math.round((last.t - first.t) / (run.length - 1));
  return kmh >= CLEARLY_RIDING_KMH && stepMs <= DENSE_STEP_MS
    ? { kmh, stepMs }
    : null;
}

function ridingMs(from: Position, to: Position, kmh: number): number {
  return (kmhOver(metersBetween(from, to), SECOND_MS) / kmh) * SECOND_MS;
}

/** The usual time between fixes, if `next` lies just where the next fix was due. */
export function dueStepMs(
  recent: readonly TimedPosition[],
  next: Position,
): number | null {
  const pace = paceOf(recent);
  if (!pace) return null;
  const steps =
    ridingMs(recent[recent.length - 1], next, pace.kmh) / pace.stepMs;
  return steps > 0.4 && steps < 1.6 ? pace.stepMs : null;
}

/** The best guess at the time that it took from the last of `recent` to `next`. */
export function timeToReach(
  recent: readonly TimedPosition[],
  next: Position,
): number {
  const kmh = paceOf(recent)?.kmh ?? ASSUMED_KMH;
  const guessMs = Math.round(ridingMs(recent[recent.length - 1], next, kmh));
  return dueStepMs(recent, next) ?? Math.max(guessMs, SECOND_MS);
}
