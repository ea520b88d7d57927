import { exitWithSentence } from "@ride-tracker/backend/system";
import { InvalidArgumentError, type Command } from "commander";

export function printJson(value: unknown): void {
  // Unlike a write to stdout, this minds no reader that has gone, such as `head`.
  console.log(JSON.stringify(value, null, 2));
}

export function positiveNumber(text: string): number {
  const value = Number(text);
  if (!(value > 0 && Number.isFinite(value))) {
    throw new InvalidArgumentError("It must be a number above 0.");
  }
  return value;
}

/** Commander says "error: option 'x' is invalid. It must be…". */
function asOneSentence(complaint: string): string {
  return complaint
    .replace(/^error: (.)/, (_, first: string) => first.toUpperCase())
    .replace(/\. ([A-Z])/, (_, first: string) => `: ${first.toLowerCase()}`);
}

export async function runProgram(
  program: Command,
  onFailure: (error: unknown) => void = exitWithSentence,
): Promise<void> {
  for (const command of [program, ...program.commands]) {
    command.showSuggestionAfterError(false).configureOutput({
      outputError: (complaint) => exitWithSentence(asOneSentence(complaint)),
    });
  }
  await program.parseAsync().catch(onFailure);
}
