import type { Position } from "../geo";
import type { Sql } from "../store";
import { readBatches, readBatchStarts, type Batch } from "./journal";

/** About the last five minutes are drawn point by point. */
const DETAILED_BATCHES = 30;
const MAX_COARSE_POINTS = 1000;

const positionsOf = (points: readonly Position[]): Position[] =>
  points.map(({ lat, lon }) => ({ lat, lon }));

/** The track for the live map: every point near the rider, and fewer as the ride grows behind. */
export class Outline {
  /** The start of every `stride`-th batch before the detailed ones. */
  private coarse: Position[] = [];
  private stride = 1;
  private readonly detailed: { seq: number; line: Position[] }[] = [];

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

  add({ seq, points }: Batch): void {
    this.detailed.push({ seq, line: positionsOf(points) });
    if (this.detailed.length <= DETAILED_BATCHES) return;
    const [oldest] = this.detailed.splice(0, 1);
    if (oldest.seq % this.stride !== 0) return;
    if (this.coarse.push(oldest.line[0]) <= MAX_COARSE_POINTS) return;
    this.coarse = this.coarse.filter((_, index) => index % 2 === 0);
    this.stride *= 2;
  }

  /** `newest` are the points that are not in a batch yet. */
  line(newest: readonly Position[]): Position[] {
    return this.coarse.concat(
      ...this.detailed.map(({ line }) => line),
      positionsOf(newest),
    );
  }
}
