import { metersBetween } from "../geo";
import type { TrackPoint } from "../track";
import { bridgedMs, MAX_BRIDGE_MS, type Pace } from "./gaps";
import { IMPOSSIBLE_KMH, isPossibleStep } from "./jumps";
import { extendStride, startStride, type Stride } from "./stride";
import { KMH_PER_MS, kmhOver, metersAt, SECOND_MS } from "./units";

const HOLD_BELOW_KMH = 2;
const RESUME_ABOVE_KMH = 4;
const AUTO_PAUSE_AFTER_MS = 5 * SECOND_MS;
const GAP_MS = 5 * SECOND_MS;
/** A slow gap that ends nearer than this led nowhere. */
const GROUND_M = 100;
/** Over less time than this, drift reads as riding. */
const SPEED_WINDOW_MS = 4 * SECOND_MS;
const MEMORY_MS = 8 * SECOND_MS;
/** Denser points add nothing but noise, and would let `recent` grow. */
const MIN_STEP_MS = 400;

/** The gaps that covered ground and were not bridged, and their length in a straight line. */
export interface SkippedGaps {
  count: number;
  distanceM: number;
}

/** Tells riding from standing. */
export interface Motion extends Pace {
  /** The last few seconds of points since the last break, oldest first. */
  recent: TrackPoint[];
  /** The time up to which riding has been counted. */
  countedTo: number;
  /** `null` after a break. */
  stride: Stride | null;
  autoPaused: boolean;
  /** How often the line has broken, for a pause, a gap or a jump. */
  breaks: number;
  skipped: SkippedGaps;
}

/** Receives each step that counts as riding, in order. `ms` is its moving time. */
export type StepListener = (
  from: TrackPoint,
  to: TrackPoint,
  meters: number,
  ms: number,
) => void;

export function startMotion(): Motion {
  return {
    recent: [],
    countedTo: 0,
    stride: null,
    autoPaused: false,
    speedKmh: null,
    riddenM: 0,
    riddenMs: 0,
    breaks: 0,
    skipped: { count: 0, distanceM: 0 },
  };
}

/** Android reports an unknown speed as 0, so only positions can show a standstill. */
export function deviceKmh({ speedMs }: TrackPoint): number | null {
  const kmh = (speedMs ?? 0) * KMH_PER_MS;
  return kmh > 0 && kmh <= IMPOSSIBLE_KMH ? kmh : null;
}

function displacementKmh(recent: TrackPoint[], point: TrackPoint): number {
  let index = recent.length - 1;
  while (index > 0 && point.t - recent[index].t < SPEED_WINDOW_MS) index--;
  const from = recent[index];
  return kmhOver(metersBetween(from, point), point.t - from.t);
}

/**
 * The slowest way here from any recent point. It falls as soon as the rider
 * stops, and drift cannot raise it, since drift leads nowhere.
 */
function progressKmh(recent: TrackPoint[], point: TrackPoint): number {
  let slowest = Infinity;
  for (let index = 0; index < recent.length; index++) {
    const ms = point.t - recent[index].t;
    const kmh = kmhOver(
      metersBetween(recent[index], point),
      index === 0 ? Math.max(ms, SPEED_WINDOW_MS) : ms,
    );
    if (kmh < slowest) slowest = kmh;
  }
  return slowest;
}

/** Setting off is noticed late; this is the time of the point where it began. */
function departureTime(standing: TrackPoint[], point: TrackPoint): number {
  const lead = (from: TrackPoint): number =>
    metersBetween(from, point) - metersAt(RESUME_ABOVE_KMH, point.t - from.t);
  return standing.reduce((best, from) =>
    lead(from) >= lead(best) ? from : best,
  ).t;
}

/** A 0 from a device that knew the speed just now is a stop, unless positions clearly deny it. */
function holdBelowKmh(recent: TrackPoint[], point: TrackPoint): number {
  return point.speedMs === 0 && recent.some(deviceKmh)
    ? RESUME_ABOVE_KMH
    : HOLD_BELOW_KMH;
}

function rideStep(
  motion: Motion,
  from: TrackPoint,
  to: TrackPoint,
  stepM: number,
  onStep: StepListener,
): void {
  const meters = extendStride((motion.stride ??= startStride(from)), to, stepM);
  motion.riddenM += meters;
  motion.riddenMs += to.t - from.t;
  onStep(from, to, meters, to.t - from.t);
}

function restartAt(motion: Motion, point: TrackPoint): void {
  motion.recent = [point];
  motion.countedTo = point.t;
  motion.stride = null;
  motion.speedKmh = deviceKmh(point);
}

function breakAt(motion: Motion, point: TrackPoint): void {
  if (motion.recent.length > 0) motion.breaks++;
  restartAt(motion, point);
}

function crossGap(
  motion: Motion,
  from: TrackPoint,
  to: TrackPoint,
  meters: number,
  onStep: StepListener,
): void {
  const kmh = kmhOver(meters, to.t - from.t);
  motion.autoPaused = kmh < RESUME_ABOVE_KMH;
  if (motion.autoPaused && meters < GROUND_M)
    return (to.t - from.t > MAX_BRIDGE_MS ? breakAt : restartAt)(motion, to);
  const ms = bridgedMs(meters, to.t - from.t, motion);
  if (ms === null) {
    const { count, distanceM } = motion.skipped;
    motion.skipped = { count: count + 1, distanceM: distanceM + meters };
    return breakAt(motion, to);
  }
  restartAt(motion, to);
  motion.speedKmh ??= kmh;
  motion.riddenM += meters;
  motion.riddenMs += ms;
  onStep(from, to, meters, ms);
}

/** Takes the next point, and reports the steps that it shows to be riding. */
export function advance(
  motion: Motion,
  point: TrackPoint,
  onStep: StepListener,
): void {
  const { recent } = motion;
  if (recent.length === 0 || point.afterPause) {
    motion.autoPaused = false;
    return breakAt(motion, point);
  }
  const last = recent[recent.length - 1];
  const ms = point.t - last.t;
  if (ms < MIN_STEP_MS) return;
  const meters = metersBetween(last, point);
  if (ms >= GAP_MS) return crossGap(motion, last, point, meters, onStep);
  if (!isPossibleStep(meters, ms)) return breakAt(motion, point);

  const measured = deviceKmh(point);
  motion.speedKmh = measured ?? displacementKmh(recent, point);
  const kmh = measured ?? progressKmh(recent, point);
  if (motion.autoPaused && kmh > RESUME_ABOVE_KMH) {
    motion.autoPaused = false;
    const standing = recent.filter(({ t }) => t >= motion.countedTo);
    motion.countedTo = departureTime(standing, point);
    motion.stride = null;
  }
  if (kmh < holdBelowKmh(recent, point)) {
    motion.autoPaused ||= point.t - motion.countedTo >= AUTO_PAUSE_AFTER_MS;
  } else if (!motion.autoPaused) {
    let index = recent.length - 1;
    while (index > 0 && recent[index].t > motion.countedTo) index--;
    for (; index < recent.length - 1; index++) {
      const [from, to] = [recent[index], recent[index + 1]];
      rideStep(motion, from, to, metersBetween(from, to), onStep);
    }
    rideStep(motion, last, point, meters, onStep);
    motion.countedTo = point.t;
  }
  recent.push(point);
  while (point.t - recent[0].t >= MEMORY_MS) recent.shift();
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
