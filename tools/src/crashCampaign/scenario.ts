import {
  sampleFix,
  type Fix,
  type Recorder,
} from "@ride-tracker/core/recorder";
import { HOUR_MS, SECOND_MS } from "@ride-tracker/core/time";
import fc from "fast-check";

const START = Date.UTC(2026, 5, 6, 8);
const SAMPLE_FROM_SEC = 150;
const PAUSE_SEC = 15;
/** After this many fixes, a commit has stored how the clocks relate. */
const FIXES_TO_SETTLE = 12;
export const RIDE_ID = "7d1c1a52-3f0e-4b7a-9c55-0b6f4e2d8a10";

/** A short ride with a stop at a junction. Each `…At` is the fix at which something happens. */
export interface Scenario {
  seconds: number;
  pauseAt: number;
  /** How long the rider goes on without Resume, before adding that to the ride. */
  forgetsFor: number;
  jumpAt: number;
  clockStepAt: number;
  clockStepMs: number;
  /** How far the phone's clock is ahead of the fixes'. */
  offsetMs: number;
  /** How many fixes the system queues and then delivers at once: in mid-ride, and at a relaunch. */
  backlogAt: number;
  backlog: number;
  ending: "save" | "discard";
}

const someSecond = fc.integer({ min: 1, max: 150 });

export const anyScenario: fc.Arbitrary<Scenario> = fc.record({
  seconds: fc.integer({ min: 220, max: 280 }),
  pauseAt: someSecond,
  forgetsFor: fc.constantFrom(0, 60),
  jumpAt: someSecond,
  clockStepAt: fc.integer({ min: 5, max: 150 }),
  clockStepMs: fc.constantFrom(0, -HOUR_MS, -20 * SECOND_MS, HOUR_MS),
  offsetMs: fc.oneof(
    fc.constant(0),
    fc.integer({ min: -150 * SECOND_MS, max: 150 * SECOND_MS }),
    fc.integer({ min: -24 * HOUR_MS, max: 24 * HOUR_MS }),
  ),
  backlogAt: fc.integer({ min: FIXES_TO_SETTLE, max: 200 }),
  backlog: fc.oneof(fc.constant(0), someSecond),
  ending: fc.constantFrom("save", "save", "save", "discard"),
});

function fixesOf(scenario: Scenario): Fix[] {
  return Array.from({ length: scenario.seconds }, (_, index) => {
    const second = index + (index >= scenario.pauseAt ? PAUSE_SEC : 0);
    const fix = sampleFix(START, SAMPLE_FROM_SEC + second);
    return {
      ...fix,
      t: fix.t + (index >= scenario.clockStepAt ? scenario.clockStepMs : 0),
      lat: fix.lat + (index === scenario.jumpAt ? 0.05 : 0),
    };
  });
}

/**
 * Delays the fixes from `from` on. A backlog ends before the rider's next command, and keeps
 * clear of a step back, which only fixes that come on time can tell from a repeat.
 */
function queueUp(clock: number[], from: number, scenario: Scenario): void {
  const { backlog, pauseAt, forgetsFor, seconds, clockStepAt } = scenario;
  const stepBackAt = scenario.clockStepMs < 0 ? clockStepAt : -Infinity;
  const ends = [pauseAt, pauseAt + forgetsFor, stepBackAt, seconds];
  const to = Math.min(from + backlog, ...ends.filter((at) => at > from));
  const inStep = from >= stepBackAt && from < stepBackAt + FIXES_TO_SETTLE;
  if (from >= FIXES_TO_SETTLE && !inStep && from < to)
    clock.fill(clock[to - 1], from, to);
}

/** Rides whatever is left of the scenario, up to Finish. Each command may be repeated. */
export async function rideToFinish(
  recorder: Recorder,
  scenario: Scenario,
  afterFix?: (index: number) => void,
): Promise<void> {
  const { pauseAt, forgetsFor, offsetMs } = scenario;
  const fixes = fixesOf(scenario);
  const takenAt = fixes.map(({ t }) => t + offsetMs);
  const first = recorder.ride()?.fixCount ?? 0;
  const deliveredAt = [...takenAt];
  queueUp(deliveredAt, scenario.backlogAt, scenario);
  queueUp(deliveredAt, first, scenario);

  await recorder.start({ id: RIDE_ID, at: takenAt[0] });
  for (let index = first; index < fixes.length; index++) {
    const at = takenAt[index];
    if (index === pauseAt) await recorder.pause(takenAt[index - 1]);
    if (index === pauseAt + forgetsFor) {
      for (const { from } of recorder.ride()?.waiting ?? [])
        await recorder.addWaiting(from, at);
      await recorder.resume(at);
    }
    // The rider opens the app, and its backlog follows.
    if (index === first && first > 0) recorder.offer(deliveredAt[index]);
    await recorder.receive([fixes[index]], deliveredAt[index]);
    const answers = recorder.isOnOffer && deliveredAt[index] === at;
    if (answers && recorder.ride()?.status === "recording")
      await recorder.resume(at);
    afterFix?.(index);
  }
  await recorder.stop(takenAt[fixes.length - 1]);
}

export async function endRide(
  recorder: Recorder,
  ending: Scenario["ending"],
): Promise<void> {
  if (ending === "save") await recorder.save({ name: "Interrupted" });
  else await recorder.discard();
}
