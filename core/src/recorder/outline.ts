import type { Sql } from "../store";
import { readBatches, readBatchStarts, type Batch } from "./journal";
import type { TimedPosition } from "./pace";

/** About the last five minutes are drawn point by point. */
const DETAILED_BATCHES = 30;
const MAX_COARSE_POINTS = 1000;

export interface OutlinePoint extends TimedPosition {
  /** Nothing is drawn between points whose numbers differ. */
  line: number;
}

function outlineOf({ line, points }: Batch): OutlinePoint[] {
  return points.map(({ t, lat, lon }) => ({ t, lat, lon, line }));
}

/** The track for the live map: every point near the rider, and fewer as the ride grows behind. */
export class Outline {
  /** The start of every `stride`-th batch before the detailed ones. */
  private coarse: OutlinePoint[] = [];
  private stride = 1;
  private readonly detailed: { seq: number; points: OutlinePoint[] }[] = [];

  /** The outline that adding the first `batchCount` batches gave, from a bounded read. */
  static async read(sql: Sql, batchCount: number): Promise<Outline> {
    const outline = new Outline();
    const firstDetailed = Math.max(0, batchCount - DETAILED_BATCHES);
    while (firstDetailed > outline.stride * MAX_COARSE_POINTS)
      outline.stride *= 2;
    const seqs: number[] = [];
    for (let seq = 0; seq < firstDetailed; seq += outline.stride)
      seqs.push(seq);
    outline.coarse = await readBatchStarts(sql, seqs);
    for (const batch of await readBatches(sql, firstDetailed, batchCount))
      outline.add(batch);
    return outline;
  }

  add(batch: Batch): void {
    this.detailed.push({ seq: batch.seq, points: outlineOf(batch) });
    if (this.detailed.length <= DETAILED_BATCHES) return;
    const [oldest] = this.detailed.splice(0, 1);
    if (oldest.seq % this.stride !== 0) return;
    if (this.coarse.push(oldest.points[0]) <= MAX_COARSE_POINTS) return;
    this.coarse = this.coarse.filter((_, index) => index % 2 === 0);
    this.stride *= 2;
  }

  /** `open` is the batch that is still growing. */
  points(open: Batch | null): OutlinePoint[] {
    return this.coarse.concat(
      ...this.detailed.map(({ points }) => points),
      open ? outlineOf(open) : [],
    );
  }
}
