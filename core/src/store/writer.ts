import {
  KINDS,
  toInstant,
  type FieldsOf,
  type KindName,
  type Ride,
  type RideFigures,
  type SyncRecord,
  type Stamps,
  type TrackSummary,
} from "../contract";
import { summarizeTrack } from "../track";
import type { Sql } from "./database";
import { nextEditTime } from "./editClock";
import { readRideFile, setUnsentFiles, writeRideFile } from "./rideFiles";
import { readRow, visibilityOf, writeRow } from "./rows";

export type NewRide = Omit<Ride, keyof TrackSummary>;

/** A ride starts out private, and recorded unless `fields` says otherwise. */
export function newRide(
  figures: RideFigures,
  fields: Pick<NewRide, "name"> & Partial<NewRide>,
): NewRide {
  return {
    notes: "",
    favorite: false,
    isPublic: false,
    bikeId: null,
    routeId: null,
    source: "recorded",
    ...figures,
    ...fields,
  };
}

/** The rider's changes inside one transaction. Each also notes that the server is owed it. */
export class Writer {
  readonly changedKinds = new Set<KindName>();

  constructor(
    readonly sql: Sql,
    private readonly now: () => number,
  ) {}

  /** Does nothing if the id is taken or was deleted, so repeating it is safe. */
  async create<K extends KindName>(
    kind: K,
    id: string,
    fields: FieldsOf<K>,
  ): Promise<boolean> {
    if (await readRow(this.sql, kind, id)) return false;
    const { schema, editable, id: idSchema } = KINDS[kind];
    const record = {
      ...schema.parse(fields),
      id: idSchema.parse(id),
      deleted: false,
      stamps: {},
    };
    await this.writePending(kind, record, {}, editable);
    return true;
  }

  /** `track` comes from `encodeTrack`; `original` is the FIT file of an import. */
  async createRide(
    id: string,
    ride: NewRide,
    track: Uint8Array,
    original?: Uint8Array,
  ): Promise<boolean> {
    if (!(await this.create("ride", id, { ...ride, ...summarizeTrack(track) })))
      return false;
    await this.writeFiles(id, track, original);
    // A bad link between pages swallows a write without any error. Reading back finds that before the commit.
    await readRow(this.sql, "ride", id);
    await readRideFile(this.sql, id, "track");
    return true;
  }

  /** For a ride that came without its files. */
  async addRideFiles(
    id: string,
    track: Uint8Array,
    original?: Uint8Array,
  ): Promise<void> {
    const row = await readRow(this.sql, "ride", id);
    if (!row || row.record.deleted) return;
    await this.writeFiles(id, track, original);
    await this.writePending("ride", row.record, row.edits, []);
  }

  /** Changes editable fields. Returns false if there is no such record, or no longer. */
  async update<K extends KindName>(
    kind: K,
    id: string,
    patch: Partial<FieldsOf<K>>,
  ): Promise<boolean> {
    const row = await readRow(this.sql, kind, id);
    if (!row || row.record.deleted) return false;
    const { schema, editable } = KINDS[kind];
    const next: Record<string, unknown> = schema.parse({
      ...row.record,
      ...patch,
    });
    const changed = editable.filter(
      (field) => next[field] !== row.record[field],
    );
    if (changed.length === 0) return true;
    const values = Object.fromEntries(
      changed.map((field) => [field, next[field]]),
    );
    await this.writePending(
      kind,
      { ...row.record, ...values },
      row.edits,
      changed,
    );
    return true;
  }

  async remove(kind: KindName, id: string): Promise<void> {
    const row = await readRow(this.sql, kind, id);
    if (!row || row.record.deleted) return;
    await this.writePending(
      kind,
      { id, deleted: true, stamps: {}, updatedAt: row.record.updatedAt },
      {},
      // To others, a deletion is the ride going private.
      ["public", "stillPublic"].includes(visibilityOf(row)) ? ["isPublic"] : [],
    );
  }

  private async writeFiles(
    id: string,
    track: Uint8Array,
    original?: Uint8Array,
  ): Promise<void> {
    await writeRideFile(this.sql, id, "track", track);
    if (original) await writeRideFile(this.sql, id, "original", original);
    await setUnsentFiles(
      this.sql,
      id,
      original ? ["track", "original"] : ["track"],
    );
  }

  private async writePending(
    kind: KindName,
    record: Pick<SyncRecord, "id" | "deleted" | "stamps"> & {
      updatedAt?: string;
    },
    earlierEdits: Stamps,
    changed: readonly string[],
  ): Promise<void> {
    const time = await nextEditTime(this.sql, this.now());
    const edits = { ...earlierEdits };
    for (const field of changed) edits[field] = time;
    // The last change may be from a phone whose clock is ahead of this one.
    const previous = record.updatedAt ? Date.parse(record.updatedAt) : 0;
    await writeRow(this.sql, kind, {
      record: { ...record, updatedAt: toInstant(Math.max(time, previous + 1)) },
      edits,
      syncState: "pending",
      refusal: null,
    });
    this.changedKinds.add(kind);
  }
}
