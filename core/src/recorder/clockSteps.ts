import { lengthOf, metersBetween, type Position } from "../geo";
import { kmhOver, MINUTE_MS, SECOND_MS } from "../ride";
import type { Arrival } from "./fix";

// The evidence that tells a stepped clock from a gap, a late batch or a repeat.

export interface Mark extends Position {
  t: number;
}

/** How many fixes make a pace, and must agree before a new clock is believed. */
export const FIXES_TO_AGREE = 5;
export const GAP_MS = 5 * SECOND_MS;
const LONG_GAP_MS = 10 * MINUTE_MS;
const CLOCK_SLACK_MS = 2 * SECOND_MS;
/** Late and repeated batches come in a burst, or between current ones; a clock keeps going. */
const PATIENCE_MS = 30 * SECOND_MS;
/** Drift does not keep this speed in one direction over several fixes. */
const CLEARLY_RIDING_KMH = 10;
const MIN_STRAIGHTNESS = 0.75;
const DENSE_STEP_MS = 2 * SECOND_MS;
const ASSUMED_KMH = 15;

interface Pace {
  kmh: number;
  stepMs: number;
}

/** The pace of a dense run of fixes, if it clearly shows riding. */
function paceOf(marks: readonly Mark[]): Pace | null {
  if (marks.length < FIXES_TO_AGREE) return null;
  const [first, last] = [marks[0], marks[marks.length - 1]];
  const meters = metersBetween(first, last);
  if (meters < MIN_STRAIGHTNESS * lengthOf(marks)) return null;
  const kmh = kmhOver(meters, last.t - first.t);
  const stepMs = Math.round((last.t - first.t) / (marks.length - 1));
  return kmh >= CLEARLY_RIDING_KMH && stepMs <= DENSE_STEP_MS
    ? { kmh, stepMs }
    : null;
}

function ridingMs(from: Position, to: Position, kmh: number): number {
  return (kmhOver(metersBetween(from, to), SECOND_MS) / kmh) * SECOND_MS;
}

/** The usual time between fixes, if `next` lies just where the next fix was due. */
function dueStepMs(recent: readonly Mark[], next: Position): number | null {
  const pace = paceOf(recent);
  if (!pace) return null;
  const steps =
    ridingMs(recent[recent.length - 1], next, pace.kmh) / pace.stepMs;
  return steps > 0.4 && steps < 1.6 ? pace.stepMs : null;
}

export function isFromFuture({ point, arrivedAt }: Arrival): boolean {
  return point.t > arrivedAt + CLOCK_SLACK_MS;
}

/** Whether a fix that is later than the last needs others to confirm its time. */
export function leapsAhead(
  recent: readonly Mark[],
  arrival: Arrival,
  lastTime: number,
): boolean {
  const gapMs = arrival.point.t - lastTime;
  if (gapMs <= GAP_MS) return false;
  return (
    isFromFuture(arrival) ||
    (recent.length > 0 && gapMs > LONG_GAP_MS) ||
    dueStepMs(recent, arrival.point) !== null
  );
}

/** Nobody rides at speed, vanishes, and rides on at speed from the very next spot. */
export function steppedForwards(
  recent: readonly Mark[],
  run: readonly Arrival[],
): boolean {
  return (
    dueStepMs(recent, run[0].point) !== null &&
    paceOf(run.map(({ point }) => point)) !== null
  );
}

/** The phone's own clock reads earlier than `lastTime`, and the run agrees with it. */
export function phoneSteppedBack(
  lastTime: number,
  run: readonly Arrival[],
): boolean {
  const newest = run[run.length - 1];
  return (
    run.length >= FIXES_TO_AGREE &&
    newest.arrivedAt < lastTime - CLOCK_SLACK_MS &&
    !isFromFuture(newest)
  );
}

/** A repeat leads up to the last fix; this run starts there, and is elsewhere at its time. */
export function overtakes(last: Mark, run: readonly Arrival[]): boolean {
  const newest = run[run.length - 1].point;
  const startM = metersBetween(last, run[0].point);
  return (
    last.t - newest.t < SECOND_MS &&
    startM < 50 &&
    metersBetween(last, newest) > startM + 10
  );
}

export function keepsGoing(run: readonly Arrival[]): boolean {
  const [first, newest] = [run[0], run[run.length - 1]];
  return (
    run.length >= FIXES_TO_AGREE &&
    newest.arrivedAt - first.arrivedAt >= PATIENCE_MS &&
    newest.point.t - first.point.t >= PATIENCE_MS
  );
}

/** The best guess at the time between the last fix of one clock and the first of the next. */
export function timeAcrossStep(
  recent: readonly Mark[],
  next: Position,
): number {
  const kmh = paceOf(recent)?.kmh ?? ASSUMED_KMH;
  const guessMs = Math.round(ridingMs(recent[recent.length - 1], next, kmh));
  return dueStepMs(recent, next) ?? Math.max(guessMs, SECOND_MS);
}
