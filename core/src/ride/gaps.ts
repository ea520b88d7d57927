import { kmhOver, metersAt } from "./units";
import { HOUR_MS, MINUTE_MS } from "../time";

export const MAX_BRIDGE_MS = HOUR_MS;
const MAX_BRIDGE_KMH = 80;
/** Out of sight a rider may be this much faster than so far, and gain this much on a descent. */
const PACE_MARGIN = 1.5;
const DESCENT_GAIN_M = 500;
/** The speed at which a gap began says nothing about the time after this. */
const ENTRY_SPEED_LASTS_MS = 5 * MINUTE_MS;
/** A pace shows only after this much riding. Until then it is taken to be brisk. */
const PACE_KNOWN_AFTER_MS = MINUTE_MS;
const BRISK_KMH = 30;
/** Whoever has only walked so far may still get on the bike. */
const LEISURELY_KMH = 15;
/** A gap longer than this, and slower than this share of the pace, held a rest. */
const LONG_GAP_MS = 2 * MINUTE_MS;
const SLOW_SHARE = 0.5;

/** How the rider has been going. */
export interface Pace {
  riddenM: number;
  riddenMs: number;
  speedKmh: number | null;
}

/** How much of a gap's time was spent riding it, or `null` if this rider did not ride it. */
export function bridgedMs(
  meters: number,
  ms: number,
  { riddenM, riddenMs, speedKmh }: Pace,
): number | null {
  const averageKmh =
    riddenMs >= PACE_KNOWN_AFTER_MS ? kmhOver(riddenM, riddenMs) : null;
  const atPaceM = Math.max(
    metersAt(Math.max(averageKmh ?? BRISK_KMH, LEISURELY_KMH), ms),
    metersAt(speedKmh ?? 0, Math.min(ms, ENTRY_SPEED_LASTS_MS)),
  );
  const reachM = Math.min(
    PACE_MARGIN * atPaceM + DESCENT_GAIN_M,
    metersAt(MAX_BRIDGE_KMH, ms),
  );
  if (ms > MAX_BRIDGE_MS || meters > reachM) return null;
  if (ms <= LONG_GAP_MS) return ms;
  const slowKmh = SLOW_SHARE * (averageKmh ?? LEISURELY_KMH);
  return Math.round(ms * Math.min(1, kmhOver(meters, ms) / slowKmh));
}
