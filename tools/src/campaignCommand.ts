import { Command, InvalidArgumentError } from "commander";
import { runProgram } from "./program";

export interface CampaignOptions {
  runs: number;
  seed: number;
}

const wholeFrom =
  (least: number) =>
  (text: string): number => {
    const value = Number(text);
    if (!Number.isSafeInteger(value) || value < least)
      throw new InvalidArgumentError(
        `It must be a whole number from ${least}.`,
      );
    return value;
  };

export function campaignCommand(name: string, whatRuns: string): Command {
  return new Command(name)
    .option("--runs <count>", whatRuns, wholeFrom(1), 1000)
    .option(
      "--seed <number>",
      "replays a campaign",
      wholeFrom(0),
      Date.now() % 1e9,
    );
}

/** A failure is a report of many lines, with the scenario that replays it. */
export function runCampaign(command: Command): Promise<void> {
  return runProgram(command, (error) => {
    console.error((error as Error).message);
    process.exitCode = 1;
  });
}
