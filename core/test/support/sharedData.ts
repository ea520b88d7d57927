import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";

// Real rides and map extracts live beside the checkout; tests that need them skip without.
const directory = new URL("../../../../shared/", import.meta.url);

export const hasSharedData = existsSync(new URL("rides", directory));

export function sharedPath(relative) {
  return fileURLToPath(new URL(relative, directory));
}
