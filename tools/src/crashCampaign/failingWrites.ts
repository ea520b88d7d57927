import assert from "node:assert/strict";
import { openSqlite } from "../sqlite";
import { beforeEachWrite, endRide, rideToFinish } from "./scenario";
import {
  openUnsynced,
  type Rehearsal,
  type TestBench,
  type Witnessed,
} from "./testBench";

/**
 * `once`: that write alone fails. `untilRetry`: so does every later one, until the rider
 * makes room and tries Save again. `untilKilled`: the disk stays full until the app dies.
 */
export const FAILURES = ["once", "untilRetry", "untilKilled"] as const;
export type Failure = (typeof FAILURES)[number];

export async function failWriteAndJudge(
  bench: TestBench,
  rehearsal: Rehearsal,
  failingWrite: number,
  failure: Failure,
): Promise<void> {
  const { scenario } = rehearsal;
  const file = bench.freshStore();
  let repaired = false;
  const recorder = await openUnsynced(
    beforeEachWrite(openSqlite(file), (write) => {
      const fails =
        failure === "once" ? write === failingWrite : write >= failingWrite;
      if (fails && !repaired) throw new Error("database or disk is full");
    }),
  );
  // No bound on what is lost holds while nothing can be written, so `fed` stays 0.
  const witnessed: Witnessed = { fed: 0, committed: null, stage: "riding" };
  let told = false;
  recorder.subscribe((event) => {
    told ||= recorder.storageFailing;
    if (event === "committed")
      witnessed.committed = recorder.ride()?.pointCount ?? 0;
  });
  const end = async (): Promise<void> => {
    await endRide(recorder, scenario.ending);
    witnessed.stage = "ended";
  };

  await rideToFinish(recorder, scenario);
  assert(
    told === failingWrite < rehearsal.writesToFinish,
    "The rider was not told of a failed write.",
  );
  await end().catch(() => undefined);
  repaired = true;
  if (failure !== "untilKilled") await end();
  await recorder.store.close();
  await bench.judge(file, rehearsal, witnessed);
}
