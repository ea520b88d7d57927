import { metersBetween } from "../geo";
import {
  addPoint,
  forEachRiddenStep,
  KMH_PER_MS,
  startMetrics,
  type MetricsState,
} from "../ride";
import { SECOND_MS } from "../time";
import type { TrackPoint } from "../track";

/** A rider has set off once they have come this far, faster than anyone walks. */
const SET_OFF_M = 150;
const FASTER_THAN_WALKING_KMH = 8;
const SET_OFF_WINDOW_MS =
  (SET_OFF_M / (FASTER_THAN_WALKING_KMH / KMH_PER_MS)) * SECOND_MS;

/** Points that count only if the rider says so. They are stored apart, and go with the journal. */
export interface WaitingStretch {
  /** The times of its first and last point. The first also names it. */
  from: number;
  to: number;
  /** Ridden during a manual pause, or after a gap while the interrupted ride was on offer. */
  cause: "pause" | "interruption";
  distanceM: number;
}

/** Plain JSON. */
export interface Waiting {
  stretches: (WaitingStretch & { leg: number })[];
  /** Measures the last stretch, for as long as it grows. */
  metrics: MetricsState | null;
  /** The last minute of the current pause. */
  lately: TrackPoint[];
  /** The last leg on which the rider has decided. That pause does not ask again. */
  decidedLeg: number | null;
}

export function startWaiting(): Waiting {
  return { stretches: [], metrics: null, lately: [], decidedLeg: null };
}

/** Whether the points of this leg go to the last stretch. */
export function isGrowing(
  { stretches, metrics }: Waiting,
  leg: number,
): boolean {
  return metrics !== null && stretches[stretches.length - 1].leg === leg;
}

export function beginStretch(
  waiting: Waiting,
  cause: WaitingStretch["cause"],
  leg: number,
  from: number,
): void {
  waiting.stretches.push({ from, to: from, cause, distanceM: 0, leg });
  waiting.metrics = startMetrics();
}

export function growStretch(
  { stretches, metrics }: Waiting,
  point: TrackPoint,
): void {
  if (!metrics) return;
  const stretch = stretches[stretches.length - 1];
  addPoint(metrics, point);
  stretch.to = point.t;
  stretch.distanceM = Math.round(metrics.totals.distanceM);
}

/** Returns the stretch that was removed. */
export function removeStretch(
  waiting: Waiting,
  from: number,
): WaitingStretch | undefined {
  const index = waiting.stretches.findIndex((other) => other.from === from);
  if (index < 0) return undefined;
  const [stretch] = waiting.stretches.splice(index, 1);
  if (index === waiting.stretches.length) {
    waiting.metrics = null;
    waiting.decidedLeg = stretch.leg;
  }
  return stretch;
}

/** Takes a point from a pause. Once the rider has set off, returns the points since they did. */
export function detectSetOff(
  waiting: Waiting,
  point: TrackPoint,
): TrackPoint[] | null {
  const { lately } = waiting;
  lately.push(point);
  while (point.t - lately[0].t > SET_OFF_WINDOW_MS) lately.shift();
  if (metersBetween(lately[0], point) < SET_OFF_M) return null;
  // A position that only jumped has come as far, but was not ridden.
  let riddenM = 0;
  let setOff: TrackPoint | undefined;
  forEachRiddenStep(lately, (from, _to, meters) => {
    setOff ??= from;
    riddenM += meters;
  });
  if (!setOff || riddenM < SET_OFF_M) return null;
  waiting.lately = [];
  return lately.slice(lately.indexOf(setOff));
}
