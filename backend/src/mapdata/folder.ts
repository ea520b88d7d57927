import { boundsSchema } from "@ride-tracker/core/contract";
import { readdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { z } from "zod";

// DATA_DIR/regions holds a folder for each build, and a file that names the one in use.
// A build changes that file last, in one step, so it never disturbs a running server.

const POINTER_FILE = "current.json";
const pointerSchema = z.object({ id: z.uuid(), bounds: boundsSchema });
type Pointer = z.infer<typeof pointerSchema>;

export interface Region extends Pointer {
  directory: string;
  /** The address index, one JSON entry a line. */
  placesFile: string;
  /** The base map: an SQLite table of gzipped vector tiles. */
  tilesFile: string;
}

export const regionsDir = (dataDir: string): string => join(dataDir, "regions");

export function regionAt(dataDir: string, pointer: Pointer): Region {
  const directory = join(regionsDir(dataDir), pointer.id);
  return {
    ...pointer,
    directory,
    placesFile: join(directory, "places.jsonl"),
    tilesFile: join(directory, "tiles.db"),
  };
}

export async function readCurrentRegion(
  dataDir: string,
): Promise<Region | null> {
  try {
    const json = await readFile(
      join(regionsDir(dataDir), POINTER_FILE),
      "utf8",
    );
    return regionAt(dataDir, pointerSchema.parse(JSON.parse(json)));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === "ENOENT") return null;
    throw error;
  }
}

export async function makeCurrent(
  dataDir: string,
  { id, bounds, directory }: Region,
): Promise<void> {
  const unfinished = join(directory, POINTER_FILE);
  await writeFile(unfinished, JSON.stringify({ id, bounds }), { flush: true });
  await rename(unfinished, join(regionsDir(dataDir), POINTER_FILE));
}

/** Removes replaced regions, and what failed or interrupted builds left. */
export async function removeUnusedRegions(dataDir: string): Promise<void> {
  const current = await readCurrentRegion(dataDir);
  for (const name of await readdir(regionsDir(dataDir))) {
    if (name === current?.id || !z.uuid().safeParse(name).success) continue;
    await rm(join(regionsDir(dataDir), name), { recursive: true, force: true });
  }
}
