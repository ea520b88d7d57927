import { existsSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

const RIDES_DIR =
  process.env.RIDES_DIR ??
  fileURLToPath(new URL("../../../shared/rides", import.meta.url));

/** Real ride files for benchmarks. They are not part of the project, so there may be none. */
export function realRideFiles(extension: ".fit" | ".gpx"): string[] {
  if (!existsSync(RIDES_DIR)) return [];
  return readdirSync(RIDES_DIR)
    .filter((name) => name.toLowerCase().endsWith(extension))
    .map((name) => join(RIDES_DIR, name));
}

/** A small OpenStreetMap extract, and a place in it. */
export function realRegion(): { file: string; start: [number, number] } | null {
  const file = join(RIDES_DIR, "../osm/north-bayreuth.osm.pbf");
  return existsSync(file) ? { file, start: [50.02, 11.5] } : null;
}
