import { measureTrack } from "@ride-tracker/core/ride";
import { HOUR_MS } from "@ride-tracker/core/time";
import { newRide, type NewRide } from "@ride-tracker/core/store";
import { seededNoise } from "@ride-tracker/core/testing/rides";
import { rollingTrack } from "@ride-tracker/core/testing/trips";
import { encodeTrack, type TrackPoint } from "@ride-tracker/core/track";

export interface MadeUpRide {
  ride: NewRide;
  points: TrackPoint[];
  track: Uint8Array;
}

/** A winding ride with every sensor and some noise, a point a second. The same seed gives the same ride. */
export function madeUpRide({ seed = 1, seconds = 600 } = {}): MadeUpRide {
  const noise = seededNoise(seed);
  const start = Date.UTC(2026, 0, 1) + (seed % 10_000) * HOUR_MS;
  const points = rollingTrack(seconds, start, noise);
  const ride = newRide(measureTrack(points), { name: `Ride ${seed}` });
  return { ride, points, track: encodeTrack(points) };
}
