import type { TrackPoint } from "../track";
import { forEachRiddenStep } from "./motion";
import { kmhOver } from "./units";

/** One of the equal lengths into which a ride is cut for drawing. */
export interface Stretch {
  /** From the start of the ride to the middle of the stretch. */
  distanceM: number;
  /** `null` only when the whole ride has no altitude. */
  altM: number | null;
  speedKmh: number;
  /** Its first and last point, as indexes into the track. */
  fromIndex: number;
  toIndex: number;
}

interface Sums {
  meters: number;
  ms: number;
  altitudeSum: number;
  altitudeMeters: number;
  from: TrackPoint;
  to: TrackPoint;
}

function sumStretches(
  points: readonly TrackPoint[],
  stretchM: number,
  count: number,
): Sums[] {
  const stretches: Sums[] = [];
  forEachRiddenStep(points, (from, to, meters, ms) => {
    for (let left = 1; left > 0;) {
      let sums = stretches[stretches.length - 1];
      if (!sums || (sums.meters >= stretchM && stretches.length < count)) {
        sums = {
          meters: 0,
          ms: 0,
          altitudeSum: 0,
          altitudeMeters: 0,
          from,
          to,
        };
        stretches.push(sums);
      }
      const roomM =
        stretches.length < count ? stretchM - sums.meters : Infinity;
      const fills = left * meters > roomM;
      const share = fills ? roomM / meters : left;
      if (to.altM !== null) {
        const rise = to.altM - (from.altM ?? to.altM);
        sums.altitudeSum +=
          (to.altM - rise * (left - share / 2)) * share * meters;
        sums.altitudeMeters += share * meters;
      }
      sums.meters = fills ? stretchM : sums.meters + share * meters;
      sums.ms += share * (ms || to.t - from.t);
      sums.to = to;
      left -= share;
    }
  });
  return stretches;
}

/** Altitude and speed over `count` equal stretches of a ride that is `distanceM` long. */
export function rideSeries(
  points: readonly TrackPoint[],
  distanceM: number,
  count: number,
): Stretch[] {
  if (distanceM <= 0) return [];
  const stretchM = distanceM / count;
  const stretches = sumStretches(points, stretchM, count);
  const altitudeOf = (sums?: Sums): number | null =>
    sums?.altitudeMeters ? sums.altitudeSum / sums.altitudeMeters : null;
  let altM = altitudeOf(stretches.find((sums) => sums.altitudeMeters > 0));
  let fromIndex = 0;
  return stretches.map((sums, index) => {
    altM = altitudeOf(sums) ?? altM;
    fromIndex = points.indexOf(sums.from, fromIndex);
    return {
      distanceM: (index + 0.5) * stretchM,
      altM,
      speedKmh: kmhOver(sums.meters, sums.ms),
      fromIndex,
      toIndex: points.indexOf(sums.to, fromIndex),
    };
  });
}
