import {
  digestOf,
  fingerprintOf,
  KINDS,
  MAX_PAGE_BYTES,
  Refusal,
  type HeadsReply,
  type History,
  type IndexReply,
  type KindName,
  type PullReply,
} from "../contract";
import type { RideFileType } from "../store";
import { packJson } from "../sync/upload";
import { commitOf, historyOf } from "./history";
import { sliceOf, type ByteRange, type Slice } from "./range";
import type { SyncRepository } from "./repository";

function found<T>(value: T | null): T {
  if (value) return value;
  throw new Refusal(404, "not_found", "The server does not hold this.");
}

/** What one account reads. The history is read last, so that its checkpoint covers the whole reply. */
export class SyncReads {
  constructor(
    private readonly repository: SyncRepository,
    private readonly userId: string,
  ) {}

  async heads(checkpoint?: string): Promise<HeadsReply> {
    const cursors = await this.repository.heads(this.userId);
    return { ...(await this.history(checkpoint)), cursors };
  }

  async pull(
    kind: KindName,
    {
      cursor,
      checkpoint,
      maxBytes,
    }: { cursor: number; checkpoint?: string; maxBytes?: number },
  ): Promise<PullReply> {
    const { pageSize } = KINDS[kind];
    const budget = maxBytes ?? MAX_PAGE_BYTES;
    const rows = await this.repository.page(
      this.userId,
      kind,
      cursor,
      pageSize + 1,
      budget,
    );
    let bytes = 0;
    const fitting = rows
      .slice(0, pageSize)
      .filter((row) => (bytes += row.bytes) <= budget);
    const page = fitting.length > 0 ? fitting : rows.slice(0, 1);
    const records = page.map(({ record }) => record);
    const large =
      maxBytes && page.length > fitting.length ? records.pop() : undefined;
    return {
      ...(await this.history(checkpoint)),
      records,
      large: large && { id: large.id, digest: digestOf(packJson(large)) },
      cursor: page.at(-1)?.seq ?? cursor,
      more: rows.length > fitting.length,
    };
  }

  async index(
    kind: KindName,
    after: string,
    limit: number,
    checkpoint?: string,
  ): Promise<IndexReply> {
    const head = (await this.repository.heads(this.userId))[kind] ?? 0;
    const { rows, more } = await this.repository.pageById(
      this.userId,
      kind,
      after,
      limit,
    );
    return {
      ...(await this.history(checkpoint)),
      entries: rows.map(({ record, seq, files }) => ({
        id: record.id,
        seq,
        fingerprint: fingerprintOf(record),
        files,
      })),
      head,
      more,
    };
  }

  async record(kind: KindName, id: string, range?: ByteRange): Promise<Slice> {
    return sliceOf(
      packJson(found(await this.repository.record(this.userId, kind, id))),
      range,
    );
  }

  async file(
    rideId: string,
    type: RideFileType,
    range?: ByteRange,
  ): Promise<Slice> {
    return found(await this.repository.file(this.userId, rideId, type, range));
  }

  private async history(checkpoint?: string): Promise<History> {
    return historyOf(
      await this.repository.log(this.userId, commitOf(checkpoint)),
      checkpoint,
    );
  }
}
