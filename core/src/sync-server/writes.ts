import {
  KINDS,
  RECORD_SCHEMAS,
  Refusal,
  parseToFirstFault,
  pushRequestSchema,
  type Change,
  type History,
  type KindName,
  type PushReply,
  type PushRequest,
  type SyncRecord,
} from "../contract";
import { sum } from "../numbers";
import type { RideFileType } from "../store";
import { unpackJson, unpackUpload, type RideFiles } from "../sync/upload";
import { sameTrack, validateTrack } from "../track";
import { commitOf, historyOf } from "./history";
import { merge, type Merged } from "./merge";
import { receiptFor, shortened, trackNamedBy } from "./receipt";
import type {
  AccountTransaction,
  HeldRecord,
  SyncRepository,
  Write,
} from "./repository";
import type { ServerEnvironment } from "./service";
import { Uploads } from "./uploads";

/** The digests of finished uploads that stand in for parts of a push. */
interface Uploaded {
  changes?: string;
  track?: string;
}

function validateChanges(
  kind: KindName,
  sent: PushRequest["changes"],
): { changes: Change[]; refused: PushReply["refused"] } {
  if (sent.length === 0)
    throw new Refusal(400, "invalid_request", "The request has no changes.");
  const changes = new Map<string, Change>();
  const refused: PushReply["refused"] = [];
  for (const { record, edits } of sent) {
    if (changes.has(record.id))
      throw new Refusal(
        400,
        "invalid_request",
        "A record is in this request twice.",
      );
    const parsed = parseToFirstFault(RECORD_SCHEMAS[kind], record);
    if (parsed.success) changes.set(record.id, { record: parsed.data, edits });
    else {
      const message = `The field ${parsed.error.issues[0].path.join(".")} is not valid.`;
      refused.push({
        id: record.id,
        error: { code: "invalid_record", message },
      });
    }
  }
  return { changes: [...changes.values()], refused };
}

/** Whatever `read` throws is the upload's fault. */
function readingUpload<T>(read: () => T): T {
  try {
    return read();
  } catch (error) {
    throw new Refusal(
      400,
      "invalid_upload",
      `The upload cannot be read. ${(error as Error).message}`,
    );
  }
}

function parsed<T>(result: { data?: T }): T {
  if (result.data) return result.data;
  throw new Error("It does not describe records.");
}

const differ = (a: Merged | undefined, b: Merged): boolean =>
  JSON.stringify([a?.record, a?.mergedEdits]) !==
  JSON.stringify([b.record, b.mergedEdits]);

function filesToAdd(
  sent: SyncRecord,
  held: HeldRecord,
  files: RideFiles,
): Write["files"] {
  if (held.record.deleted) return [];
  if (!sameTrack(trackNamedBy(held.record), trackNamedBy(sent)))
    throw new Refusal(
      409,
      "track_conflict",
      "The server holds this ride with another track.",
    );
  return (["track", "original"] as const).flatMap((type) => {
    const bytes = files[type];
    return bytes && !held.files.includes(type)
      ? [{ rideId: sent.id, type, bytes }]
      : [];
  });
}

/** What one account writes. */
export class SyncWrites {
  constructor(
    private readonly repository: SyncRepository,
    private readonly environment: ServerEnvironment,
    private readonly userId: string,
    private readonly protocol: number,
  ) {}

  uploads<T>(work: (uploads: Uploads) => Promise<T>): Promise<T> {
    return this.repository.transaction(this.userId, (transaction) =>
      work(new Uploads(transaction, this.environment.now())),
    );
  }

  async push(
    kind: KindName,
    request: PushRequest,
    uploaded: Uploaded,
  ): Promise<PushReply> {
    return this.store(kind, await this.completed(request, uploaded));
  }

  /** Stores a ride with its track in one transaction. */
  async pushRide(body: Uint8Array, uploaded: Uploaded): Promise<PushReply> {
    const { inflate } = this.environment;
    const { push, files } = readingUpload(() => unpackUpload(body, inflate));
    const request = await this.completed(
      readingUpload(() => parsed(parseToFirstFault(pushRequestSchema, push))),
      uploaded,
    );
    if (uploaded.track) files.track = await this.take(uploaded.track);
    readingUpload(() => {
      if (request.changes.length !== 1)
        throw new Error("It must describe one ride.");
      const named = trackNamedBy(request.changes[0].record as SyncRecord);
      if (!sameTrack(named, validateTrack(files.track, inflate)))
        throw new Error("The track is not the one that the ride names.");
    });
    if (files.original && !(await this.environment.isFitRide(files.original)))
      files.original = null;
    return this.store("ride", request, files);
  }

  /** A deleted ride, or one that has its original, takes it without keeping it. */
  async addOriginal(
    rideId: string,
    digest: string,
    checkpoint?: string,
  ): Promise<History & { digest: string }> {
    const bytes = await this.take(digest);
    if (!(await this.environment.isFitRide(bytes)))
      throw new Refusal(
        400,
        "invalid_original",
        "The file is not a FIT file that could be imported.",
      );
    return this.commit("ride", checkpoint, async (transaction, write) => {
      const [held] = await transaction.find("ride", [rideId]);
      if (held && !held.record.deleted && !held.files.includes("original")) {
        write.rows.push({ ...held, seq: ++write.commit.seq, isNew: false });
        write.files.push({ rideId, type: "original", bytes });
      }
      return { digest };
    });
  }

  private async take(digest: string): Promise<Uint8Array> {
    const bytes = await this.uploads((uploads) => uploads.take(digest));
    if (bytes) return bytes;
    throw new Refusal(
      409,
      "upload_missing",
      "That upload has not arrived whole. Send its parts again.",
    );
  }

  private async completed(
    request: PushRequest,
    uploaded: Uploaded,
  ): Promise<PushRequest> {
    if (!uploaded.changes) return request;
    const packed = await this.take(uploaded.changes);
    const changes = readingUpload(() =>
      parsed(
        parseToFirstFault(
          pushRequestSchema.shape.changes,
          unpackJson(packed, this.environment.inflate),
        ),
      ),
    );
    return { ...request, changes };
  }

  private store(
    kind: KindName,
    request: PushRequest,
    files?: RideFiles,
  ): Promise<PushReply> {
    const { changes, refused } = validateChanges(kind, request.changes);
    const now = this.environment.now();
    const sender = {
      phoneId: request.phoneId,
      aheadMs: Math.max(0, request.sentAt - now),
      now,
    };
    return this.commit(kind, request.checkpoint, async (transaction, write) => {
      const found = await transaction.find(
        kind,
        changes.map(({ record }) => record.id),
      );
      const heldById = new Map(found.map((held) => [held.record.id, held]));
      const stored = changes.map((change) => {
        const held = heldById.get(change.record.id);
        const merged = merge(KINDS[kind].editable, held, change, sender);
        const kept: RideFileType[] = merged.record.deleted
          ? []
          : (held?.files ?? []);
        const added = files
          ? filesToAdd(change.record, { ...merged, files: kept }, files)
          : [];
        write.files.push(...added);
        if (added.length > 0 || differ(held, merged))
          write.rows.push({ ...merged, seq: ++write.commit.seq, isNew: !held });
        const receipt = receiptFor(change.record, {
          ...merged,
          files: [...kept, ...added.map(({ type }) => type)],
        });
        return this.protocol > 1 ? shortened(receipt, change.record) : receipt;
      });
      return { stored, refused };
    });
  }

  /** Edits and deletions have more room, so that a rider past the quota can still go private and make space. */
  private async checkQuota(
    transaction: AccountTransaction,
    { rows, files }: Write,
  ): Promise<void> {
    if (rows.every(({ record, isNew }) => record.deleted && !isNew)) return;
    const { quotaBytes } = this.environment;
    const adds =
      files.length > 0 ||
      rows.some(({ record, isNew }) => isNew && !record.deleted);
    const bytes =
      (await transaction.storedBytes()) +
      sum(files.map((file) => file.bytes.length));
    if (bytes > (adds ? quotaBytes : 2 * quotaBytes))
      throw new Refusal(
        403,
        "quota_exceeded",
        "This account's storage on the server is full.",
      );
  }

  /** Commits what `fill` adds to a write, if that is anything. */
  private commit<T>(
    kind: KindName,
    checkpoint: string | undefined,
    fill: (transaction: AccountTransaction, write: Write) => Promise<T>,
  ): Promise<T & History> {
    return this.repository.transaction(this.userId, async (transaction) => {
      const log = await transaction.log(commitOf(checkpoint));
      const commit = {
        seq: log.latest?.seq ?? 0,
        token: this.environment.newId().slice(0, 13),
      };
      const write: Write = { kind, rows: [], files: [], commit };
      const reply = await fill(transaction, write);
      const changed = write.rows.length > 0;
      if (changed) {
        await this.checkQuota(transaction, write);
        await transaction.write(write);
      }
      return {
        ...historyOf(changed ? { ...log, latest: commit } : log, checkpoint),
        ...reply,
      };
    });
  }
}
