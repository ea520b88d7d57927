import type { Position } from "../geo";
import { breaksIn, rideSeries } from "../ride";
import type { ProfilePoint } from "../routes";
import type { TrackPoint } from "../track";

/** More than a phone's map can show, and few enough to draw at once. */
const MAX_STEPS = 2000;
const MAX_STRETCHES = 200;
/** Over less, GPS drift would colour the line. */
const MIN_STRETCH_M = 40;
/** Crawls and sprints lie outside the scale, or they would flatten the rest. */
const SCALE_MARGIN = 0.05;
/** So that a steady ride is drawn in one colour. */
const MIN_SCALE_KMH = 5;

/** An unbroken line. `kmh[i]` is the speed from `points[i]` to the next. */
export interface SketchPiece {
  points: Position[];
  kmh: number[];
}

export interface SpeedScale {
  slowKmh: number;
  fastKmh: number;
}

/** What a ride's map and chart draw, at a size that does not grow with the ride. */
export interface RideSketch {
  pieces: SketchPiece[];
  /** `null` if the rider went nowhere. */
  speedScale: SpeedScale | null;
  /** Empty if altitude was not measured. */
  profile: ProfilePoint[];
}

function piecesOf(
  track: readonly TrackPoint[],
  kmhAt: (index: number) => number,
): SketchPiece[] {
  const stride = Math.ceil(track.length / MAX_STEPS);
  const pieces: SketchPiece[] = [];
  const breaks = breaksIn(track);
  let startsPiece = true;
  track.forEach(({ lat, lon }, index) => {
    const next: TrackPoint | undefined = track[index + 1];
    const endsPiece = !next || breaks.has(next);
    if (startsPiece) {
      pieces.push({ points: [{ lat, lon }], kmh: [] });
    } else if (endsPiece || index % stride === 0) {
      const piece = pieces[pieces.length - 1];
      piece.points.push({ lat, lon });
      piece.kmh.push(kmhAt(index));
    }
    startsPiece = endsPiece;
  });
  return pieces;
}

function speedScaleOf(speeds: number[]): SpeedScale | null {
  if (speeds.length === 0) return null;
  const sorted = [...speeds].sort((a, b) => a - b);
  const margin = Math.floor(sorted.length * SCALE_MARGIN);
  const [slowKmh, fastKmh] = [
    sorted[margin],
    sorted[sorted.length - 1 - margin],
  ];
  return { slowKmh, fastKmh: Math.max(fastKmh, slowKmh + MIN_SCALE_KMH) };
}

export function sketchRide(
  track: readonly TrackPoint[],
  distanceM: number,
): RideSketch {
  const count = Math.min(MAX_STRETCHES, Math.ceil(distanceM / MIN_STRETCH_M));
  const stretches = rideSeries(track, distanceM, count);
  let reached = 0;
  const kmhAt = (index: number): number => {
    while (reached < stretches.length - 1 && stretches[reached].toIndex < index)
      reached++;
    return stretches[reached]?.speedKmh ?? 0;
  };
  return {
    pieces: piecesOf(track, kmhAt),
    speedScale: speedScaleOf(stretches.map(({ speedKmh }) => speedKmh)),
    // Spread from 0 to the full distance, so that the axis reads as the ride does.
    profile: stretches.flatMap(({ altM }, index) =>
      altM === null || stretches.length < 2
        ? []
        : [{ distanceM: (distanceM * index) / (stretches.length - 1), altM }],
    ),
  };
}
