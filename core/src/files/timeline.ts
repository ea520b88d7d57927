import { lengthOf, metersBetween } from "../geo";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../time";
import type { TrackPoint } from "../track";
import { keepPoints, NO_TIME } from "./reading";

/** A few points this far in time from the others were written before the clock was set. */
const STRAY_MS = 12 * HOUR_MS;
const MAX_STRAY_POINTS = 5;
/** Time that runs back this far while the rider stays within reach is a clock step. */
const CLOCK_STEP_MS = MINUTE_MS;
const CLOCK_STEP_REACH_M = 100;

/** Times the points between the two ends of `stretch` as if ridden at one speed. */
function interpolateTimes(stretch: TrackPoint[]): TrackPoint[] {
  const startT = stretch[0].t;
  const ms = stretch[stretch.length - 1].t - startT;
  const lengthM = lengthOf(stretch) || 1;
  let meters = 0;
  return stretch.slice(1, -1).map((point, index) => {
    meters += metersBetween(stretch[index], point);
    return { ...point, t: startT + Math.round((ms * meters) / lengthM) };
  });
}

/** The points that have a time, or lie between two that do in one segment. */
export function withTimes(path: TrackPoint[]): TrackPoint[] {
  if (path.every(({ t }) => t !== NO_TIME)) return path;
  const points = [...path];
  let lastTimed = -1;
  path.forEach(({ t, afterPause }, index) => {
    if (afterPause) lastTimed = -1;
    if (t === NO_TIME) return;
    if (lastTimed >= 0 && index - lastTimed > 1) {
      interpolateTimes(path.slice(lastTimed, index + 1)).forEach(
        (point, offset) => (points[lastTimed + 1 + offset] = point),
      );
    }
    lastTimed = index;
  });
  return keepPoints(points, (point) => (point.t === NO_TIME ? null : point));
}

export function splitBefore(
  points: readonly TrackPoint[],
  startsRun: (point: TrackPoint, previous: TrackPoint) => boolean,
): TrackPoint[][] {
  const runs: TrackPoint[][] = [];
  for (let start = 0, end = 1; end <= points.length; end++) {
    if (end < points.length && !startsRun(points[end], points[end - 1]))
      continue;
    runs.push(points.slice(start, end));
    start = end;
  }
  return runs;
}

function withoutStrayTimes(points: TrackPoint[]): TrackPoint[] {
  const runs = splitBefore(
    points,
    (point, previous) => Math.abs(point.t - previous.t) > STRAY_MS,
  );
  const strays = new Set(
    runs.filter((run) => run.length <= MAX_STRAY_POINTS).flat(),
  );
  return strays.size > 0 && strays.size < points.length / 2
    ? keepPoints(points, (point) => (strays.has(point) ? null : point))
    : points;
}

function withSegmentsInOrder(points: TrackPoint[]): TrackPoint[] {
  const goesBack = ({ t, afterPause }: TrackPoint, index: number): boolean =>
    afterPause && t < points[index - 1]?.t;
  if (!points.some(goesBack)) return points;
  return splitBefore(points, (point) => point.afterPause)
    .sort((a, b) => a[0].t - b[0].t)
    .flatMap(([first, ...rest]) => [{ ...first, afterPause: true }, ...rest]);
}

/** Gives strictly increasing times, and loses no part of the ride to a wrong clock. */
export function inTimeOrder(points: TrackPoint[]): TrackPoint[] {
  let last: TrackPoint | undefined;
  let previousT = 0;
  let shiftMs = 0;
  return keepPoints(withSegmentsInOrder(withoutStrayTimes(points)), (point) => {
    const stepsBack = previousT - point.t >= CLOCK_STEP_MS;
    previousT = point.t;
    if (
      last &&
      stepsBack &&
      !point.afterPause &&
      metersBetween(last, point) <= CLOCK_STEP_REACH_M
    ) {
      shiftMs = last.t + SECOND_MS - point.t;
    }
    const t = point.t + shiftMs;
    if (last && t <= last.t) return null;
    last = shiftMs === 0 ? point : { ...point, t };
    return last;
  });
}
