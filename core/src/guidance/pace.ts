/** The ride's own totals at some moment. */
export interface RideTotals {
  distanceM: number;
  movingSec: number;
}

const WINDOW_SEC = 300;
const SAMPLE_EVERY_SEC = 10;

/** Keeps samples of the last five minutes of moving, so that a rest does not erase the pace. */
export function samplePace(
  samples: RideTotals[],
  now: RideTotals,
): RideTotals[] {
  const { distanceM, movingSec } = now;
  const last = samples.at(-1);
  if (last && movingSec - last.movingSec < SAMPLE_EVERY_SEC) return samples;
  const all = [...samples, { distanceM, movingSec }];
  const firstInside = all.findIndex(
    (sample) => movingSec - sample.movingSec < WINDOW_SEC,
  );
  return all.slice(Math.max(0, firstInside - 1));
}

/** Meters per second; `null` until the rider has moved for a few seconds. */
export function rollingSpeed(samples: readonly RideTotals[]): number | null {
  if (samples.length < 2) return null;
  const [first, last] = [samples[0], samples[samples.length - 1]];
  const meters = last.distanceM - first.distanceM;
  return meters > 0 ? meters / (last.movingSec - first.movingSec) : null;
}
