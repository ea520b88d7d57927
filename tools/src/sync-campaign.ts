import {
  buildApp,
  openMemoryDatabase,
  readConfig,
} from "@ride-tracker/backend";
import {
  campaignCommand,
  runCampaign,
  type CampaignOptions,
} from "./campaignCommand";
import { printJson } from "./program";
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

await runCampaign(
  campaignCommand("test:sync", "scenarios to play").action(
    async ({ runs, seed }: CampaignOptions) => {
      const runsOnSql = Math.ceil(runs * SHARE_ON_SQL);
      await runSyncCampaign(runs, seed, inMemoryStorage);
      await playOnSql(runsOnSql, seed);
      printJson({ runs, runsOnSql, seed, failures: 0 });
    },
  ),
);
