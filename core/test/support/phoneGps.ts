import type { TrackPoint } from "../../src/track";
import { METERS_PER_DEGREE } from "../../src/geo";
import { seededNoise } from "./rides";

interface Receiver {
  /** An error that wanders over about half a minute, and one that is new with each fix. */
  driftM: number;
  jitterM: number;
  /** `zero` is Android's unknown; `measured` is noisy, and 0 at a standstill. */
  speed: "measured" | "zero" | "none";
}

const DRIFT_MEMORY = Math.exp(-1 / 30);

/** For `rideNorth`: what a phone reports in place of the true point. */
export function phoneGps({ driftM, jitterM, speed }: Receiver, seed: number) {
  const noise = seededNoise(seed);
  const bell = () => noise() + noise() + noise();
  const drift = [driftM * bell(), driftM * bell()];
  const degreesOff = (axis: number) => {
    drift[axis] =
      DRIFT_MEMORY * drift[axis] +
      Math.sqrt(1 - DRIFT_MEMORY ** 2) * driftM * bell();
    return (drift[axis] + jitterM * noise()) / METERS_PER_DEGREE;
  };
  return ({ lat, lon, speedMs }: TrackPoint): Partial<TrackPoint> => ({
    lat: lat + degreesOff(0),
    lon: lon + degreesOff(1),
    speedMs: {
      measured: speedMs && Math.abs(speedMs + 0.2 * bell()),
      zero: 0,
      none: null,
    }[speed],
  });
}
