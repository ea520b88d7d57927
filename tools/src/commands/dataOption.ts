import type { Store } from "@ride-tracker/core/store";
import Sqlite from "better-sqlite3";
import { InvalidArgumentError, Option } from "commander";
import { statSync } from "node:fs";
import { openStoreIn } from "../nodeStore";
import { tellOfRepair } from "./repairNotice";

function folder(path: string): string {
  if (!path || statSync(path, { throwIfNoEntry: false })?.isFile())
    throw new InvalidArgumentError("It must be a folder.");
  return path;
}

export const dataOption = (): Option =>
  new Option("--data <dir>", "the store's folder")
    .argParser(folder)
    .makeOptionMandatory();

/** By SQLite's primary result code. */
const STORE_FAULTS: Partial<Record<string, string>> = {
  CANTOPEN: "cannot be opened for writing",
  READONLY: "cannot be opened for writing",
  FULL: "is on a full disk",
  BUSY: "is kept busy by another process",
};

/** Opens the store that `--data` names for `work`, and says in plain words what is wrong with it. */
export async function withStoreIn<T>(
  directory: string,
  work: (store: Store) => Promise<T>,
): Promise<T> {
  try {
    const store = await openStoreIn(directory);
    try {
      const result = await work(store);
      await tellOfRepair(store);
      return result;
    } finally {
      await store.close();
    }
  } catch (cause) {
    if (!(cause instanceof Sqlite.SqliteError)) throw cause;
    const fault =
      STORE_FAULTS[cause.code.split("_")[1]] ?? `failed: ${cause.message}`;
    throw new Error(`The store in ${directory} ${fault}.`, { cause });
  }
}
