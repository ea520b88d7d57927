import { spawn } from "node:child_process";
import { once } from "node:events";
import { readSync, writeSync } from "node:fs";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import { diskAt } from "../nodeDisk";
import { openRecorder } from "../openRecorder";
import { endRide, rideToFinish, type Scenario } from "./scenario";
import type { Rehearsal, TestBench, Witnessed } from "./testBench";
import { beforeEachWrite } from "./wrappedDrivers";

const READY = "ready";

export interface VictimOrders {
  folder: string;
  scenario: Scenario;
  /** The process reports when it gets to this write, so that the kill cannot miss the ride. */
  readyAtWrite: number;
}

/** Runs in the process that gets killed. Its reports are unbuffered, so none dies with it. */
export async function recordUntilKilled({
  folder,
  scenario,
  readyAtWrite,
}: VictimOrders): Promise<void> {
  const report = (news: Partial<Witnessed> | typeof READY): void =>
    void writeSync(1, `${JSON.stringify(news)}\n`);
  const meetKiller = (): void => {
    report(READY);
    readSync(0, Buffer.alloc(1));
  };
  const recorder = await openRecorder(
    diskAt(
      folder,
      beforeEachWrite((write) => write === readyAtWrite && meetKiller()),
    ),
  );
  recorder.subscribe((event) => {
    if (event === "committed")
      report({ committed: recorder.ride()?.pointCount });
  });
  await rideToFinish(recorder, scenario, (index) => report({ fed: index + 1 }));
  report({ stage: "ending" });
  await endRide(recorder, scenario.ending);
  report({ stage: "ended" });
  meetKiller();
  readSync(0, Buffer.alloc(1));
}

export interface Kill {
  /** How far through the ride's writes, from 0 to 1, and how long after that. */
  share: number;
  delayMs: number;
  /** Aims at Stop, Save and Discard, which are a small part of a ride. */
  atTheEnd: boolean;
}

function writeToKillAt(
  { writes, writesToFinish }: Rehearsal,
  { share, atTheEnd }: Kill,
): number {
  const from = atTheEnd ? writesToFinish - 4 : 0;
  return from + Math.floor(share * (writes - from));
}

/** Sends SIGKILL to a real recording process, and judges its store. Returns how far it had got. */
export async function killAndJudge(
  bench: TestBench,
  rehearsal: Rehearsal,
  kill: Kill,
): Promise<Witnessed["stage"]> {
  const orders: VictimOrders = {
    folder: bench.freshStore(),
    scenario: rehearsal.scenario,
    readyAtWrite: writeToKillAt(rehearsal, kill),
  };
  const victim = spawn(
    process.execPath,
    [fileURLToPath(import.meta.url), "--victim", JSON.stringify(orders)],
    {
      stdio: ["pipe", "pipe", "inherit"],
    },
  );
  const closed = once(victim, "close");
  const witnessed: Witnessed = { fed: 0, committed: null, stage: "riding" };
  for await (const line of createInterface(victim.stdout)) {
    const news = JSON.parse(line) as Partial<Witnessed> | typeof READY;
    if (news !== READY) Object.assign(witnessed, news);
    else if (!victim.killed) {
      victim.stdin.write("\n");
      // Finer than a timer, so that kills also land inside a statement or its fsync.
      Atomics.wait(
        new Int32Array(new SharedArrayBuffer(4)),
        0,
        0,
        kill.delayMs,
      );
      victim.kill("SIGKILL");
    }
  }
  const [, signal] = await closed;
  if (signal !== "SIGKILL")
    throw new Error("The recording process ended by itself.");
  await bench.judge(orders.folder, rehearsal, witnessed);
  return witnessed.stage;
}
