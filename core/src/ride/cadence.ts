import type { TrackPoint } from "../track";
import { readingMs } from "./metrics";
import { forEachRiddenStep } from "./motion";
import { averageOf } from "./totals";

/** While pedaling, as bike computers give it: coasting is left out. */
export function averageCadence(points: readonly TrackPoint[]): number | null {
  if (!points.some(({ cadence }) => cadence)) return null;
  let sum = 0;
  let ms = 0;
  forEachRiddenStep(points, (_from, { cadence }, _meters, stepMs) => {
    if (!cadence) return;
    sum += cadence * readingMs(stepMs);
    ms += readingMs(stepMs);
  });
  return averageOf(sum, ms);
}
