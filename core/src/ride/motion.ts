import { metersBetween } from "../geo";
import type { TrackPoint } from "../track";
import { bridgedMs, MAX_BRIDGE_MS } from "./gaps";
import { GAP_MS, rideTrail, type Ground, type StepListener } from "./ground";
import { isPossibleStep } from "./jumps";
import {
  deviceKmh,
  displacementKmh,
  HOLD_BELOW_KMH,
  isSamePlace,
  jitterAt,
  kmhBetween,
  progressKmh,
  RESUME_ABOVE_KMH,
} from "./speed";
import {
  endsStandstill,
  leaveStandstill,
  saysStanding,
  type Receiver,
  type Standstill,
} from "./standstill";
import { dropStuckPosition, extendTrail } from "./trail";
import { kmhOver } from "./units";
import { SECOND_MS } from "../time";

const AUTO_PAUSE_AFTER_MS = 5 * SECOND_MS;
const MEMORY_MS = 8 * SECOND_MS;
/** Denser points add nothing but noise, and would let `recent` grow. */
const MIN_STEP_MS = 400;
/** A gap that ends nearer than this may have led nowhere. */
const GROUND_M = 100;
/** No standing phone's position hops this far, nor that far if it had stuck, as it does indoors. */
const HOP_M = 250;
const STUCK_HOP_M = 1000;
/** Between sparse fixes, a stop's scatter looks like a sudden slowing to this share of the speed. */
const SUDDEN_SLOWING = 0.5;
/** A step so much faster than the last is more likely a hop. */
const SUDDEN_GAIN_KMH = 30;
/** How far positions may fall short of the speed that the device reads. */
const SHORTFALL_M = 5;
const JITTER_WEIGHT = 0.25;

/** The gaps that covered ground and were not bridged, and their length in a straight line. */
export interface SkippedGaps {
  count: number;
  distanceM: number;
}

/** Tells riding from standing. When in doubt it waits, and counts the trail once that has led somewhere. */
export interface Motion extends Ground, Receiver {
  /** The last few seconds of positions since the last break, oldest first. */
  recent: TrackPoint[];
  /** `null` unless auto-paused. */
  standstill: Standstill | null;
  /** The speed at the last point that counted. */
  riddenKmh: number;
  /** How often the line has broken, for a pause, a gap or a jump. */
  breaks: number;
  skipped: SkippedGaps;
}

export function startMotion(): Motion {
  return {
    recent: [],
    trail: [],
    stride: null,
    standstill: null,
    speedKmh: null,
    riddenKmh: 0,
    riddenM: 0,
    riddenMs: 0,
    jitterM: 0,
    knowsSpeed: false,
    breaks: 0,
    skipped: { count: 0, distanceM: 0 },
  };
}

function breakAt(motion: Motion, point: TrackPoint): void {
  if (motion.trail.length > 0) motion.breaks++;
  motion.recent = [point];
  motion.trail = [point];
  motion.stride = null;
  motion.speedKmh = deviceKmh(point);
}

/** Whether the way between two points was too slow for the timer. */
function isCrawl(from: TrackPoint, to: TrackPoint): boolean {
  const meters =
    metersBetween(from, to) + (deviceKmh(to) === null ? 0 : SHORTFALL_M);
  return kmhOver(meters, to.t - from.t) < HOLD_BELOW_KMH;
}

/** Whether a ride whose timer runs has clearly gone on to `point`. */
function isRiding(
  motion: Motion,
  last: TrackPoint,
  point: TrackPoint,
): boolean {
  const { recent, riddenKmh } = motion;
  const isSparse = point.t - last.t >= GAP_MS;
  if (isSparse && isCrawl(last, point)) return false;
  const measured = deviceKmh(point);
  if (measured !== null) return measured >= HOLD_BELOW_KMH;
  const isZero = saysStanding(motion, point);
  const kmh = kmhBetween(last, point);
  if (isSparse && (isZero || kmh < SUDDEN_SLOWING * riddenKmh)) return false;
  if (riddenKmh > 0 && kmh > riddenKmh + SUDDEN_GAIN_KMH) return false;
  return (
    progressKmh(recent, point) >=
      (isZero ? RESUME_ABOVE_KMH : HOLD_BELOW_KMH) &&
    metersBetween(recent[0], point) >= 2 * motion.jitterM
  );
}

function noteRiding(motion: Motion, point: TrackPoint): void {
  motion.standstill = null;
  motion.riddenKmh = motion.speedKmh ?? 0;
  if (deviceKmh(point) !== null) motion.knowsSpeed = true;
}

function hold(motion: Motion, point: TrackPoint): void {
  const [counted] = motion.trail;
  if (point.t - counted.t < AUTO_PAUSE_AFTER_MS) return;
  motion.standstill ??= {
    isCertain: false,
    isPushing: false,
    entryKmh: motion.riddenKmh,
  };
  const readsSlow =
    saysStanding(motion, point) ||
    (deviceKmh(point) ?? Infinity) < HOLD_BELOW_KMH;
  motion.standstill.isCertain ||= readsSlow || isCrawl(counted, point);
}

/** Takes a step that is too long to be scatter or a hop. */
function crossGap(
  motion: Motion,
  last: TrackPoint,
  point: TrackPoint,
  onStep: StepListener,
): void {
  const { standstill } = motion;
  if (standstill?.isCertain)
    leaveStandstill(motion, standstill, motion.trail.length - 1, onStep);
  motion.trail.push(point);
  rideTrail(motion, onStep);
  const kmh = kmhBetween(last, point);
  motion.recent = [point];
  motion.speedKmh = deviceKmh(point) ?? kmh;
  noteRiding(motion, point);
  if (kmh < HOLD_BELOW_KMH)
    motion.standstill = { isCertain: true, isPushing: false, entryKmh: 0 };
}

function takeStep(
  motion: Motion,
  last: TrackPoint,
  point: TrackPoint,
  onStep: StepListener,
): void {
  const { recent, standstill } = motion;
  const measured = deviceKmh(point);
  const isRepeat = isSamePlace(last, point);
  motion.speedKmh = measured ?? displacementKmh(recent, point);
  extendTrail(motion.trail, point);
  if (isRepeat) return hold(motion, point);

  if (measured === null)
    motion.jitterM +=
      JITTER_WEIGHT * (jitterAt(recent, point) - motion.jitterM);
  if (
    standstill
      ? endsStandstill(motion, standstill, motion, onStep)
      : isRiding(motion, last, point)
  ) {
    if (standstill) motion.knowsSpeed = false;
    else rideTrail(motion, onStep);
    noteRiding(motion, point);
  } else hold(motion, point);
  recent.push(point);
  while (recent.length > 2 && point.t - recent[0].t >= MEMORY_MS)
    recent.shift();
}

/** Takes the next point, and reports the steps that it shows to have covered ground. */
export function advance(
  motion: Motion,
  point: TrackPoint,
  onStep: StepListener,
): void {
  const { trail } = motion;
  if (trail.length === 0 || point.afterPause) {
    motion.standstill = null;
    return breakAt(motion, point);
  }
  if (point.t - trail[trail.length - 1].t < MIN_STEP_MS) return;
  const hopM = dropStuckPosition(trail, point) ? STUCK_HOP_M : HOP_M;
  const last = trail[trail.length - 1];
  const ms = point.t - last.t;
  const meters = metersBetween(last, point);
  if (ms < GAP_MS) {
    if (isPossibleStep(meters, ms))
      return takeStep(motion, last, point, onStep);
    if (!motion.standstill?.isCertain || meters >= HOP_M)
      return breakAt(motion, point);
    // The place of the stop is kept, since a hop comes back.
    motion.breaks++;
    return takeStep(motion, last, point, onStep);
  }
  if (
    meters < GROUND_M
      ? ms <= MAX_BRIDGE_MS
      : bridgedMs(meters, ms, motion) !== null
  )
    return (meters < hopM ? takeStep : crossGap)(motion, last, point, onStep);

  const { count, distanceM } = motion.skipped;
  if (meters >= GROUND_M)
    motion.skipped = { count: count + 1, distanceM: distanceM + meters };
  if (kmhOver(meters, ms) < HOLD_BELOW_KMH)
    motion.standstill = { isCertain: true, isPushing: false, entryKmh: 0 };
  breakAt(motion, point);
}

export function forEachRiddenStep(
  points: readonly TrackPoint[],
  onStep: StepListener,
): void {
  const motion = startMotion();
  for (const point of points) advance(motion, point, onStep);
}

/** The points before which a track's line breaks. */
export function breaksIn(points: readonly TrackPoint[]): Set<TrackPoint> {
  const motion = startMotion();
  const breaks = new Set<TrackPoint>();
  for (const point of points) {
    advance(motion, point, () => {});
    if (motion.breaks > breaks.size) breaks.add(point);
  }
  return breaks;
}
