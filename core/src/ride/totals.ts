import type { Split } from "../contract";
import { SECOND_MS } from "../time";

export const SPLIT_M = 1000;

/** Running sums over the steps that count. */
export interface Totals {
  distanceM: number;
  /** The part of that which was covered while auto-paused. */
  pushedM: number;
  movingMs: number;
  ascentM: number;
  /** Beats a minute times milliseconds, and the time that had a heart rate. */
  hrSum: number;
  hrMs: number;
}

export function startTotals(): Totals {
  return {
    distanceM: 0,
    pushedM: 0,
    movingMs: 0,
    ascentM: 0,
    hrSum: 0,
    hrMs: 0,
  };
}

/** The totals at the moment when `distanceM` was passed, between two readings. */
export function totalsAt(from: Totals, to: Totals, distanceM: number): Totals {
  const share = (distanceM - from.distanceM) / (to.distanceM - from.distanceM);
  const between = (field: keyof Totals): number =>
    from[field] + share * (to[field] - from[field]);
  return {
    distanceM,
    pushedM: between("pushedM"),
    movingMs: between("movingMs"),
    ascentM: between("ascentM"),
    hrSum: between("hrSum"),
    hrMs: between("hrMs"),
  };
}

export function wholeSeconds(ms: number): number {
  return Math.round(ms / SECOND_MS);
}

export function averageOf(sum: number, ms: number): number | null {
  return ms > 0 ? Math.round(sum / ms) : null;
}

/** Rounds the ends, not the differences, so that splits add up to the ride. */
export function splitBetween(
  from: Totals,
  to: Totals,
  hasAltitude: boolean,
): Split {
  const pushedM = Math.round(to.pushedM - from.pushedM);
  return {
    index: from.distanceM / SPLIT_M + 1,
    distanceM: Math.round(to.distanceM) - from.distanceM,
    sec: wholeSeconds(to.movingMs) - wholeSeconds(from.movingMs),
    ...(pushedM > 0 && { pushedM }),
    ascentM: hasAltitude
      ? Math.round(to.ascentM) - Math.round(from.ascentM)
      : null,
    avgHr: averageOf(to.hrSum - from.hrSum, to.hrMs - from.hrMs),
  };
}
