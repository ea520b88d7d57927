import type { Disk } from "@ride-tracker/core/repair";
import { Directory, File, FileMode } from "expo-file-system";
import { defaultDatabaseDirectory } from "expo-sqlite";
import { openSqlite } from "./sqlite";

const FOLDER = `file://${defaultDatabaseDirectory}`;

/** The folder that expo-sqlite keeps its databases in. */
export const disk: Disk = {
  async list() {
    const folder = new Directory(FOLDER);
    // It is made with the first database.
    const entries = folder.exists ? folder.list() : [];
    return new Map(entries.map(({ name, size }) => [name, size ?? 0]));
  },

  openDatabase: openSqlite,

  async openFile(name) {
    const file = new File(FOLDER, name);
    if (!file.exists) return null;
    const handle = file.open(FileMode.ReadOnly);
    const { size } = file;
    return {
      size,
      async read(offset, length) {
        if (offset >= size) return new Uint8Array(0);
        handle.offset = offset;
        return handle.readBytes(Math.min(length, size - offset));
      },
      close: () => handle.close(),
    };
  },

  async remove(name) {
    const file = new File(FOLDER, name);
    if (file.exists) file.delete();
  },
};
