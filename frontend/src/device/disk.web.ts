import type { Disk } from "@ride-tracker/core/repair";
import { deleteDatabaseAsync } from "expo-sqlite";
import { onceSuccessful } from "../utils/onceSuccessful";
import { claimStorage, readFilePool } from "./browserStorage";
import { openSqlite } from "./sqlite";

// Listed once, before expo-sqlite takes the files, and kept up to date from then on.
const sizes = onceSuccessful(async () => {
  await claimStorage();
  const files = [...(await readFilePool())];
  return new Map(files.map(([name, { size }]) => [name, size]));
});

/** expo-sqlite's pool of files, in the browser's private file system. */
export const disk: Disk = {
  list: async () => new Map(await sizes()),

  async openDatabase(name) {
    const known = await sizes();
    const driver = await openSqlite(name);
    if (!known.has(name)) known.set(name, 0);
    return driver;
  },

  async openFile(name) {
    const file = (await readFilePool()).get(name);
    if (!file) return null;
    return {
      size: file.size,
      read: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      close() {},
    };
  },

  async remove(name) {
    const known = await sizes();
    await deleteDatabaseAsync(name);
    known.delete(name);
  },
};
