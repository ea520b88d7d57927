import { checkFileSize } from "@ride-tracker/core/files";
import { readFileSync, statSync } from "node:fs";

export function readRideFileAt(path: string): Uint8Array {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats || stats.isDirectory())
    throw new Error(`There is no file at ${path}.`);
  checkFileSize(stats.size);
  return readFileSync(path);
}
