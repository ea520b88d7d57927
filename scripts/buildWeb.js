import { mkdirSync, renameSync, rmSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { buildServiceWorker } from "./buildServiceWorker.js";
import { isStale, root, runOrExit } from "./workspace.js";

const frontend = join(root, "frontend");
const SOURCES = [
  "core/src",
  "frontend/app.config.ts",
  "frontend/assets",
  "frontend/index.ts",
  "frontend/metro.config.js",
  "frontend/patches",
  "frontend/public",
  "frontend/src",
  "package-lock.json",
];

/** Builds the web app into `frontend/dist`. */
export async function buildWebIfStale() {
  if (!isStale("frontend/dist/index.html", SOURCES)) return;
  console.error("Building the web app. This takes a minute or two.");
  // Built aside, so that an interrupted build never passes for a finished one.
  const unfinished = join(frontend, ".expo", "unfinished");
  // Metro caches in the temporary folder, where another user's cache would be read-only.
  const TMPDIR = join(frontend, ".expo", "tmp");
  mkdirSync(TMPDIR, { recursive: true });
  runOrExit(
    "npx",
    ["expo", "export", "--platform", "web", "--output-dir", ".expo/unfinished"],
    { cwd: frontend, env: { TMPDIR } },
  );
  await buildServiceWorker(unfinished);
  rmSync(join(frontend, "dist"), { recursive: true, force: true });
  renameSync(unfinished, join(frontend, "dist"));
}

if (process.argv[1] === fileURLToPath(import.meta.url)) await buildWebIfStale();
