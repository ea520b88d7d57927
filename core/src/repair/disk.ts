import type { SqlDriver } from "../store";

export interface RawFile {
  size: number;
  /** Shorter at the file's end. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): void;
}

/** The folder of a phone's databases, or of the `ride` command's. */
export interface Disk {
  /** Each file's size, by name. */
  list(): Promise<Map<string, number>>;
  /** Creates it if need be. */
  openDatabase(name: string): Promise<SqlDriver>;
  /** `null` if there is none. Never for a database that is open, which would lose its locks. */
  openFile(name: string): Promise<RawFile | null>;
  /** Does nothing if there is none. */
  remove(name: string): Promise<void>;
}

export const logOf = (database: string): string => `${database}-wal`;

/** It must be closed. Its own file goes last, so that no log is left for a later one of that name. */
export async function removeDatabase(disk: Disk, name: string): Promise<void> {
  for (const suffix of ["-wal", "-shm", "-journal", ""])
    await disk.remove(name + suffix);
}

// A database is never repaired in place. Its successor takes the next number: a.0.db, then a.1.db.
const NUMBERED = /^(.*?)(?:\.(\d+))?\.db$/;

function partsOf(file: string): { base: string; number: number } {
  const [, base = "", number = "0"] = NUMBERED.exec(file) ?? [];
  return { base, number: Number(number) };
}

export function successorOf(file: string): string {
  const { base, number } = partsOf(file);
  return `${base}.${number + 1}.db`;
}

export const spareOf = (file: string): string =>
  `${partsOf(file).base}.spare.db`;

/** The files that exist of the database that began as `firstFile`, newest first. */
export function generationsOf(
  files: Map<string, number>,
  firstFile: string,
): string[] {
  const { base } = partsOf(firstFile);
  return [...files.keys()]
    .filter((file) => partsOf(file).base === base)
    .sort((a, b) => partsOf(b).number - partsOf(a).number);
}
