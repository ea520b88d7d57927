import { makeTemporaryFolder } from "@ride-tracker/tools/temporaryFolder";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { onTestFinished } from "vitest";

/** A folder that is removed when the running test ends. */
export function temporaryDir() {
  const { path, remove } = makeTemporaryFolder();
  onTestFinished(remove);
  return path;
}

export function temporaryFile(name: string, content: string | Uint8Array = "") {
  const path = join(temporaryDir(), name);
  writeFileSync(path, content);
  return path;
}
