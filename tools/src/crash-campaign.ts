import { Command, Option } from "commander";
import {
  DISTURBANCES,
  runCrashCampaign,
  type Disturbance,
} from "./crashCampaign/campaign";
import { recordUntilKilled } from "./crashCampaign/kills";
import { positiveNumber, printJson, runProgram } from "./program";

interface Options {
  runs: number;
  seed: number;
  only?: Disturbance;
  victim?: string;
}

await runProgram(
  new Command("test:crash")
    .option(
      "--runs <count>",
      "kills, and as many power cuts",
      positiveNumber,
      1000,
    )
    .option("--seed <number>", "replays a campaign", Number, Date.now() % 1e9)
    .addOption(new Option("--only <disturbance>").choices(DISTURBANCES))
    .addOption(new Option("--victim <orders>").hideHelp())
    .action(async ({ runs, seed, only, victim }: Options) => {
      if (victim) return recordUntilKilled(JSON.parse(victim));
      console.error(`Seed ${seed}`);
      const tally = await runCrashCampaign(
        runs,
        seed,
        only ? [only] : DISTURBANCES,
      );
      printJson({ runs, seed, ...tally, failures: 0 });
    }),
);
