import type { Sql, SqlValue } from "./database";

/** A placeholder for each of `values`, in brackets. */
export function placeholdersFor(values: readonly unknown[]): string {
  return `(${values.map(() => "?").join()})`;
}

/** Keeps a statement well within SQLite's limit on parameters. */
const ROWS_PER_STATEMENT = 500;

/** One statement for many rows: on a phone each is a trip to another thread. */
export async function replaceRows(
  sql: Sql,
  table: string,
  rows: SqlValue[][],
): Promise<void> {
  for (let from = 0; from < rows.length; from += ROWS_PER_STATEMENT) {
    const some = rows.slice(from, from + ROWS_PER_STATEMENT);
    await sql.run(
      `INSERT OR REPLACE INTO ${table} VALUES ${some.map(placeholdersFor).join()}`,
      some.flat(),
    );
  }
}
