import { SECOND_MS } from "../time";

/** Kilometers per hour in one meter per second. */
export const KMH_PER_MS = 3.6;

export function kmhOver(meters: number, ms: number): number {
  return (meters / ms) * SECOND_MS * KMH_PER_MS;
}

export function metersAt(kmh: number, ms: number): number {
  return (kmh / KMH_PER_MS) * (ms / SECOND_MS);
}
