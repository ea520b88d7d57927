import type { Position } from "../geo";
import type { Sql } from "../store";
import {
  readBatches,
  readBatchStarts,
  type Batch,
  type LegPosition,
} from "./journal";

/** About the last five minutes are drawn point by point. */
const DETAILED_BATCHES = 30;
const MAX_COARSE_POINTS = 1000;

export interface OutlinePoint extends Position {
  /** The line breaks before it. */
  afterPause?: true;
}

function positionsOf({
  leg,
  points,
}: Pick<Batch, "leg" | "points">): LegPosition[] {
  return points.map(({ lat, lon, afterPause }, index) => ({
    lat,
    lon,
    leg: index > 0 && afterPause ? ++leg : leg,
  }));
}

/** The track for the live map: every point near the rider, and fewer as the ride grows behind. */
export class Outline {
  /** The start of every `stride`-th batch before the detailed ones. */
  private coarse: LegPosition[] = [];
  private stride = 1;
  private readonly detailed: { seq: number; line: LegPosition[] }[] = [];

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
    this.detailed.push({ seq: batch.seq, line: positionsOf(batch) });
    if (this.detailed.length <= DETAILED_BATCHES) return;
    const [oldest] = this.detailed.splice(0, 1);
    if (oldest.seq % this.stride !== 0) return;
    if (this.coarse.push(oldest.line[0]) <= MAX_COARSE_POINTS) return;
    this.coarse = this.coarse.filter((_, index) => index % 2 === 0);
    this.stride *= 2;
  }

  /** `newest` are the points that are not in a batch yet. */
  line(newest: Pick<Batch, "leg" | "points">): OutlinePoint[] {
    return this.coarse
      .concat(...this.detailed.map(({ line }) => line), positionsOf(newest))
      .map(({ lat, lon, leg }, index, line) =>
        index > 0 && leg !== line[index - 1].leg
          ? { lat, lon, afterPause: true }
          : { lat, lon },
      );
  }
}
