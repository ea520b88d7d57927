import { metersBetween, type Position } from "../geo";
import { kmhOver, MINUTE_MS, SECOND_MS } from "../ride";
import type { TrackPoint } from "../track";

/** More than a phone's map can show, and few enough to draw at once. */
const MAX_STEPS = 2000;
/** Over less time, GPS drift would colour the line. */
const MIN_STEP_MS = 5 * SECOND_MS;
const BREAK_AFTER_MS = 10 * MINUTE_MS;
const PROFILE_SAMPLES = 101;
/** Stops and sprints lie outside the scale, or they would flatten the rest. */
const SCALE_MARGIN = 0.05;

/** An unbroken stretch. `kmh[i]` is the speed from `points[i]` to the next. */
export interface SketchPiece {
  points: Position[];
  kmh: number[];
}

/** What a ride's map and chart draw, at a size that does not grow with the ride. */
export interface RideSketch {
  pieces: SketchPiece[];
  /** `null` if the rider went nowhere. */
  speedScale: { slowKmh: number; fastKmh: number } | null;
  /** Heights at even steps from start to end; `null` if not measured. */
  altitudesM: number[] | null;
}

interface Height {
  atM: number;
  altM: number;
}

function thinnedPieces(track: readonly TrackPoint[]): TrackPoint[][] {
  const stride = Math.ceil(track.length / MAX_STEPS);
  const pieces: TrackPoint[][] = [];
  let keptAt = 0;
  let startsPiece = true;
  for (let index = 0; index < track.length; index++) {
    const point = track[index];
    const next: TrackPoint | undefined = track[index + 1];
    const endsPiece: boolean =
      !next || next.afterPause || next.t - point.t > BREAK_AFTER_MS;
    const isDue =
      index - keptAt >= stride && point.t - track[keptAt].t >= MIN_STEP_MS;
    if (startsPiece) pieces.push([]);
    if (startsPiece || endsPiece || isDue) {
      pieces[pieces.length - 1].push(point);
      keptAt = index;
    }
    startsPiece = endsPiece;
  }
  return pieces;
}

function evenAltitudes(heights: Height[], totalM: number): number[] | null {
  if (heights.length < 2 || totalM === 0) return null;
  let next = 1;
  return Array.from({ length: PROFILE_SAMPLES }, (_, sample) => {
    const atM = (totalM * sample) / (PROFILE_SAMPLES - 1);
    while (next < heights.length - 1 && heights[next].atM < atM) next++;
    const [from, to] = [heights[next - 1], heights[next]];
    if (atM <= from.atM) return from.altM;
    if (atM >= to.atM) return to.altM;
    const share = (atM - from.atM) / (to.atM - from.atM);
    return from.altM + (to.altM - from.altM) * share;
  });
}

/** Weighed by distance, as the map shows them: a long stop takes up no line. */
function speedScaleOf(
  steps: { meters: number; kmh: number }[],
  totalM: number,
): RideSketch["speedScale"] {
  if (totalM === 0) return null;
  const bySpeed = [...steps].sort((a, b) => a.kmh - b.kmh);
  const speedAt = (share: number): number => {
    let left = totalM * share;
    return bySpeed.find(({ meters }) => (left -= meters) <= 0)?.kmh ?? 0;
  };
  return { slowKmh: speedAt(SCALE_MARGIN), fastKmh: speedAt(1 - SCALE_MARGIN) };
}

export function sketchRide(track: readonly TrackPoint[]): RideSketch {
  const steps: { meters: number; kmh: number }[] = [];
  const heights: Height[] = [];
  let totalM = 0;
  const pieces = thinnedPieces(track).map((points): SketchPiece => {
    const firstStep = steps.length;
    points.forEach((point, index) => {
      if (index > 0) {
        const from = points[index - 1];
        const meters = metersBetween(from, point);
        steps.push({ meters, kmh: kmhOver(meters, point.t - from.t) });
        totalM += meters;
      }
      if (point.altM !== null) heights.push({ atM: totalM, altM: point.altM });
    });
    return {
      points: points.map(({ lat, lon }) => ({ lat, lon })),
      kmh: steps.slice(firstStep).map(({ kmh }) => kmh),
    };
  });
  return {
    pieces,
    speedScale: speedScaleOf(steps, totalM),
    altitudesM: evenAltitudes(heights, totalM),
  };
}
