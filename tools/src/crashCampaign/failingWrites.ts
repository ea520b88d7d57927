import assert from "node:assert/strict";
import { diskAt } from "../nodeDisk";
import { STORE_FILE } from "../nodeStore";
import { openRecorder } from "../openRecorder";
import { endRide, rideToFinish } from "./scenario";
import type { Rehearsal, TestBench, Witnessed } from "./testBench";
import { beforeEachWrite, withoutWaiting } from "./wrappedDrivers";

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
  const folder = bench.freshStore();
  let repaired = false;
  let storeFailed = false;
  const failing = beforeEachWrite((write, file) => {
    const fails =
      failure === "once" ? write === failingWrite : write >= failingWrite;
    if (!fails || repaired) return;
    storeFailed ||= file === STORE_FILE;
    throw new Error("database or disk is full");
  });
  const recorder = await openRecorder(
    diskAt(folder, (driver, file) => failing(withoutWaiting(driver), file)),
  );
  // No bound on what is lost holds while nothing can be written, so `fed` stays 0.
  const witnessed: Witnessed = { fed: 0, committed: null, stage: "riding" };
  let told = false;
  recorder.subscribe((event) => {
    told ||= recorder.storageFault !== null;
    if (event === "committed")
      witnessed.committed = recorder.ride()?.pointCount ?? 0;
  });
  const end = async (): Promise<void> => {
    await endRide(recorder, scenario.ending);
    witnessed.stage = "ended";
  };

  await rideToFinish(recorder, scenario);
  assert(told === storeFailed, "The rider was not told of a failed write.");
  await end().catch(() => undefined);
  repaired = true;
  if (failure !== "untilKilled") await end();
  await recorder.store.close();
  await bench.judge(folder, rehearsal, witnessed);
}
