import { averageOf } from "./totals";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../time";

/** A meter that ends the ride on this many zeros has died; nobody coasts so long. */
const DEAD_METER_MS = 20 * MINUTE_MS;

/** The Compendium of Physical Activities' values for cycling, fastest first. */
const METS = [
  { fromKmh: 32, met: 15.8 },
  { fromKmh: 25.7, met: 12 },
  { fromKmh: 22.5, met: 10 },
  { fromKmh: 19.3, met: 8 },
  { fromKmh: 16, met: 6.8 },
];
const LEISURE_MET = 4;

export interface Power {
  /** Watts times milliseconds, and the time that had a reading. */
  sum: number;
  ms: number;
  /** How much of `ms` is the current run of zeros. */
  idleMs: number;
}

export function addPower(power: Power, watts: number, ms: number): void {
  power.sum += watts * ms;
  power.ms += ms;
  power.idleMs = watts > 0 ? 0 : power.idleMs + ms;
}

function measuredMs({ sum, ms, idleMs }: Power): number {
  return sum === 0 || idleMs >= DEAD_METER_MS ? ms - idleMs : ms;
}

export function averagePower(power: Power): number | null {
  return averageOf(power.sum, measuredMs(power));
}

export function calories(
  power: Power,
  movingMs: number,
  avgKmh: number,
  weightKg: number,
): number {
  const powerMs = measuredMs(power);
  if (powerMs > movingMs / 2) {
    // The time without a reading is taken to be as hard as the time with one.
    const joules = ((power.sum / powerMs) * movingMs) / SECOND_MS;
    return Math.round(joules / 1000);
  }
  const met = METS.find(({ fromKmh }) => avgKmh >= fromKmh)?.met ?? LEISURE_MET;
  return Math.round((met * weightKg * movingMs) / HOUR_MS);
}
