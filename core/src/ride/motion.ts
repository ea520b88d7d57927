import { metersBetween } from "../geo";
import type { TrackPoint } from "../track";
import { IMPOSSIBLE_KMH, isPossibleStep } from "./jumps";
import { extendStride, startStride, type Stride } from "./stride";
import { KMH_PER_MS, kmhOver, MINUTE_MS, SECOND_MS } from "./units";

const HOLD_BELOW_KMH = 2;
const RESUME_ABOVE_KMH = 4;
const AUTO_PAUSE_AFTER_MS = 5 * SECOND_MS;
const GAP_MS = 5 * SECOND_MS;
const MAX_BRIDGE_MS = 10 * MINUTE_MS;
const MAX_BRIDGE_KMH = 80;
/** Over less time than this, drift reads as riding. */
const SPEED_WINDOW_MS = 4 * SECOND_MS;
export const MEMORY_MS = 8 * SECOND_MS;
/** Denser points add nothing but noise, and would let `recent` grow. */
const MIN_STEP_MS = 400;

/** Tells riding from standing. */
export interface Motion {
  /** The last few seconds of points since the last break, oldest first. */
  recent: TrackPoint[];
  /** The time up to which riding has been counted. */
  countedTo: number;
  /** `null` after a break. */
  stride: Stride | null;
  autoPaused: boolean;
  speedKmh: number | null;
}

/** Receives each stretch that counts as riding, in order. */
export type StepListener = (
  from: TrackPoint,
  to: TrackPoint,
  meters: number,
) => void;

export function startMotion(): Motion {
  return {
    recent: [],
    countedTo: 0,
    stride: null,
    autoPaused: false,
    speedKmh: null,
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
    metersBetween(from, point) -
    ((point.t - from.t) / SECOND_MS) * (RESUME_ABOVE_KMH / KMH_PER_MS);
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

function gained(
  motion: Motion,
  from: TrackPoint,
  to: TrackPoint,
  stepM: number,
): number {
  return extendStride((motion.stride ??= startStride(from)), to, stepM);
}

function restartAt(motion: Motion, point: TrackPoint): void {
  motion.recent = [point];
  motion.countedTo = point.t;
  motion.stride = null;
  motion.speedKmh = deviceKmh(point);
}

function crossGap(
  motion: Motion,
  from: TrackPoint,
  to: TrackPoint,
  meters: number,
  onStep: StepListener,
): void {
  const ms = to.t - from.t;
  const kmh = kmhOver(meters, ms);
  motion.autoPaused = kmh < RESUME_ABOVE_KMH;
  restartAt(motion, to);
  if (motion.autoPaused || kmh > MAX_BRIDGE_KMH || ms > MAX_BRIDGE_MS) return;
  motion.speedKmh ??= kmh;
  onStep(from, to, meters);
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
    return restartAt(motion, point);
  }
  const last = recent[recent.length - 1];
  const ms = point.t - last.t;
  if (ms < MIN_STEP_MS) return;
  const meters = metersBetween(last, point);
  if (ms >= GAP_MS) return crossGap(motion, last, point, meters, onStep);
  if (!isPossibleStep(meters, ms)) return restartAt(motion, point);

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
      onStep(from, to, gained(motion, from, to, metersBetween(from, to)));
    }
    onStep(last, point, gained(motion, last, point, meters));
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
