import type { Recorder } from "@ride-tracker/core/recorder";
import type { TrackPoint } from "@ride-tracker/core/track";
import { setTimeout as sleep } from "node:timers/promises";

/** The phone's clock at each point: the file's, except that a repeated point is a late delivery. */
function deliveryTimes(points: readonly TrackPoint[]): number[] {
  const seen = new Set<string>();
  let clock = 0;
  return points.map(({ t, lat, lon }) => {
    const key = `${t} ${lat} ${lon}`;
    if (!seen.has(key)) clock = t;
    seen.add(key);
    return clock;
  });
}

/** Returns a wait for each stretch of ride time, which does not drift however short they are. */
function pacer(rate: number): (rideMs: number) => Promise<void> {
  let due = performance.now();
  return async (rideMs) => {
    due += rideMs / rate;
    if (due - performance.now() >= 1) await sleep(due - performance.now());
  };
}

/** A repair that has lost the ride's state knows only its points, and not how many fixes came. */
function nextIndex(recorder: Recorder, points: readonly TrackPoint[]): number {
  const { fixCount = 0, lastPoint } = recorder.ride() ?? {};
  const last = points.findIndex(
    ({ t, lat, lon }) =>
      t === lastPoint?.t && lat === lastPoint.lat && lon === lastPoint.lon,
  );
  return Math.max(fixCount, last + 1);
}

export interface FeedOptions {
  /** Times real time; by default as fast as possible. */
  rate?: number;
}

/** Rides the points that the recorder's ride has not had yet, pauses included, and stops. */
export async function feedPoints(
  recorder: Recorder,
  points: readonly TrackPoint[],
  { rate = Infinity }: FeedOptions = {},
): Promise<void> {
  const clock = deliveryTimes(points);
  const wait = pacer(rate);
  for (
    let index = nextIndex(recorder, points);
    index < points.length;
    index++
  ) {
    const point = points[index];
    const before = clock[Math.max(index - 1, 0)];
    const paused = point.afterPause && index > 0;
    if (paused) await recorder.pause(before);
    // A stray time in the file must not hold the replay up for a day.
    const next = clock[index + 1] ?? clock[index];
    await wait(Math.max(0, Math.min(clock[index], next) - before));
    if (paused) await recorder.resume(clock[index]);
    await recorder.receive([point], clock[index]);
  }
  await recorder.stop(clock[points.length - 1]);
}
