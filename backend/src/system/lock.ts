import Sqlite from "better-sqlite3";
import { accessSync, constants } from "node:fs";
import { dirname } from "node:path";

/**
 * Keeps other processes from locking `file` until the returned function is called; they fail
 * with `whenBusy`. Node has no file locks; SQLite takes the system's, which a killed process
 * cannot leave behind.
 */
export function lockFile(file: string, whenBusy: string): () => void {
  // SQLite's own error would name neither the folder nor the cause.
  accessSync(dirname(file), constants.W_OK);
  const lock = new Sqlite(file, { timeout: 2000 });
  try {
    lock.exec("PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE");
  } catch (error) {
    lock.close();
    if (!(error instanceof Sqlite.SqliteError) || error.code !== "SQLITE_BUSY")
      throw error;
    throw new Error(whenBusy, { cause: error });
  }
  return () => void lock.close();
}
