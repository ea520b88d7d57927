import type { Sql, SqlValue } from "./database";

/** A placeholder for each of `values`, in brackets. */
export function placeholdersFor(values: readonly unknown[]): string {
  return `(${values.map(() => "?").join()})`;
}

/** One statement for all rows: on a phone each is a trip to another thread. */
export async function replaceRows(
  sql: Sql,
  table: string,
  rows: SqlValue[][],
): Promise<void> {
  if (rows.length === 0) return;
  await sql.run(
    `INSERT OR REPLACE INTO ${table} VALUES ${rows.map(placeholdersFor).join()}`,
    rows.flat(),
  );
}
