import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { readConfig } from "./config/config";
import { buildRegion } from "./mapdata/build";

const USAGE = "Usage: npm run region -- FILE.osm.pbf [--elevation DIR]";

/** npm runs scripts in the project's root; paths are meant from where it was called. */
const fromCaller = (path: string): string =>
  resolve(process.env.INIT_CWD ?? "", path);

async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { elevation: { type: "string" } },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const { dataDir } = readConfig({ DATA_DIR: process.env.DATA_DIR });
  await buildRegion({
    dataDir,
    extract: fromCaller(positionals[0]),
    elevationDir: values.elevation && fromCaller(values.elevation),
    report: (line) => console.log(line),
  });
  console.log(
    `The region is installed in ${dataDir} (${process.uptime().toFixed(1)} s). A running server needs no restart.`,
  );
}

await main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
