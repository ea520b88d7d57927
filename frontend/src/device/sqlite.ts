import type { SqlDriver } from "@ride-tracker/core/store";
import { openDatabaseAsync } from "expo-sqlite";

/** Open each file once and keep the driver: on Android, collecting a second wrapper closes the first. */
export async function openSqlite(file: string): Promise<SqlDriver> {
  const connection = await openDatabaseAsync(file);
  return {
    exec: (statements) => connection.execAsync(statements),
    run: async (statement, params = []) =>
      void (await connection.runAsync(statement, params)),
    all: (query, params = []) => connection.getAllAsync(query, params),
    close: () => connection.closeAsync(),
  };
}
