import { spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";
import { onTestFinished } from "vitest";

export { bundleProgram } from "../../../scripts/bundle.js";

/** A process that is killed when the running test ends. */
export function launch(
  command: string,
  args: string[],
  options: SpawnOptions = {},
) {
  const child = spawn(command, args, options);
  const output = { stdout: "", stderr: "" };
  for (const name of ["stdout", "stderr"])
    child[name]
      .setEncoding("utf8")
      .on("data", (text) => (output[name] += text));
  const exited = once(child, "close").then(([status]) => status);
  const stop = (signal: NodeJS.Signals) => {
    child.kill(signal);
    return exited;
  };
  onTestFinished(() => stop("SIGKILL"));
  return { child, output, exited, stop };
}

export async function runToEnd(...what: Parameters<typeof launch>) {
  const { output, exited } = launch(...what);
  const status = await exited;
  return { status, ...output };
}
