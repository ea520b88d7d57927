import { openStore, type Disk } from "@ride-tracker/core/repair";
import type { Environment, Store } from "@ride-tracker/core/store";
import { randomUUID } from "node:crypto";
import { mkdirSync } from "node:fs";
import { diskAt } from "./nodeDisk";

export const STORE_FILE = "store.db";

export const nodeEnvironment: Environment = {
  now: Date.now,
  newId: randomUUID,
};

export function openStoreOn(
  disk: Disk,
  environment = nodeEnvironment,
): Promise<Store> {
  return openStore(disk, STORE_FILE, environment);
}

/** The store that `--data DIR` names. */
export function openStoreIn(
  directory: string,
  environment = nodeEnvironment,
): Promise<Store> {
  mkdirSync(directory, { recursive: true });
  return openStoreOn(diskAt(directory), environment);
}
