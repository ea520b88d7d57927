import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { buildWebIfStale } from "../../scripts/buildWeb.js";
import { bundleProgram } from "../../scripts/bundle.js";
import { Backend } from "./backend";

export default async function build() {
  await Promise.all([bundleProgram("serve"), bundleProgram("ride")]);
  await buildWebIfStale();

  // Creating a database takes seconds, so each test copies this one.
  const folder = mkdtempSync(join(tmpdir(), "ride-e2e-"));
  const backend = new Backend(folder, {});
  await backend.start();
  await backend.kill("SIGTERM");
  process.env.EMPTY_DATA_DIR = backend.dataDir;
  return () => rmSync(folder, { recursive: true });
}
