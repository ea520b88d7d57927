import fc from "fast-check";
import { sweepDamage, type DamageTally } from "./damagedStores";
import { failWriteAndJudge, FAILURES } from "./failingWrites";
import { killAndJudge, type Kill } from "./kills";
import { captureLog, cutLogAndJudge, type PowerCut } from "./powerCuts";
import { anyScenario, type Scenario } from "./scenario";
import { TestBench, type Witnessed } from "./testBench";
import { draw, trial } from "./trials";

const RUNS_PER_SCENARIO = 10;
const RUNS_PER_SWEEP_OF_WRITES = 250;

export const DISTURBANCES = ["kills", "writes", "power", "damage"] as const;
export type Disturbance = (typeof DISTURBANCES)[number];

export interface Tally {
  /** By how far the process had got. */
  kills: Record<Witnessed["stage"], number>;
  failedWrites: number;
  powerCuts: number;
  damage: DamageTally;
}

const anyShare = fc.nat(999_999).map((millionths) => millionths / 1e6);
const anyRun = fc.record<{ kill: Kill; cut: PowerCut }>({
  kill: fc.record({
    share: anyShare,
    delayMs: anyShare.map((share) => 3 * share ** 2),
    atTheEnd: fc.constantFrom(true, false, false, false),
  }),
  cut: fc.record({
    share: anyShare,
    filler: fc.constantFrom(null, null, 0, 0xa5),
  }),
});

async function sweepWrites(
  bench: TestBench,
  scenario: Scenario,
  tally: Tally,
): Promise<void> {
  const rehearsal = await bench.rehearse(scenario);
  for (let write = 0; write < rehearsal.writes; write++) {
    for (const failure of FAILURES) {
      await trial(
        { scenario, write, failure },
        failWriteAndJudge(bench, rehearsal, write, failure),
      );
      tally.failedWrites++;
    }
  }
}

/** Each run is one kill, one power cut and one seeded damage. Throws at the first broken promise. */
export async function runCrashCampaign(
  runs: number,
  seed: number,
  disturbances: readonly Disturbance[],
): Promise<Tally> {
  const tally: Tally = {
    kills: { riding: 0, ending: 0, ended: 0 },
    failedWrites: 0,
    powerCuts: 0,
    damage: { trials: 0, repairs: 0 },
  };
  if (disturbances.includes("damage"))
    tally.damage = await sweepDamage(runs, seed);
  if (disturbances.every((disturbance) => disturbance === "damage"))
    return tally;
  const scenarios = draw(
    anyScenario,
    Math.ceil(runs / RUNS_PER_SCENARIO),
    seed,
  );
  const plans = draw(anyRun, runs, seed);
  const bench = new TestBench();
  try {
    await bench.setUp();
    for (const scenario of scenarios) {
      const rehearsal = await bench.rehearse(scenario);
      const log = await captureLog(bench, rehearsal);
      for (const { kill, cut } of plans.splice(0, RUNS_PER_SCENARIO)) {
        if (disturbances.includes("kills"))
          tally.kills[
            await trial(
              { scenario, kill },
              killAndJudge(bench, rehearsal, kill),
            )
          ]++;
        if (!disturbances.includes("power")) continue;
        await trial(
          { scenario, cut },
          cutLogAndJudge(bench, rehearsal, log, cut),
        );
        tally.powerCuts++;
      }
    }
    const sweeps = disturbances.includes("writes")
      ? Math.ceil(runs / RUNS_PER_SWEEP_OF_WRITES)
      : 0;
    for (const [index, scenario] of scenarios.slice(0, sweeps).entries())
      await sweepWrites(
        bench,
        { ...scenario, ending: index % 2 ? "discard" : "save" },
        tally,
      );
    return tally;
  } finally {
    bench.tearDown();
  }
}
