import { measureTrack } from "@ride-tracker/core/ride";
import type { NewRide } from "@ride-tracker/core/store";
import {
  encodeTrack,
  toTrackPoint,
  type TrackPoint,
} from "@ride-tracker/core/track";

export interface MadeUpRide {
  ride: NewRide;
  points: TrackPoint[];
  track: Uint8Array;
}

/** A winding ride with every sensor and some noise, a point a second. The same seed gives the same ride. */
export function madeUpRide({ seed = 1, seconds = 600 } = {}): MadeUpRide {
  let state = seed;
  const noise = (): number =>
    (state = (state * 48_271) % 0x7fffffff) / 0x7fffffff - 0.5;
  const start = Date.UTC(2026, 0, 1) + (seed % 10_000) * 3_600_000;
  let [lat, lon, heading] = [47, 11, 0];
  const points = Array.from({ length: seconds }, (_, second) => {
    const effort = Math.sin(second / 200);
    const speedMs = 7 - 2 * effort + noise() / 3;
    heading += noise() / 5;
    lat += speedMs * Math.cos(heading) * 9e-6;
    lon += speedMs * Math.sin(heading) * 13.2e-6;
    return toTrackPoint({
      t: start + second * 1000,
      lat,
      lon,
      speedMs,
      altM: 600 - 40 * Math.cos(second / 200) + noise() / 2,
      hr: 140 + 20 * effort + noise() * 2,
      cadence: 85 + noise() * 6,
      powerW: 180 + 60 * effort + noise() * 50,
    }) as TrackPoint;
  });
  const ride: NewRide = {
    ...measureTrack(points),
    name: `Ride ${seed}`,
    notes: "",
    favorite: false,
    isPublic: false,
    bikeId: null,
    routeId: null,
    source: "recorded",
  };
  return { ride, points, track: encodeTrack(points) };
}
