import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { readConfig } from "./config/config";
import { buildRegion } from "./mapdata/build";
import { exitWithSentence } from "./system";

const USAGE = "Usage: npm run region -- FILE.osm.pbf [--elevation DIR]";

function readArguments(): { extract: string; elevationDir?: string } {
  try {
    const { positionals, values } = parseArgs({
      allowPositionals: true,
      options: { elevation: { type: "string" } },
    });
    if (positionals.length === 1)
      return {
        extract: resolve(positionals[0]),
        elevationDir: values.elevation && resolve(values.elevation),
      };
  } catch {
    // The usage says it better.
  }
  throw new Error(USAGE);
}

async function main(): Promise<void> {
  const sources = readArguments();
  const { dataDir } = readConfig({ DATA_DIR: process.env.DATA_DIR });
  await buildRegion({
    dataDir,
    ...sources,
    report: (line) => console.log(line),
  });
  console.log(
    `The region is installed in ${dataDir} (${process.uptime().toFixed(1)} s). A running server needs no restart.`,
  );
}

await main().catch(exitWithSentence);
