import { toTrackPoint, type TrackPoint } from "../track";

const WORST_ACCURACY_M = 30;

export type SensorReading = Partial<
  Pick<TrackPoint, "hr" | "cadence" | "powerW" | "speedMs">
>;

/** A position as its source reports it, unchecked. */
export interface Fix extends SensorReading {
  /** Milliseconds since 1970, on a clock that may step and may differ from the phone's. */
  t: number;
  lat: number;
  lon: number;
  altM?: number | null;
  /** Absent or `null` where the source has no such figure: a file, some browsers. */
  accuracyM?: number | null;
  altitudeAccuracyM?: number | null;
}

/** A usable fix on its way through the filters, which end in a `TrackPoint`. */
export interface Candidate extends TrackPoint {
  /** When it was delivered, on the phone's clock. */
  arrivedAt: number;
  /** The leg in which it was taken, once `assignLeg` has passed it on. */
  leg: number;
}

/** Phones mark an invalid reading with an accuracy of 0 or less. */
function isWithin(
  accuracyM: number | null | undefined,
  worst: number,
): boolean {
  return accuracyM == null || (accuracyM > 0 && accuracyM <= worst);
}

/** The rounded fix, with what the sensors measured, or `null` for one to drop. */
export function toCandidate(
  fix: Fix,
  sensed: SensorReading,
  arrivedAt: number,
): Candidate | null {
  if (!isWithin(fix.accuracyM, WORST_ACCURACY_M)) return null;
  const point = toTrackPoint({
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
  return point && { ...point, arrivedAt, leg: 0 };
}
