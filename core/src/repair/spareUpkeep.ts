import { readUnfinishedId } from "../recorder/journal";
import {
  checksumOf,
  DamageError,
  decodeSetting,
  listUnsentFiles,
  readRideFile,
  readRow,
  versionOf,
  type SettingRow,
  type Sql,
} from "../store";
import {
  readNotes,
  removeCopies,
  writeCopy,
  writeNotes,
  type Copy,
  type RecordKey,
  type Spare,
  type SpareNotes,
} from "./spare";

// Keeps the spare in step with its store, and notices when the store has lost something.
// Each write gives a record the next rowid, so the rowids are a log of what has changed.

/** So many changes, or bytes of files, go into one transaction. */
const CHANGES_AT_ONCE = 200;
const BYTES_AT_ONCE = 4_000_000;
/** More rides than a lost log can have held. */
const ENDED_KEPT = 20;

export type Layout = Pick<SpareNotes, "version" | "schemaChecksum">;

export async function layoutOf(store: Sql): Promise<Layout> {
  const schema = await store.all("SELECT * FROM sqlite_master");
  return {
    version: await versionOf(store),
    schemaChecksum: checksumOf(JSON.stringify(schema)),
  };
}

/** Only a migration changes the schema or its version, and it changes both. */
export function checkLayout(found: Layout, noted: Layout): void {
  const flipped = found.version ^ noted.version;
  const sameSchema = found.schemaChecksum === noted.schemaChecksum;
  const oneBit = (flipped & (flipped - 1)) === 0;
  if (flipped === 0 ? !sameSchema : sameSchema && oneBit)
    throw new DamageError("its schema has changed");
}

/** A store that has lost its log is sound, but has gone back in time. */
export async function checkNothingUndone(
  store: Sql,
  notes: SpareNotes,
): Promise<void> {
  const [{ newest }] = await store.all<{ newest: number | null }>(
    "SELECT max(rowid) AS newest FROM records",
  );
  const ride = await readUnfinishedId(store);
  const noted = notes.unfinished?.id;
  const undone =
    (newest ?? 0) < notes.rowid ||
    (ride
      ? notes.ended.includes(ride.id)
      : noted && !(await readRow(store, "ride", noted)));
  if (undone) throw new DamageError("its last changes are missing");
}

async function copyOf(store: Sql, { kind, id }: RecordKey): Promise<Copy> {
  const row = await readRow(store, kind, id);
  if (!row) throw new DamageError("a record is missing from its index");
  const files: Copy["files"] = {};
  for (const { type } of kind === "ride"
    ? await listUnsentFiles(store, [id])
    : [])
    files[type] = (await readRideFile(store, id, type)) ?? undefined;
  return { kind, row, files };
}

/** The next changes after `after`, and copies of those that need one. */
async function readChanges(
  store: Sql,
  after: number,
): Promise<{
  keys: RecordKey[];
  copies: Copy[];
  rowid: number;
  more: boolean;
}> {
  const changes = await store.all<RecordKey & { rowid: number; kept: number }>(
    // A deletion is kept for good, so that no repair can bring back an older version.
    `SELECT rowid, kind, id, deleted OR sync_state <> 'synced' OR id IN (SELECT ride_id FROM unsent_files) AS kept
     FROM records WHERE rowid > ? ORDER BY rowid LIMIT ${CHANGES_AT_ONCE}`,
    [after],
  );
  const keys: RecordKey[] = [];
  const copies: Copy[] = [];
  let bytes = 0;
  for (const { kind, id, kept } of changes) {
    if (bytes > BYTES_AT_ONCE) break;
    keys.push({ kind, id });
    if (!kept) continue;
    const copy = await copyOf(store, { kind, id });
    copies.push(copy);
    for (const file of Object.values(copy.files)) bytes += file.length;
  }
  return {
    keys,
    copies,
    rowid: changes[keys.length - 1]?.rowid ?? after,
    more: changes.length === CHANGES_AT_ONCE || keys.length < changes.length,
  };
}

async function readSwitches(store: Sql): Promise<SpareNotes["switches"]> {
  const rows = await store.all<SettingRow>(
    "SELECT * FROM settings WHERE value IN ('true', 'false')",
  );
  return Object.fromEntries(
    rows.map((row) => [row.key, decodeSetting<boolean>(row)]),
  );
}

/**
 * Copies what has changed, and returns whether the spare is now in step. Rejects only for a fault
 * of the store: a spare that cannot be written, as on a full disk, catches up later.
 */
export async function updateSpare(
  store: Sql,
  spare: Spare,
  file: string,
  layout: Layout,
): Promise<boolean> {
  const switches = await readSwitches(store);
  const unfinished = await readUnfinishedId(store);
  for (;;) {
    const before = await spare.read(readNotes).catch(() => null);
    if (before === null) return false;
    const after = before?.file === file ? before.rowid : 0;
    const { keys, copies, rowid, more } = await readChanges(store, after);
    const ended = (before?.ended ?? []).filter((id) => id !== unfinished?.id);
    if (before?.unfinished && before.unfinished.id !== unfinished?.id)
      ended.push(before.unfinished.id);
    const notes = {
      file,
      rowid,
      ...layout,
      switches,
      unfinished,
      ended: ended.slice(-ENDED_KEPT),
    };
    if (JSON.stringify(notes) === JSON.stringify(before)) return true;
    try {
      const written = await spare.transaction(async (sql) => {
        // Another process may have got further meanwhile, or the spare has been replaced.
        if (JSON.stringify(await readNotes(sql)) !== JSON.stringify(before))
          return false;
        await removeCopies(sql, keys);
        for (const copy of copies) await writeCopy(sql, copy);
        await writeNotes(sql, notes);
        return true;
      });
      if (written && !more) return true;
    } catch {
      return false;
    }
  }
}
