import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const BROWSER_NAMES = ["chromium", "chromium-browser", "google-chrome"];

export const CHROMIUM_HINT = "Put Chromium on PATH, or set CHROMIUM_PATH.";

export function findChromium() {
  return (
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(delimiter)
      .flatMap((folder) => BROWSER_NAMES.map((name) => join(folder, name)))
      .find(existsSync)
  );
}
