import { Command } from "commander";
import { exportCommand } from "./commands/export";
import { importCommand } from "./commands/import";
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
program.addCommand(importCommand);
program.addCommand(exportCommand);
program.addCommand(listCommand);
program.addCommand(syncCommand);

await runProgram(program);
