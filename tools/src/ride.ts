import { Command } from "commander";
import { runProgram } from "./program";

const program = new Command("ride").description(
  "Runs the app's own import, recorder and sync code. Prints JSON.",
);

await runProgram(program);
