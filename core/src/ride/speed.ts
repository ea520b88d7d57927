import { metersBetween } from "../geo";
import type { TrackPoint } from "../track";
import { IMPOSSIBLE_KMH } from "./jumps";
import { KMH_PER_MS, kmhOver } from "./units";
import { SECOND_MS } from "../time";

/** The timer's two thresholds. */
export const HOLD_BELOW_KMH = 2;
export const RESUME_ABOVE_KMH = 4;
/** Over less time than this, drift reads as riding. */
const SPEED_WINDOW_MS = 4 * SECOND_MS;
/** More than this is a turn or a hop, and says nothing about the receiver. */
const MAX_JITTER_M = 15;

export const kmhBetween = (from: TrackPoint, to: TrackPoint): number =>
  kmhOver(metersBetween(from, to), to.t - from.t);

export const isSamePlace = (a: TrackPoint, b: TrackPoint): boolean =>
  a.lat === b.lat && a.lon === b.lon;

/** Android reports an unknown speed as 0, so only positions can show a standstill. */
export function deviceKmh({ speedMs }: TrackPoint): number | null {
  const kmh = (speedMs ?? 0) * KMH_PER_MS;
  return kmh > 0 && kmh <= IMPOSSIBLE_KMH ? kmh : null;
}

export function displacementKmh(
  recent: TrackPoint[],
  point: TrackPoint,
): number {
  let index = recent.length - 1;
  while (index > 0 && point.t - recent[index].t < SPEED_WINDOW_MS) index--;
  return kmhBetween(recent[index], point);
}

/**
 * The slowest way here from any recent point. It falls as soon as the rider
 * stops, and drift cannot raise it, since drift leads nowhere.
 */
export function progressKmh(recent: TrackPoint[], point: TrackPoint): number {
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

/** How far `point` lies from where the last step would have led. */
export function jitterAt(recent: TrackPoint[], point: TrackPoint): number {
  if (recent.length < 2) return 0;
  const [before, last] = [recent[recent.length - 2], recent[recent.length - 1]];
  const share = (point.t - last.t) / (last.t - before.t);
  const expected = {
    lat: last.lat + share * (last.lat - before.lat),
    lon: last.lon + share * (last.lon - before.lon),
  };
  return Math.min(metersBetween(expected, point), MAX_JITTER_M);
}
