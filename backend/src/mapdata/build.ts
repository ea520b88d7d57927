import { sum } from "@ride-tracker/core/numbers";
import { randomUUID } from "node:crypto";
import { createWriteStream } from "node:fs";
import { access, constants, mkdir, readdir, rm } from "node:fs/promises";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import { lockFile } from "../system";
import { findGraphBuilder, NO_VALHALLA } from "../valhalla";
import { buildBaseMap } from "./baseMap";
import { prepareElevation } from "./elevation";
import { readExtract } from "./extract";
import {
  makeCurrent,
  regionAt,
  regionsDir,
  removeUnusedRegions,
  type Region,
} from "./folder";
import { buildGazetteer } from "./gazetteer";
import { buildGraph } from "./graph";

export interface RegionBuild {
  dataDir: string;
  /** An `.osm.pbf` file. */
  extract: string;
  /** A folder of SRTM tiles. */
  elevationDir?: string;
  report: (line: string) => void;
}

async function buildAddressIndex({
  dataDir,
  extract,
  report,
}: RegionBuild): Promise<Region> {
  const { bounds, features } = await readExtract(extract).catch(
    (cause: Error) => {
      throw new Error(
        `${extract} could not be read as an .osm.pbf extract: ${cause instanceof TypeError ? "it is empty or cut off" : cause.message}.`,
        { cause },
      );
    },
  );
  const region = regionAt(dataDir, { id: randomUUID(), bounds });
  const entries = buildGazetteer(features);
  await mkdir(region.directory);
  await pipeline(function* () {
    for (const entry of entries) yield `${JSON.stringify(entry)}\n`;
  }, createWriteStream(region.placesFile));
  const houses = sum(entries.map((entry) => entry.houses.length));
  report(`${entries.length} streets and places, ${houses} house numbers`);
  return region;
}

async function buildAndInstall(
  build: RegionBuild,
  builder: string,
): Promise<void> {
  const { dataDir, extract, elevationDir, report } = build;
  const detail = (line: string): void => report(`    ${line}`);

  report("1/4 Reading streets, addresses and places");
  const region = await buildAddressIndex({ ...build, report: detail });

  report("2/4 Preparing elevation");
  const elevation = join(region.directory, "elevation");
  if (elevationDir)
    await prepareElevation(elevationDir, region.bounds, elevation, detail);
  else detail("no --elevation folder, so ascent will be unknown");

  report("3/4 Building the routing graph");
  await buildGraph({ builder, extract, elevation }, region.directory, detail);
  // The graph holds the heights of its roads.
  await rm(elevation, { recursive: true, force: true });

  report("4/4 Drawing the map");
  detail(`${await buildBaseMap(extract, region)} tiles`);
  await makeCurrent(dataDir, region);
}

/** Replaces the region in `dataDir`, or throws one sentence and leaves the old one in use. */
export async function buildRegion(build: RegionBuild): Promise<void> {
  const builder = findGraphBuilder();
  if (!builder) throw new Error(NO_VALHALLA);
  // A mistyped path is better found now than after minutes of work.
  await access(build.extract, constants.R_OK);
  if (build.elevationDir) await readdir(build.elevationDir);
  await mkdir(regionsDir(build.dataDir), { recursive: true });
  const unlock = lockFile(
    join(regionsDir(build.dataDir), "build.lock"),
    `Another region is being built in ${build.dataDir}.`,
  );
  try {
    await buildAndInstall(build, builder);
  } finally {
    await removeUnusedRegions(build.dataDir).finally(unlock);
  }
}
