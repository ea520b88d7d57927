import type { Sql } from "./database";

/** Small durable values that stay on this phone. */
export async function readSetting<T>(
  sql: Sql,
  key: string,
): Promise<T | undefined> {
  const [row] = await sql.all<{ value: string }>(
    "SELECT value FROM settings WHERE key = ?",
    [key],
  );
  return row && (JSON.parse(row.value) as T);
}

/** `undefined` removes the setting. */
export function writeSetting(
  sql: Sql,
  key: string,
  value: unknown,
): Promise<void> {
  return value === undefined
    ? sql.run("DELETE FROM settings WHERE key = ?", [key])
    : sql.run("INSERT OR REPLACE INTO settings VALUES (?, ?)", [
        key,
        JSON.stringify(value),
      ]);
}
