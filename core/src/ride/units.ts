export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
/** Kilometers per hour in one meter per second. */
export const KMH_PER_MS = 3.6;

export function kmhOver(meters: number, ms: number): number {
  return (meters / ms) * SECOND_MS * KMH_PER_MS;
}

export function metersAt(kmh: number, ms: number): number {
  return (kmh / KMH_PER_MS) * (ms / SECOND_MS);
}
