import type { Fix } from "@ride-tracker/core/recorder";
import type { LocationObject } from "expo-location";

export type FixListener = (fixes: Fix[]) => Promise<void>;

/** Browsers report a position in the same shape. */
export function toFix({ coords, timestamp }: LocationObject): Fix {
  return {
    t: timestamp,
    lat: coords.latitude,
    lon: coords.longitude,
    altM: coords.altitude,
    speedMs: coords.speed,
    accuracyM: coords.accuracy,
    altitudeAccuracyM: coords.altitudeAccuracy,
  };
}
