import { sampleFix, type Recorder } from "@ride-tracker/core/recorder";
import { HOUR_MS, SECOND_MS } from "@ride-tracker/core/ride";
import type { SqlDriver } from "@ride-tracker/core/store";
import { toTrackPoint, type TrackPoint } from "@ride-tracker/core/track";
import fc from "fast-check";
import { feedPoints } from "../replay/feed";

const START = Date.UTC(2026, 5, 6, 8);
const SAMPLE_FROM_SEC = 150;
export const RIDE_ID = "7d1c1a52-3f0e-4b7a-9c55-0b6f4e2d8a10";

/** A short ride with a stop at a junction. Each number is the second at which something happens. */
export interface Scenario {
  seconds: number;
  pauseAt: number;
  jumpAt: number;
  clockStepAt: number;
  clockStepMs: number;
  ending: "save" | "discard";
}

const someSecond = fc.integer({ min: 1, max: 150 });

export const anyScenario: fc.Arbitrary<Scenario> = fc.record({
  seconds: fc.integer({ min: 160, max: 240 }),
  pauseAt: someSecond,
  jumpAt: someSecond,
  clockStepAt: someSecond,
  clockStepMs: fc.constantFrom(0, -HOUR_MS, -20 * SECOND_MS, HOUR_MS),
  ending: fc.constantFrom("save", "save", "save", "discard"),
});

function pointsOf(scenario: Scenario): TrackPoint[] {
  return Array.from({ length: scenario.seconds }, (_, index) => {
    const second = index + (index >= scenario.pauseAt ? 15 : 0);
    const fix = sampleFix(START, SAMPLE_FROM_SEC + second);
    return toTrackPoint({
      ...fix,
      t: fix.t + (index >= scenario.clockStepAt ? scenario.clockStepMs : 0),
      lat: fix.lat + (index === scenario.jumpAt ? 0.05 : 0),
      afterPause: index === scenario.pauseAt,
    }) as TrackPoint;
  });
}

/** Rides whatever is left of the scenario, up to Finish. */
export async function rideToFinish(
  recorder: Recorder,
  scenario: Scenario,
  afterPoint?: (index: number) => void,
): Promise<void> {
  const points = pointsOf(scenario);
  await recorder.start({ id: RIDE_ID, at: points[0].t });
  await feedPoints(recorder, points, { afterPoint });
}

export async function endRide(
  recorder: Recorder,
  ending: Scenario["ending"],
): Promise<void> {
  if (ending === "save") await recorder.save({ name: "Interrupted" });
  else await recorder.discard();
}

/** Calls `before` ahead of each statement that writes, with its number from 0. */
export function beforeEachWrite(
  driver: SqlDriver,
  before: (write: number) => void,
): SqlDriver {
  let writes = 0;
  return {
    ...driver,
    async exec(statements) {
      if (!/PRAGMA|ROLLBACK/.test(statements)) before(writes++);
      return driver.exec(statements);
    },
    async run(statement, params) {
      before(writes++);
      return driver.run(statement, params);
    },
  };
}
