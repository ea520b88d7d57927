import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

export function makeTemporaryFolder(): { path: string; remove(): void } {
  const path = mkdtempSync(join(tmpdir(), "ride-tracker-"));
  return { path, remove: () => rmSync(path, { recursive: true, force: true }) };
}

export async function inTemporaryFolder<T>(
  work: (folder: string) => Promise<T>,
): Promise<T> {
  const { path, remove } = makeTemporaryFolder();
  return work(path).finally(remove);
}
