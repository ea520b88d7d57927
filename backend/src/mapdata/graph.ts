import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { valhallaConfig } from "../valhalla";

/** The lines of Valhalla's log that open a long stage. */
const STAGES: [logged: string, shown: string][] = [
  ["Parsing ways", "reading roads"],
  ["Parsing nodes", "reading junctions"],
  ["Creating graph edges", "joining roads"],
  ["Enhancing local graph", "classifying roads"],
  ["Adding elevation", "adding heights"],
  ["Validating, finishing", "checking"],
];

export interface GraphSources {
  builder: string;
  extract: string;
  elevation: string;
}

/** Builds Valhalla's routing graph inside `directory`. */
export async function buildGraph(
  { builder, extract, elevation }: GraphSources,
  directory: string,
  report: (line: string) => void,
): Promise<void> {
  const config = {
    ...valhallaConfig(directory),
    logging: { type: "std_err", color: false },
    additional_data: { elevation },
  };
  const child = spawn(
    builder,
    ["--inline-config", JSON.stringify(config), extract],
    { stdio: ["ignore", "ignore", "pipe"] },
  );
  let lastLine = "";
  createInterface(child.stderr).on("line", (line) => {
    lastLine = line.trim() || lastLine;
    const stage = STAGES.find(([logged]) => line.includes(logged));
    if (stage) report(stage[1]);
  });
  const [status, signal] = await once(child, "close");
  if (status !== 0)
    throw new Error(
      `Valhalla could not build the graph (${signal ?? `status ${status}`}): ${lastLine}`,
    );
}
