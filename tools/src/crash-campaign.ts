import { Option } from "commander";
import {
  campaignCommand,
  runCampaign,
  type CampaignOptions,
} from "./campaignCommand";
import {
  DISTURBANCES,
  runCrashCampaign,
  type Disturbance,
} from "./crashCampaign/campaign";
import { recordUntilKilled } from "./crashCampaign/kills";
import { printJson } from "./program";

interface Options extends CampaignOptions {
  only?: Disturbance[];
  victim?: string;
}

await runCampaign(
  campaignCommand(
    "test:crash",
    "kills, and as many power cuts and seeded damages",
  )
    .addOption(new Option("--only <disturbances...>").choices(DISTURBANCES))
    .addOption(new Option("--victim <orders>").hideHelp())
    .action(async ({ runs, seed, only, victim }: Options) => {
      if (victim) return recordUntilKilled(JSON.parse(victim));
      console.error(`Seed ${seed}`);
      const tally = await runCrashCampaign(runs, seed, only ?? DISTURBANCES);
      printJson({ runs, seed, ...tally, failures: 0 });
    }),
);
