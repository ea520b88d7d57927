import {
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from "node:fs";
import { phone, phoneFile } from "./phone";

// The databases are real files. Everything else is in memory.

const DATABASES = `file://${phone.folder}`;

/** Contents by address. */
export const disk = new Map();
export const readBytes = jest.fn(async (uri) => new Uint8Array(disk.get(uri)));

export const Paths = { cache: "file:///cache" };

export const FileMode = { ReadOnly: "r" };

function databaseFile(name) {
  const path = phoneFile(name);
  return {
    name,
    exists: existsSync(path),
    size: statSync(path, { throwIfNoEntry: false })?.size ?? 0,
    delete: () => rmSync(path),
    open() {
      const bytes = new Uint8Array(readFileSync(path));
      return {
        offset: 0,
        readBytes(length) {
          return bytes.slice(this.offset, (this.offset += length));
        },
        close() {},
      };
    },
  };
}

export function Directory(uri) {
  return {
    exists: uri === DATABASES,
    list: () => readdirSync(phone.folder).map(databaseFile),
  };
}

export function File(...parts) {
  if (parts[0] === DATABASES) return databaseFile(parts[1]);
  const uri = parts.join("/");
  return {
    uri,
    exists: disk.has(uri),
    size: disk.get(uri)?.length,
    bytes: () => readBytes(uri),
    create: () => disk.set(uri, ""),
    write: (content) => disk.set(uri, content),
    delete: () => disk.delete(uri),
  };
}
