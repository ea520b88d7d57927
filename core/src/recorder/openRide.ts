import { rideFigures, SECOND_MS } from "../ride";
import { newRide, type Store } from "../store";
import { encodeTrack } from "../track";
import type { Shield } from "./attachments";
import type { Arrival } from "./fix";
import {
  clearJournal,
  readBatches,
  writeProgress,
  type Batch,
} from "./journal";
import { Outline, type OutlinePoint } from "./outline";
import {
  takeArrivals,
  takeHeld,
  type RideState,
  type Stretch,
} from "./rideState";

const BATCH_MS = 10 * SECOND_MS;

export interface Delivery {
  arrivals: Arrival[];
  /** The times of all its fixes, usable or not. */
  times: number[];
}

/** The unfinished ride, and the little of it that is not on disk yet. One call at a time. */
export class OpenRide {
  /** Something in memory has yet to be written. */
  dirty = false;
  private open: Stretch = { points: [], splits: [] };
  /** More than one only while writes fail. */
  private unwritten: Batch[] = [];
  private outline: Outline | null;
  private triedAtFixTime = 0;

  constructor(
    private readonly store: Store,
    private readonly shield: Shield,
    readonly state: RideState,
  ) {
    this.outline = state.batchCount === 0 ? new Outline() : null;
  }

  /** Returns whether a commit is due, by the fixes' own times: timers stop in the background. */
  take({ arrivals, times }: Delivery): boolean {
    this.state.fixCount += times.length;
    if (takeArrivals(this.state, arrivals, this.open, this.shield))
      this.dirty = true;
    if (
      !this.dirty ||
      !times.some((t) => Math.abs(t - this.triedAtFixTime) >= BATCH_MS)
    )
      return false;
    this.triedAtFixTime = times.reduce(
      (newest, t) => (t > newest ? t : newest),
      0,
    );
    return true;
  }

  takeHeld(): void {
    takeHeld(this.state, this.open, this.shield);
  }

  /** If this rejects, everything is still in memory for the next try. */
  async commit(): Promise<void> {
    this.sealBatch();
    await this.store.database.transaction((sql) =>
      writeProgress(sql, this.state, this.unwritten),
    );
    this.unwritten = [];
    this.dirty = false;
  }

  /** One transaction makes the ride and removes its journal, so a kill leaves one or the other. */
  async save(name: string): Promise<void> {
    this.sealBatch();
    const { id, bikeId, routeId, metrics, weightKg } = this.state;
    await this.store.write(async (writer) => {
      const batches = [
        ...(await readBatches(writer.sql, 0, this.writtenBatches)),
        ...this.unwritten,
      ];
      const splits = batches.flatMap((batch) => batch.splits);
      const track = encodeTrack(batches.flatMap((batch) => batch.points));
      // First, so that on a full disk the ride can take the journal's pages.
      await clearJournal(writer.sql);
      await writer.createRide(
        id,
        newRide(rideFigures(metrics, splits, weightKg), {
          name,
          bikeId,
          routeId,
        }),
        track,
      );
    });
  }

  /** Empty for a recovered ride until `loadOutline` has run. */
  line(): OutlinePoint[] {
    return this.outline?.line(this.openBatch()) ?? [];
  }

  async loadOutline(): Promise<void> {
    if (this.outline) return;
    const outline = await this.store.database.read((sql) =>
      Outline.read(sql, this.writtenBatches),
    );
    for (const batch of this.unwritten) outline.add(batch);
    this.outline = outline;
  }

  private get writtenBatches(): number {
    return this.state.batchCount - this.unwritten.length;
  }

  private openBatch(): Batch {
    const { batchCount, pauseCount } = this.state;
    const later = this.open.points.slice(1).filter((point) => point.afterPause);
    return { seq: batchCount, leg: pauseCount - later.length, ...this.open };
  }

  private sealBatch(): void {
    if (this.open.points.length === 0) return;
    const batch = this.openBatch();
    this.state.batchCount++;
    this.open = { points: [], splits: [] };
    this.unwritten.push(batch);
    this.outline?.add(batch);
  }
}
