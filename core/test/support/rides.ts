import { METERS_PER_DEGREE } from "../../src/geo";
import { KMH_PER_MS } from "../../src/ride";
import { toTrackPoint, type TrackPoint } from "../../src/track";

export const RIDE_START = Date.UTC(2026, 4, 17, 8);

export interface Leg {
  sec: number;
  kmh: number;
}

/** Seeded numbers from -1 to 1. */
export function seededNoise(seed: number): () => number {
  let state = Math.imul(seed, 0x9e3779b1) || 1;
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return state / 2 ** 31;
  };
}

/** How far and how fast the rider is at the start, and after each second of `legs`. */
export function everySecond(
  legs: Leg[],
): { meters: number; speedMs: number }[] {
  const speeds = legs.flatMap(({ sec, kmh }) =>
    Array<number>(sec).fill(kmh / KMH_PER_MS),
  );
  let meters = -speeds[0];
  return [speeds[0], ...speeds].map((speedMs) => ({
    meters: (meters += speedMs),
    speedMs,
  }));
}

/** A point a second, due north, with the true speed. `vary` changes each before rounding. */
export function rideNorth(
  legs: Leg[],
  vary: (point: TrackPoint, second: number) => Partial<TrackPoint> = () => ({}),
): TrackPoint[] {
  return everySecond(legs).map(({ meters, speedMs }, second) => {
    const point = toTrackPoint({
      t: RIDE_START + second * 1000,
      lat: 25 + meters / METERS_PER_DEGREE,
      lon: 9,
      speedMs,
    })!;
    return toTrackPoint({ ...point, ...vary(point, second) })!;
  });
}

/** Rolling hills at 27 km/h, with every sensor. */
export function sensorRide(sec: number): TrackPoint[] {
  return rideNorth([{ sec, kmh: 27 }], (_, second) => ({
    altM: Math.round(1500 - 100 * Math.cos(second / 60)) / 5,
    hr: 130 + (second % 21),
    cadence: 80 + (second % 11),
    powerW: 180 + (second % 41),
  }));
}
