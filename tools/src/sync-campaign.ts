import {
  buildApp,
  openMemoryDatabase,
  readConfig,
} from "@ride-tracker/backend";
import { Command } from "commander";
import { positiveNumber, printJson, runProgram } from "./program";
import { inMemoryStorage, runSyncCampaign } from "./syncCampaign/campaign";
import { postgresStorage } from "./syncCampaign/postgresStorage";

/** Scenarios take far longer on SQL, so only this share of them is played there as well. */
const SHARE_ON_SQL = 0.1;

async function playOnSql(runs: number, seed: number): Promise<void> {
  const db = await openMemoryDatabase();
  const app = await buildApp({ config: readConfig({}), db });
  try {
    await runSyncCampaign(runs, seed, () => postgresStorage(app.context));
  } finally {
    await app.close();
    await db.destroy();
  }
}

await runProgram(
  new Command("test:sync")
    .option("--runs <count>", "scenarios to play", positiveNumber, 1000)
    .option("--seed <number>", "replays a campaign", Number, Date.now() % 1e9)
    .action(async ({ runs, seed }: { runs: number; seed: number }) => {
      const runsOnSql = Math.ceil(runs * SHARE_ON_SQL);
      await runSyncCampaign(runs, seed, inMemoryStorage);
      await playOnSql(runsOnSql, seed);
      printJson({ runs, runsOnSql, seed, failures: 0 });
    }),
);
