import { strFromU8, strToU8 } from "fflate";
import type { KindName } from "../contract";
import {
  checksumOf,
  inTransaction,
  isDamage,
  MigrationError,
  NewerStoreError,
  prepareDatabase,
  readSetting,
  replaceRows,
  SETTINGS_MIGRATIONS,
  writeSetting,
  type RecordRow,
  type RideFileType,
  type Sql,
  type SqlDriver,
} from "../store";
import { openConnection } from "./connection";
import { removeDatabase, type Disk } from "./disk";

const MIGRATIONS = [
  ...SETTINGS_MIGRATIONS,
  `CREATE TABLE copies (
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    part TEXT NOT NULL,
    owed INTEGER NOT NULL,
    checksum INTEGER NOT NULL,
    bytes BLOB NOT NULL,
    PRIMARY KEY (kind, id, part)
  )`,
];

/** What the spare knows of its store, beside the copies. */
export interface SpareNotes {
  file: string;
  /** The copies are up to date with the store's records up to this rowid. */
  rowid: number;
  version: number;
  schemaChecksum: number;
  /** The settings that are only on or off. */
  switches: Record<string, boolean>;
  unfinished: { id: string; startedAt: number } | null;
  /** The last few rides that were saved or discarded. */
  ended: string[];
}

/** A record that the server is owed, or that was deleted, with the files that the server lacks. */
export interface Copy {
  kind: KindName;
  row: RecordRow;
  files: Partial<Record<RideFileType, Uint8Array>>;
}

export interface RecordKey {
  kind: KindName;
  id: string;
}

const PARTS = ["record", "track", "original"] as const;

export const readNotes = (sql: Sql): Promise<SpareNotes | undefined> =>
  readSetting(sql, "notes");
export const writeNotes = (sql: Sql, notes: SpareNotes): Promise<void> =>
  writeSetting(sql, "notes", notes);

export function listCopies(
  sql: Sql,
  which: "all" | "owed",
): Promise<RecordKey[]> {
  return sql.all(
    `SELECT kind, id FROM copies WHERE part = 'record' ${which === "owed" ? "AND owed" : ""}`,
  );
}

/** Without the parts whose checksums are wrong, and `null` if that is the record. */
export async function readCopy(
  sql: Sql,
  { kind, id }: RecordKey,
): Promise<Copy | null> {
  const parts: Partial<Record<(typeof PARTS)[number], Uint8Array>> = {};
  for (const part of PARTS) {
    const [row] = await sql.all<{ checksum: number; bytes: Uint8Array }>(
      "SELECT checksum, bytes FROM copies WHERE kind = ? AND id = ? AND part = ?",
      [kind, id, part],
    );
    if (row?.bytes && row.checksum === checksumOf(kind, id, part, row.bytes))
      parts[part] = row.bytes;
  }
  const { record, ...files } = parts;
  return record ? { kind, row: JSON.parse(strFromU8(record)), files } : null;
}

export function removeCopies(sql: Sql, keys: RecordKey[]): Promise<void> {
  return sql.run(
    "DELETE FROM copies WHERE (kind, id) IN (SELECT value ->> 'kind', value ->> 'id' FROM json_each(?))",
    [JSON.stringify(keys)],
  );
}

export function writeCopy(sql: Sql, { kind, row, files }: Copy): Promise<void> {
  const { id } = row.record;
  const owed = Number(row.syncState !== "synced");
  const parts = Object.entries({
    record: strToU8(JSON.stringify(row)),
    ...files,
  });
  return replaceRows(
    sql,
    "copies",
    parts.map(([part, bytes]) => [
      kind,
      id,
      part,
      owed,
      checksumOf(kind, id, part, bytes),
      bytes,
    ]),
  );
}

/** A spare is only a copy, so one whose schema or version is not ours is as good as damaged. */
function isUnusable(error: unknown): boolean {
  return (
    isDamage(error) ||
    error instanceof MigrationError ||
    error instanceof NewerStoreError ||
    /no such|has no column|were supplied|constraint/.test(String(error))
  );
}

/** A second database, for copies of what only this phone has. One call at a time. */
export class Spare {
  private driver: SqlDriver | null = null;

  constructor(
    private readonly disk: Disk,
    private readonly file: string,
  ) {}

  /** A damaged spare is replaced by an empty one, for the store to fill again. */
  async read<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    try {
      return await work(await this.connect());
    } catch (error) {
      if (!isUnusable(error)) throw error;
      await this.reset();
      return work(await this.connect());
    }
  }

  transaction<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    return this.read((sql) => inTransaction(sql, work));
  }

  async reset(): Promise<void> {
    await this.close();
    await removeDatabase(this.disk, this.file);
  }

  async close(): Promise<void> {
    await this.driver?.close().catch(() => undefined);
    this.driver = null;
  }

  private async connect(): Promise<SqlDriver> {
    if (this.driver) return this.driver;
    const driver = (this.driver = await openConnection(this.disk, this.file));
    try {
      await driver.exec("PRAGMA busy_timeout = 5000");
      const [{ page_count }] = await driver.all<{ page_count: number }>(
        "PRAGMA page_count",
      );
      // A copy that goes gives its room back.
      if (page_count === 0) await driver.exec("PRAGMA auto_vacuum = FULL");
      await prepareDatabase(driver, MIGRATIONS);
      return driver;
    } catch (error) {
      await this.close();
      throw error;
    }
  }
}
