import { Command } from "commander";
import { inspectCommand } from "./commands/inspect";
import { runProgram } from "./program";

const program = new Command("ride").description(
  "Runs the app's own import, recorder and sync code. Prints JSON.",
);
program.addCommand(inspectCommand);

await runProgram(program);
