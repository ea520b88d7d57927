import { Store, type Environment } from "@ride-tracker/core/store";
import { randomUUID } from "node:crypto";
import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { openSqlite } from "./sqlite";

export const nodeEnvironment: Environment = {
  now: Date.now,
  newId: randomUUID,
};

export function storeFileIn(directory: string): string {
  return join(directory, "store.db");
}

/** The store that `--data DIR` names. */
export function openStoreIn(
  directory: string,
  environment = nodeEnvironment,
): Promise<Store> {
  mkdirSync(directory, { recursive: true });
  return Store.open(openSqlite(storeFileIn(directory)), environment);
}
