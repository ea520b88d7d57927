import {
  KIND_NAMES,
  RECORD_SCHEMAS,
  type KindName,
  type SyncRecord,
} from "../contract";
import {
  DamageError,
  keepReplacedNote,
  parseStored,
  placeholdersFor,
  readRow,
  replaceRows,
  writeRow,
  writeRows,
  type RecordRow,
  type Sql,
  type Store,
} from "../store";
import { afterPull, replacedNote } from "./reconcile";

/** One that is readable is stored as it came, with whatever fields a later release has added. */
export const isReadable = (kind: KindName, record: SyncRecord): boolean =>
  RECORD_SCHEMAS[kind].safeParse(record).success;

export function keepUnreadable(
  sql: Sql,
  kind: KindName,
  records: SyncRecord[],
): Promise<void> {
  return replaceRows(
    sql,
    "unreadable_records",
    records.map((record) => [kind, record.id, JSON.stringify(record)]),
  );
}

async function listUnreadable(
  sql: Sql,
): Promise<{ kind: KindName; record: SyncRecord }[]> {
  const rows = await sql.all<{ kind: KindName; body: string }>(
    "SELECT kind, body FROM unreadable_records",
  );
  return rows.map(({ kind, body }) => {
    if (!KIND_NAMES.includes(kind))
      throw new DamageError("a record is of no known kind");
    return { kind, record: parseStored(body) };
  });
}

function forgetUnreadable(
  sql: Sql,
  kind: KindName,
  ids: string[],
): Promise<void> {
  return sql.run(
    `DELETE FROM unreadable_records WHERE kind = ? AND id IN ${placeholdersFor(ids)}`,
    [kind, ...ids],
  );
}

/** Writes rows that have taken over the server's version, each in place of its row in `before`. */
export async function adopt(
  sql: Sql,
  kind: KindName,
  rows: RecordRow[],
  before: Map<string, RecordRow>,
  phoneId: string,
): Promise<void> {
  if (rows.length === 0) return;
  for (const row of rows) {
    const local = before.get(row.record.id);
    const text = local && replacedNote(local, row, phoneId);
    if (text) await keepReplacedNote(sql, { rideId: row.record.id, text });
  }
  await writeRows(sql, kind, rows);
  await forgetUnreadable(
    sql,
    kind,
    rows.map(({ record }) => record.id),
  );
}

const checkedStores = new WeakSet<Store>();

/** Once after each launch, takes in the records that an update has made readable. */
export async function adoptNewlyReadable(store: Store): Promise<void> {
  if (checkedStores.has(store)) return;
  for (const { kind, record } of await store.query(listUnreadable)) {
    if (!isReadable(kind, record)) continue;
    await store.writeFromServer([kind], async (sql) => {
      const row = afterPull(kind, await readRow(sql, kind, record.id), record);
      // Sent again, since the server may have lost it meanwhile.
      await writeRow(sql, kind, { ...row, syncState: "pending" });
      await forgetUnreadable(sql, kind, [record.id]);
    });
  }
  checkedStores.add(store);
}
