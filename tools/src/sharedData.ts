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
