import {
  sampleFix,
  type LiveRide,
  type Recorder,
} from "@ride-tracker/core/recorder";
import { HOUR_MS, SECOND_MS } from "@ride-tracker/core/time";

const TICK_MS = 250;
/** Twenty times as fast as life. */
const FIXES_PER_TICK = 5;
/** It starts now, to wear a part fitted a minute ago, and slows to real time once it is this far ahead. */
const MAX_LEAD_MS = HOUR_MS;

let timer: ReturnType<typeof setInterval> | undefined;

const playedTo = (ride: LiveRide): number =>
  ride.startedAt + ride.fixCount * SECOND_MS;

/** The present, as the recorder's ride knows it. */
export function rideClock(recorder: Recorder | null): number {
  const ride = recorder?.ride();
  return ride?.simulated ? playedTo(ride) : Date.now();
}

async function playNext(recorder: Recorder): Promise<void> {
  const ride = recorder.ride();
  if (!ride?.simulated || ride.status !== "recording") return;
  const fixes = Array.from({ length: FIXES_PER_TICK }, (_, index) =>
    sampleFix(ride.startedAt, ride.fixCount + 1 + index),
  ).filter(({ t }) => t <= Date.now() + MAX_LEAD_MS);
  if (fixes.length > 0)
    await recorder.receive(fixes, fixes[fixes.length - 1].t);
}

/** Feeds this recorder the sample ride, from where it had got to. `null` stops. */
export function simulateInto(recorder: Recorder | null): void {
  clearInterval(timer);
  if (!recorder) return;
  let busy = false;
  timer = setInterval(() => {
    if (busy) return;
    busy = true;
    void playNext(recorder).finally(() => (busy = false));
  }, TICK_MS);
}
