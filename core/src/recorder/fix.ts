import { toTrackPoint, type TrackPoint } from "../track";

const WORST_ACCURACY_M = 30;

export type SensorReading = Partial<
  Pick<TrackPoint, "hr" | "cadence" | "powerW" | "speedMs">
>;

/** A position as its source reports it, unchecked. */
export interface Fix extends SensorReading {
  /** Milliseconds since 1970, on a clock that may step. */
  t: number;
  lat: number;
  lon: number;
  altM?: number | null;
  /** Absent or `null` where the source has no such figure: a file, some browsers. */
  accuracyM?: number | null;
  altitudeAccuracyM?: number | null;
}

/** A usable fix, and when the phone's own clock says that it was delivered. */
export interface Arrival {
  point: TrackPoint;
  arrivedAt: number;
}

/** Phones mark an invalid reading with an accuracy of 0 or less. */
function isWithin(
  accuracyM: number | null | undefined,
  worst: number,
): boolean {
  return accuracyM == null || (accuracyM > 0 && accuracyM <= worst);
}

/** The rounded point, with what the sensors measured, or `null` for a fix to drop. */
export function toPoint(fix: Fix, sensed: SensorReading): TrackPoint | null {
  if (!isWithin(fix.accuracyM, WORST_ACCURACY_M)) return null;
  return toTrackPoint({
    t: fix.t,
    lat: fix.lat,
    lon: fix.lon,
    altM: isWithin(fix.altitudeAccuracyM, Infinity) ? fix.altM : null,
    // A wheel sensor reads 0 when its magnet slips, so only a turning wheel overrules.
    speedMs: sensed.speedMs || fix.speedMs,
    hr: sensed.hr ?? fix.hr,
    cadence: sensed.cadence ?? fix.cadence,
    powerW: sensed.powerW ?? fix.powerW,
  });
}
