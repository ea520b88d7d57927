import type { SqlDriver } from "@ride-tracker/core/store";
import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import { claimStorage } from "./storageClaim";

/** Open each file once and keep the driver: on Android, collecting a second wrapper closes the first. */
export async function openSqlite(file: string): Promise<SqlDriver> {
  await claimStorage();
  const connection = await openDatabaseAsync(file);
  return {
    exec: (statements) => connection.execAsync(statements),
    run: async (statement, params = []) =>
      void (await connection.runAsync(statement, params)),
    all: (query, params = []) => connection.getAllAsync(query, params),
    close: () => connection.closeAsync(),
  };
}

/** The file must be closed. */
export async function deleteSqlite(file: string): Promise<void> {
  // Deleting a missing file is an error, and opening one creates it.
  await (await openSqlite(file)).close();
  await deleteDatabaseAsync(file);
}
