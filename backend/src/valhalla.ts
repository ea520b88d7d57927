import { existsSync } from "node:fs";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import defaults from "../valhalla/config.json";

export const NO_VALHALLA =
  "Valhalla is not installed. It is an optional package for Linux (x64, arm64) and macOS (arm64).";

/** The program that builds a graph; `null` where the optional package has no binaries. */
export function findGraphBuilder(): string | null {
  try {
    const main = createRequire(import.meta.url).resolve(
      "@valhallajs/valhallajs",
    );
    const { platform, arch } = process;
    const path = join(dirname(main), platform, arch, "valhalla_build_tiles");
    return existsSync(path) ? path : null;
  } catch {
    return null;
  }
}

/** Valhalla's settings for the region in `directory`. */
export function valhallaConfig(directory: string): object {
  return {
    ...defaults,
    mjolnir: { ...defaults.mjolnir, tile_dir: join(directory, "graph") },
    loki: {
      ...defaults.loki,
      service_defaults: {
        ...defaults.loki.service_defaults,
        mvt_cache_dir: join(directory, "tile-cache"),
      },
    },
  };
}
