import { MAX_FILE_BYTES } from "@ride-tracker/core/files";
import { createReadStream, existsSync, statSync } from "node:fs";
import { buffer } from "node:stream/consumers";

/** Reads at most one byte past the limit, since a pipe has no size to refuse it by. */
export async function readRideFileAt(path: string): Promise<Uint8Array> {
  if (!existsSync(path) || statSync(path).isDirectory())
    throw new Error(`There is no file at ${path}.`);
  return buffer(createReadStream(path, { end: MAX_FILE_BYTES }));
}

export function warnIfCutOff({ cutOff }: { cutOff: boolean }): void {
  if (cutOff)
    console.error("File is cut off or damaged; this is the readable part.");
}
