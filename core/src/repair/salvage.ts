import { KIND_NAMES, RECORD_SCHEMAS, type KindName } from "../contract";
import {
  decodeBatch,
  decodeRideState,
  type Batch,
  type StoredRideState,
} from "../recorder/journal";
import {
  decodeFile,
  decodeRow,
  decodeSetting,
  DamageError,
  type FileRow,
  type RecordRow,
  type SettingRow,
  type SqlValue,
  type StoredRow,
} from "../store";
import type { TrackPoint } from "../track";
import type { Disk } from "./disk";
import { Pages } from "./sqlitePages";
import { scanRows, type RawRow } from "./sqliteRows";

const FILE_TYPES: SqlValue[] = ["track", "original", "poster"];

/** The columns of each table that cannot be derived, in the order of every version so far. */
const COLUMNS = {
  settings: ["key", "value", "checksum"],
  records: [
    "kind",
    "id",
    "deleted",
    "sync_state",
    "refusal",
    "edits",
    "body",
    "checksum",
  ],
  ride_files: ["ride_id", "type", "bytes", "checksum"],
  /** The ride's state, or a batch of waiting points. */
  journal: ["rowid", "json", "checksum"],
  point_batches: ["seq", "line", "lat", "lon", "points", "t", "checksum"],
};
type Table = keyof typeof COLUMNS;

function tableOf({ rowid, preview }: RawRow): Table | null {
  const [first, second] = preview;
  const { length } = preview;
  if (rowid === null)
    return length <= 3 && typeof first === "string" ? "settings" : null;
  // A column that is the rowid is stored as null.
  if (first === null) return length <= 3 ? "journal" : "point_batches";
  if (length >= 7 && KIND_NAMES.includes(first as KindName)) return "records";
  return length <= 4 && FILE_TYPES.includes(second) ? "ride_files" : null;
}

/** What `decode` makes of a row, or nothing if the row is damaged. */
async function sound<Row, T>(
  table: Table,
  raw: RawRow,
  decode: (row: Row) => T,
): Promise<T[]> {
  try {
    const values = await raw.load();
    const entries = COLUMNS[table].map((column, index) => [
      column,
      values[index],
    ]);
    return [decode(Object.fromEntries(entries) as Row)];
  } catch (error) {
    // Any other is a fault in reading, after which the repair must run again.
    if (error instanceof DamageError || error instanceof RangeError) return [];
    throw error;
  }
}

export interface SalvagedJournal {
  state: StoredRideState | null;
  batches: Batch[];
  waiting: TrackPoint[][];
}

/** The sound rows of a damaged store, of any version. Its indexes and schema are not needed. */
export class Salvage {
  private readonly rows: Record<Table, RawRow[]> = {
    settings: [],
    records: [],
    ride_files: [],
    journal: [],
    point_batches: [],
  };

  private constructor(
    private readonly pages: Pages,
    /** Otherwise some rows may be old ones, from pages that had been freed. */
    readonly onlyCurrentRows: boolean,
  ) {}

  /** `null` if there is no such file. */
  static async open(disk: Disk, name: string): Promise<Salvage | null> {
    const pages = await Pages.open(disk, name);
    if (!pages) return null;
    try {
      const { free, sure } = await pages.findFree();
      const salvage = new Salvage(pages, sure);
      await scanRows(pages, free, (row) => {
        const table = tableOf(row);
        if (table) salvage.rows[table].push(row);
      });
      return salvage;
    } catch (error) {
      pages.close();
      throw error;
    }
  }

  async settings(): Promise<[key: string, value: unknown][]> {
    return this.readAll("settings", (row: SettingRow) => [
      row.key,
      decodeSetting(row),
    ]);
  }

  /** The newest sound version of each record, one at a time. */
  async forEachRecord(
    take: (kind: KindName, row: RecordRow) => Promise<void>,
  ): Promise<void> {
    const seen = new Set<string>();
    // Each write gives a record a higher rowid.
    for (const raw of [...this.rows.records].sort(
      (a, b) => Number(b.rowid) - Number(a.rowid),
    )) {
      const kind = raw.preview[0] as KindName;
      const [row] = await sound("records", raw, (stored: StoredRow) => {
        const decoded = decodeRow(stored);
        if (
          stored.checksum == null &&
          !RECORD_SCHEMAS[kind].safeParse(decoded.record).success
        )
          throw new DamageError("a record is not valid");
        return decoded;
      });
      if (!row || seen.has(`${kind} ${row.record.id}`)) continue;
      seen.add(`${kind} ${row.record.id}`);
      await take(kind, row);
    }
  }

  /** Whether the file is at least as new as the write that gave a record this rowid. */
  reachesRowid(rowid: number): boolean {
    return (
      rowid === 0 || this.rows.records.some((raw) => Number(raw.rowid) >= rowid)
    );
  }

  /** Each file is read only when asked for, and is `null` if it is damaged. */
  files(): {
    rideId: string;
    type: string;
    read(): Promise<Uint8Array | null>;
  }[] {
    return this.rows.ride_files.map((raw) => ({
      rideId: String(raw.preview[0]),
      type: String(raw.preview[1]),
      read: async () =>
        (await sound<FileRow, Uint8Array>("ride_files", raw, decodeFile))[0] ??
        null,
    }));
  }

  async journal(): Promise<SalvagedJournal> {
    type Row = { json: string; checksum?: number };
    const [state = null] = await this.readAll(
      "journal",
      ({ json, checksum }: Row) => decodeRideState({ state: json, checksum }),
    );
    const waiting = await this.readAll("journal", ({ json, checksum }: Row) =>
      decodeBatch({ points: json, checksum }),
    );
    const batches = await this.readAll(
      "point_batches",
      (
        row: { line: number; points: string; t: SqlValue; checksum?: number },
        rowid,
      ) => ({
        seq: rowid,
        line: row.line,
        // Release 0.1.0 had one more column before the points, and no `t`.
        points: decodeBatch(
          typeof row.t === "string" ? { points: row.t } : row,
        ),
      }),
    );
    return { state, batches, waiting };
  }

  close(): void {
    this.pages.close();
  }

  private async readAll<Row, T>(
    table: Table,
    decode: (row: Row, rowid: number) => T,
  ): Promise<T[]> {
    const found: T[] = [];
    for (const raw of this.rows[table])
      found.push(
        ...(await sound(table, raw, (row: Row) =>
          decode(row, Number(raw.rowid)),
        )),
      );
    return found;
  }
}
