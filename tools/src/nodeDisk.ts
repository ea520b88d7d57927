import type { Disk } from "@ride-tracker/core/repair";
import type { SqlDriver } from "@ride-tracker/core/store";
import {
  closeSync,
  existsSync,
  fstatSync,
  openSync,
  readdirSync,
  readSync,
  rmSync,
  statSync,
} from "node:fs";
import { join } from "node:path";
import { openSqlite } from "./sqlite";

/** A folder as `core` sees the phone's. `wrap` lets a test stand between a store and its connections. */
export function diskAt(
  folder: string,
  wrap: (driver: SqlDriver, name: string) => SqlDriver = (driver) => driver,
): Disk {
  const sizeOf = (name: string): number =>
    statSync(join(folder, name), { throwIfNoEntry: false })?.size ?? 0;
  return {
    list: async () =>
      new Map(readdirSync(folder).map((name) => [name, sizeOf(name)])),
    openDatabase: async (name) => wrap(openSqlite(join(folder, name)), name),
    async openFile(name) {
      if (!existsSync(join(folder, name))) return null;
      const file = openSync(join(folder, name), "r");
      return {
        size: fstatSync(file).size,
        async read(offset, length) {
          const bytes = new Uint8Array(length);
          return bytes.subarray(0, readSync(file, bytes, 0, length, offset));
        },
        close: () => closeSync(file),
      };
    },
    remove: async (name) => rmSync(join(folder, name), { force: true }),
  };
}
