import {
  listRideFiles,
  readRow,
  readSetting,
  setUnsentFiles,
  writeRideFile,
  writeSetting,
  type Environment,
  type RideFileType,
  type Sql,
} from "../store";
import { forgetCursors } from "../sync/bookmark";
import { mergeJournal, type JournalOutcome } from "./mergeJournal";
import { mergeRecord } from "./mergeRecords";
import { rebuildRide } from "./rebuildRide";
import type { Salvage } from "./salvage";
import { listCopies, readCopy, type Spare, type SpareNotes } from "./spare";

/** What a repair brought back, and what it could not. Kept until the rider has been told. */
export interface RepairReport {
  /** Rides that the server lacks, with their tracks. */
  recoveredRides: number;
  /** Those whose track is gone. */
  lostTracks: number;
  unfinishedRide: JournalOutcome | null;
  /** There was no spare, so what lay in the damage is gone unless the server has it. */
  mayLackUnsent: boolean;
}

export const REPAIR_REPORT = "repairReport";

async function hasFile(
  sql: Sql,
  rideId: string,
  type: string,
): Promise<boolean> {
  const found = await sql.all(
    "SELECT 1 FROM ride_files WHERE ride_id = ? AND type = ?",
    [rideId, type],
  );
  return found.length > 0;
}

/** Adds a file, unless the store has it or its ride is deleted. */
export async function mergeFile(
  sql: Sql,
  { rideId, type, read }: ReturnType<Salvage["files"]>[number],
): Promise<void> {
  if (
    (await hasFile(sql, rideId, type)) ||
    (await readRow(sql, "ride", rideId))?.record.deleted
  )
    return;
  const bytes = await read();
  if (bytes) await writeRideFile(sql, rideId, type, bytes);
}

/** Moves into a sound store all that the rider cannot wait for. Use inside one transaction. */
export class Merge {
  private readonly unsentRides = new Set<string>();
  private unfinishedRide: JournalOutcome | null = null;
  private mayLackUnsent = false;

  constructor(
    private readonly sql: Sql,
    private readonly environment: Environment,
  ) {}

  async addSpare(spare: Spare, { switches }: SpareNotes): Promise<void> {
    const { sql } = this;
    for (const [key, value] of Object.entries(switches))
      await writeSetting(sql, key, value);
    for (const key of await spare.read((copies) => listCopies(copies, "all"))) {
      const copy = await spare.read((copies) => readCopy(copies, key));
      if (!copy) continue;
      await mergeRecord(sql, key.kind, copy.row, this.environment.now());
      for (const [type, bytes] of Object.entries(copy.files)) {
        await mergeFile(sql, { rideId: key.id, type, read: async () => bytes });
        this.unsentRides.add(key.id);
      }
    }
  }

  /** Leaves out the files of rides that the server has. `notes` are those of this file's spare. */
  async addDamaged(
    salvage: Salvage | null,
    notes: SpareNotes | undefined,
  ): Promise<void> {
    const { sql, environment } = this;
    this.mayLackUnsent ||= !notes;
    for (const [key, value] of (await salvage?.settings()) ?? []) {
      if ((await readSetting(sql, key)) === undefined)
        await writeSetting(sql, key, value);
    }
    await salvage?.forEachRecord(async (kind, row) => {
      await mergeRecord(sql, kind, row, environment.now());
      // No server has stamped it.
      if (
        kind === "ride" &&
        !row.record.deleted &&
        Object.keys(row.record.stamps).length === 0
      )
        this.unsentRides.add(row.record.id);
    });
    const files = salvage?.files() ?? [];
    if (!notes && salvage?.onlyCurrentRows) await this.rebuildRidesOf(files);
    for (const file of files.filter(({ rideId }) =>
      this.unsentRides.has(rideId),
    ))
      await mergeFile(sql, file);
    this.unfinishedRide ??= await mergeJournal(
      sql,
      salvage,
      notes,
      environment,
    );
  }

  /** Has sync send what is owed and fetch what is missing, and leaves the report. */
  async finish(): Promise<void> {
    const { sql, unfinishedRide, mayLackUnsent } = this;
    const report: RepairReport = {
      recoveredRides: 0,
      lostTracks: 0,
      unfinishedRide,
      mayLackUnsent,
    };
    for (const id of this.unsentRides) {
      const row = await readRow(sql, "ride", id);
      if (!row || row.record.deleted) continue;
      const held: RideFileType[] = await listRideFiles(sql, id);
      if (row.syncState === "synced") {
        await setUnsentFiles(
          sql,
          id,
          held.filter((type) => type === "original"),
        );
        continue;
      }
      await setUnsentFiles(sql, id, held);
      report[held.includes("track") ? "recoveredRides" : "lostTracks"]++;
    }
    await forgetCursors(sql);
    await writeSetting(sql, REPAIR_REPORT, report);
  }

  /** Without a spare, a track whose record is gone may be all that is left of an unsent ride. */
  private async rebuildRidesOf(
    files: ReturnType<Salvage["files"]>,
  ): Promise<void> {
    for (const { rideId, read } of files.filter(
      ({ type }) => type === "track",
    )) {
      const track = (await readRow(this.sql, "ride", rideId))
        ? null
        : await read();
      if (!track) continue;
      await rebuildRide(this.sql, rideId, track, this.environment.now());
      this.unsentRides.add(rideId);
    }
  }
}
