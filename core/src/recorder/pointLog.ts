import type { Database, Sql } from "../store";
import type { TrackPoint } from "../track";
import {
  nothingUnwritten,
  readBatches,
  readWaitingPoints,
  writeProgress,
  type Batch,
  type TimeSpan,
} from "./journal";
import { Outline, type OutlinePoint } from "./outline";

/** A little over 10 s, so that only a backlog fills a batch before its commit. */
const MAX_BATCH_POINTS = 12;

/** The unfinished ride's points: those in the journal, and those that have yet to be written. */
export class PointLog {
  /** More than a few seconds' worth only after a backlog, or while writes fail. */
  private unwritten = nothingUnwritten();
  private open: Batch | null = null;
  private outline: Outline | null;

  /** `state` is committed with the points. */
  constructor(
    private readonly database: Database,
    private readonly state: { batchCount: number },
  ) {
    this.outline = state.batchCount === 0 ? new Outline() : null;
  }

  append(point: TrackPoint, line: number): void {
    if (this.open?.line !== line || this.open.points.length >= MAX_BATCH_POINTS)
      this.seal();
    this.open ??= { seq: this.state.batchCount, line, points: [] };
    this.open.points.push(point);
  }

  /** `beginsStretch` keeps each batch inside one stretch. */
  appendWaiting(point: TrackPoint, beginsStretch: boolean): void {
    const { waiting } = this.unwritten;
    const last = waiting.at(-1);
    if (!beginsStretch && last && last.length < MAX_BATCH_POINTS)
      last.push(point);
    else waiting.push([point]);
  }

  /** Forgets the ride's points, for the caller to append them anew. */
  restart(): void {
    this.unwritten.batches = [];
    this.unwritten.replacesAll = true;
    this.open = null;
    this.outline = new Outline();
    this.state.batchCount = 0;
  }

  dropWaiting({ from, to }: TimeSpan): void {
    this.unwritten.decided.push({ from, to });
  }

  /** The whole track. */
  async read(sql: Sql): Promise<TrackPoint[]> {
    this.seal();
    const written = await readBatches(sql, 0, this.writtenBatches);
    let lastT = -Infinity;
    // A repair may have found a batch twice, or a garbled time in one without a checksum.
    return [...written, ...this.unwritten.batches]
      .flatMap(({ points }) => points)
      .filter(({ t }, index, all) => {
        const fits =
          t > lastT && !(t > all[index + 1]?.t && all[index + 1].t > lastT);
        if (fits) lastT = t;
        return fits;
      });
  }

  async readWaiting(sql: Sql, { from, to }: TimeSpan): Promise<TrackPoint[]> {
    const unwritten = this.unwritten.waiting
      .flat()
      .filter(({ t }) => t >= from && t <= to);
    // Not those that a failed commit may have written after all.
    const writtenTo = unwritten.length > 0 ? unwritten[0].t - 1 : to;
    const written = await readWaitingPoints(sql, { from, to: writtenTo });
    return [...written, ...unwritten];
  }

  /** If this rejects, everything is still in memory for the next try. */
  async commit(): Promise<void> {
    this.seal();
    await this.database.transaction((sql) =>
      writeProgress(sql, this.state, this.unwritten),
    );
    this.unwritten = nothingUnwritten();
  }

  /** Empty for a recovered ride until `loadOutline` has run. */
  outlinePoints(): OutlinePoint[] {
    return this.outline?.points(this.open) ?? [];
  }

  async loadOutline(): Promise<void> {
    if (this.outline) return;
    const outline = await this.database.read((sql) =>
      Outline.read(sql, this.writtenBatches),
    );
    for (const batch of this.unwritten.batches) outline.add(batch);
    this.outline = outline;
  }

  private get writtenBatches(): number {
    return this.state.batchCount - this.unwritten.batches.length;
  }

  private seal(): void {
    if (!this.open) return;
    this.state.batchCount++;
    this.unwritten.batches.push(this.open);
    this.outline?.add(this.open);
    this.open = null;
  }
}
