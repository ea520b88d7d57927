import {
  addPoint,
  rideFigures,
  startMetrics,
  type MetricsState,
} from "../ride";
import type { TrackPoint } from "../track";
import {
  noteHalt,
  notePosition,
  startStops,
  type Ending,
  type Stops,
} from "./longStops";

/** Fixes that cease for this long may mean that the rider has gone indoors. */
const SILENCE_MS = 30_000;

/** What follows from a ride's points alone, kept up as they come. Plain JSON of bounded size. */
export interface Summary {
  pointCount: number;
  lastPoint: TrackPoint | null;
  metrics: MetricsState;
  stops: Stops;
}

export function startSummary(): Summary {
  return {
    pointCount: 0,
    lastPoint: null,
    metrics: startMetrics(),
    stops: startStops(),
  };
}

/** The ride if it ended at its last point. */
export function endingOf({ metrics }: Summary, weightKg?: number): Ending {
  const { splits, ...figures } = rideFigures(metrics, [], weightKg);
  return { t: metrics.endedAt ?? 0, figures, skipped: metrics.motion.skipped };
}

/** Takes the ride's next point, and changes `summary`. */
export function summarize(
  summary: Summary,
  point: TrackPoint,
  weightKg?: number,
): void {
  const { lastPoint, metrics, stops } = summary;
  const ending = (): Ending => endingOf(summary, weightKg);
  if (lastPoint && point.t - lastPoint.t >= SILENCE_MS)
    noteHalt(stops, lastPoint, ending);
  const wasStanding = metrics.motion.standstill !== null;
  const { movingMs } = metrics.totals;
  addPoint(metrics, point);
  summary.pointCount++;
  summary.lastPoint = point;
  notePosition(stops, point, point.t - (metrics.totals.movingMs - movingMs));
  if (metrics.motion.standstill && !(wasStanding && stops.current))
    noteHalt(stops, point, ending);
}
