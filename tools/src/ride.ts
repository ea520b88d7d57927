import { Command } from "commander";
import { inspectCommand } from "./commands/inspect";
import { listCommand } from "./commands/list";
import { replayCommand } from "./commands/replay";
import { syncCommand } from "./commands/sync";
import { runProgram } from "./program";

const program = new Command("ride").description(
  "Runs the app's own import, recorder and sync code. Prints JSON.",
);
program.addCommand(inspectCommand);
program.addCommand(replayCommand);
program.addCommand(listCommand);
program.addCommand(syncCommand);

await runProgram(program);
