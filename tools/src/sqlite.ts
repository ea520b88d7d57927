import type { SqlDriver, SqlValue } from "@ride-tracker/core/store";
import Sqlite from "better-sqlite3";

/** better-sqlite3 behind the interface that expo-sqlite fills on the phone. */
export function openSqlite(file: string): SqlDriver {
  return driverOn(new Sqlite(file));
}

export function driverOn(connection: Sqlite.Database): SqlDriver {
  const prepared = new Map<string, Sqlite.Statement>();
  const prepare = (text: string): Sqlite.Statement => {
    const statement = prepared.get(text) ?? connection.prepare(text);
    prepared.set(text, statement);
    return statement;
  };
  return {
    exec: async (statements) => void connection.exec(statements),
    run: async (statement, params = []) => void prepare(statement).run(params),
    all: async <Row>(query: string, params: SqlValue[] = []) =>
      prepare(query).all(params) as Row[],
    close: async () => void connection.close(),
  };
}
