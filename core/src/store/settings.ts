import { checksumOf, parseStored, verify } from "./checksum";
import type { Sql } from "./database";

export interface SettingRow {
  key: string;
  value: string;
  checksum?: number | null;
}

export function decodeSetting<T>({ key, value, checksum }: SettingRow): T {
  verify(checksum, key, value);
  return parseStored<T>(value);
}

/** Small durable values that stay on this phone. */
export async function readSetting<T>(
  sql: Sql,
  key: string,
): Promise<T | undefined> {
  const [row] = await sql.all<SettingRow>(
    "SELECT * FROM settings WHERE key = ?",
    [key],
  );
  return row && decodeSetting<T>(row);
}

/** `undefined` removes the setting. */
export function writeSetting(
  sql: Sql,
  key: string,
  value: unknown,
): Promise<void> {
  if (value === undefined)
    return sql.run("DELETE FROM settings WHERE key = ?", [key]);
  const text = JSON.stringify(value);
  return sql.run("INSERT OR REPLACE INTO settings VALUES (?, ?, ?)", [
    key,
    text,
    checksumOf(key, text),
  ]);
}

/** For a database that holds nothing else. */
export const SETTINGS_MIGRATIONS = [
  "CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID",
  "ALTER TABLE settings ADD COLUMN checksum INTEGER",
];
