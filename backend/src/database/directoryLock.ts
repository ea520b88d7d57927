import Sqlite from "better-sqlite3";
import { join } from "node:path";

/**
 * Keeps other processes out of `dir` until the returned function is called.
 * Node has no file locks; SQLite takes the system's, which a killed process cannot leave behind.
 */
export function lockDirectory(dir: string): () => void {
  const lock = new Sqlite(join(dir, "database.lock"), { timeout: 2000 });
  try {
    lock.exec("PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE");
  } catch (error) {
    lock.close();
    if (!(error instanceof Sqlite.SqliteError) || error.code !== "SQLITE_BUSY")
      throw error;
    throw new Error(`Another process is using the database in ${dir}.`, {
      cause: error,
    });
  }
  return () => void lock.close();
}
