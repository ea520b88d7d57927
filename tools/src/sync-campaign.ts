import { Command } from "commander";
import { positiveNumber, printJson, runProgram } from "./program";
import { inMemoryStorage, runSyncCampaign } from "./syncCampaign/campaign";

await runProgram(
  new Command("test:sync")
    .option("--runs <count>", "scenarios to play", positiveNumber, 1000)
    .option("--seed <number>", "replays a campaign", Number, Date.now() % 1e9)
    .action(async ({ runs, seed }: { runs: number; seed: number }) => {
      await runSyncCampaign(runs, seed, inMemoryStorage);
      printJson({ runs, seed, failures: 0 });
    }),
);
