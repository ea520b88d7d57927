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
export const readBytes = jest.fn((bytes, offset, length) =>
  Uint8Array.from(bytes.subarray(offset, offset + length)),
);

export const Paths = { cache: "file:///cache" };

export const FileMode = { ReadOnly: "r", WriteOnly: "w" };

const handleOf = (bytes, writeBytes?) => ({
  offset: 0,
  readBytes(length) {
    return readBytes(bytes, (this.offset += length) - length, length);
  },
  writeBytes,
  close() {},
});

function databaseFile(name) {
  const path = phoneFile(name);
  return {
    name,
    exists: existsSync(path),
    size: statSync(path, { throwIfNoEntry: false })?.size ?? 0,
    delete: () => rmSync(path),
    open: () => handleOf(readFileSync(path)),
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
    open: () =>
      handleOf(disk.get(uri), (bytes) =>
        disk.set(uri, Buffer.concat([disk.get(uri), bytes])),
      ),
    create: () => disk.set(uri, Buffer.alloc(0)),
    write: (content) => disk.set(uri, content),
    delete: () => disk.delete(uri),
  };
}
