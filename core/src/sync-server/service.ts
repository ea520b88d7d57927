import {
  KINDS,
  RECORD_SCHEMAS,
  Refusal,
  pushRequestSchema,
  type Change,
  type HeadsReply,
  type History,
  type KindName,
  type PullReply,
  type PushReply,
  type PushRequest,
  type Receipt,
  type SyncRecord,
  type TrackSummary,
} from "../contract";
import type { Environment, RideFileType } from "../store";
import { unpackUpload, type RideFiles } from "../sync/upload";
import { sameTrack, validateTrack, type BoundedInflate } from "../track";
import type {
  Commit,
  CommitLog,
  HeldRecord,
  SyncRepository,
  Write,
} from "./repository";
import { settle, type Settled } from "./settle";

function commitOf(checkpoint: string | undefined): Commit | null {
  if (!checkpoint) return null;
  const dash = checkpoint.indexOf("-");
  return {
    seq: Number(checkpoint.slice(0, dash)),
    token: checkpoint.slice(dash + 1),
  };
}

function historyOf(
  { latest, known }: CommitLog,
  checkpoint: string | undefined,
): History {
  return {
    checkpoint: latest && `${latest.seq}-${latest.token}`,
    rewound: checkpoint !== undefined && !known,
  };
}

const trackNamedBy = ({
  pointCount,
  trackChecksum,
}: SyncRecord): TrackSummary => ({ pointCount, trackChecksum }) as TrackSummary;

function receiptFor(sent: SyncRecord, { record, files }: HeldRecord): Receipt {
  return {
    id: sent.id,
    version: sent.updatedAt,
    record,
    track: files.includes("track") ? trackNamedBy(record) : null,
    hasOriginal: files.includes("original"),
  };
}

function validateChanges(
  kind: KindName,
  request: PushRequest,
): { changes: Change[]; refused: PushReply["refused"] } {
  const changes = new Map<string, Change>();
  const refused: PushReply["refused"] = [];
  for (const { record, edits } of request.changes) {
    const parsed = RECORD_SCHEMAS[kind].safeParse(record);
    if (changes.has(record.id)) {
      throw new Refusal(
        400,
        "invalid_request",
        "A record is in this request twice.",
      );
    } else if (parsed.success) {
      changes.set(record.id, { record: parsed.data, edits });
    } else {
      const message = `The field ${parsed.error.issues[0].path.join(".")} is not valid.`;
      refused.push({
        id: record.id,
        error: { code: "invalid_record", message },
      });
    }
  }
  return { changes: [...changes.values()], refused };
}

const differ = (a: Settled | undefined, b: Settled): boolean =>
  JSON.stringify([a?.record, a?.ledger]) !==
  JSON.stringify([b.record, b.ledger]);

/** The server's half of sync, for every kind of record. */
export class SyncService {
  constructor(
    private readonly repository: SyncRepository,
    private readonly environment: Environment & { inflate: BoundedInflate },
  ) {}

  /** Stores a ride with its track in one transaction. */
  async upload(userId: string, body: unknown): Promise<PushReply> {
    if (!(body instanceof Uint8Array)) {
      throw new Refusal(
        415,
        "unsupported_type",
        "An upload must be application/octet-stream.",
      );
    }
    const { request, files } = this.readUpload(body);
    return this.push(userId, "ride", request, files);
  }

  async push(
    userId: string,
    kind: KindName,
    request: PushRequest,
    files?: RideFiles,
  ): Promise<PushReply> {
    const { changes, refused } = validateChanges(kind, request);
    const now = this.environment.now();
    const sender = {
      phoneId: request.phoneId,
      aheadMs: Math.max(0, request.sentAt - now),
      now,
    };
    return this.repository.transaction(userId, async (transaction) => {
      const log = await transaction.log(commitOf(request.checkpoint));
      const found = await transaction.find(
        kind,
        changes.map(({ record }) => record.id),
      );
      const heldById = new Map(found.map((held) => [held.record.id, held]));
      const commit = {
        seq: log.latest?.seq ?? 0,
        token: this.environment.newId().slice(0, 13),
      };
      const write: Write = { kind, rows: [], files: [], commit };

      const stored = changes.map((change) => {
        const held = heldById.get(change.record.id);
        const settled = settle(KINDS[kind].editable, held, change, sender);
        const kept = settled.record.deleted ? [] : (held?.files ?? []);
        const added = files
          ? filesToAdd(change.record, { ...settled, files: kept }, files)
          : [];
        write.files.push(...added);
        if (added.length > 0 || differ(held, settled))
          write.rows.push({ ...settled, seq: ++commit.seq });
        return receiptFor(change.record, {
          ...settled,
          files: [...kept, ...added.map(({ type }) => type)],
        });
      });

      const changed = write.rows.length > 0;
      if (changed) await transaction.write(write);
      const history = historyOf(
        changed ? { ...log, latest: commit } : log,
        request.checkpoint,
      );
      return { ...history, stored, refused };
    });
  }

  async heads(userId: string, checkpoint?: string): Promise<HeadsReply> {
    const cursors = await this.repository.heads(userId);
    return { ...(await this.history(userId, checkpoint)), cursors };
  }

  async pull(
    userId: string,
    kind: KindName,
    cursor: number,
    checkpoint?: string,
  ): Promise<PullReply> {
    const { pageSize } = KINDS[kind];
    const rows = await this.repository.page(userId, kind, cursor, pageSize + 1);
    const page = rows.slice(0, pageSize);
    return {
      // Read after the page, so that the checkpoint covers all of it.
      ...(await this.history(userId, checkpoint)),
      records: page.map(({ record }) => record),
      cursor: page.at(-1)?.seq ?? cursor,
      more: rows.length > pageSize,
    };
  }

  async file(
    userId: string,
    rideId: string,
    type: RideFileType,
  ): Promise<Uint8Array> {
    const bytes = await this.repository.file(userId, rideId, type);
    if (!bytes)
      throw new Refusal(
        404,
        "not_found",
        "The server does not hold this file.",
      );
    return bytes;
  }

  private async history(userId: string, checkpoint?: string): Promise<History> {
    return historyOf(
      await this.repository.log(userId, commitOf(checkpoint)),
      checkpoint,
    );
  }

  private readUpload(body: Uint8Array): {
    request: PushRequest;
    files: RideFiles;
  } {
    const { inflate } = this.environment;
    try {
      const { push, files } = unpackUpload(body, inflate);
      const request = pushRequestSchema.safeParse(push).data;
      if (request?.changes.length !== 1)
        throw new Error("It must describe one ride.");
      const named = trackNamedBy(request.changes[0].record as SyncRecord);
      if (!sameTrack(named, validateTrack(files.track, inflate))) {
        throw new Error("The track is not the one that the ride names.");
      }
      return { request, files };
    } catch (error) {
      throw new Refusal(
        400,
        "invalid_upload",
        `The upload cannot be read. ${(error as Error).message}`,
      );
    }
  }
}

function filesToAdd(
  sent: SyncRecord,
  held: HeldRecord,
  files: RideFiles,
): Write["files"] {
  if (held.record.deleted) return [];
  if (!sameTrack(trackNamedBy(held.record), trackNamedBy(sent))) {
    throw new Refusal(
      409,
      "track_conflict",
      "The server holds this ride with another track.",
    );
  }
  return (["track", "original"] as const).flatMap((type) => {
    const bytes = files[type];
    return bytes && !held.files.includes(type)
      ? [{ rideId: sent.id, type, bytes }]
      : [];
  });
}
