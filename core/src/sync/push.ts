import { ApiFailure, badReply, type ApiClient, type Call } from "../api";
import {
  KINDS,
  KIND_NAMES,
  PUSH_REPLY_SCHEMAS,
  type Change,
  type ErrorReply,
  type KindName,
  type PushReply,
  type PushRequest,
  type Receipt,
  type TrackSummary,
} from "../contract";
import {
  listOwedFiles,
  listRideFiles,
  readRideFile,
  readRow,
  readRows,
  readSetting,
  setOwedFiles,
  writeRow,
  writeSetting,
  type RideFileType,
  type Sql,
  type Store,
} from "../store";
import { editClockTime } from "../store/editClock";
import { sameTrack } from "../track";
import { advanceBookmark, readBookmark } from "./bookmark";
import { listOwed, type OwedRecord } from "./outbox";
import { afterReceipt } from "./reconcile";
import { packUpload } from "./upload";

/** After this many, the fault is the server's and not one record's. */
const MAX_SERVER_FAULTS = 3;

const mayBeOneRecordsFault = ({
  status,
  code,
  retryAfterMs,
}: ApiFailure): boolean =>
  !retryAfterMs && (status === 500 || code === "bad_reply");

function confirms(receipt: Receipt, { record: sent }: Change): boolean {
  if (receipt.version !== sent.updatedAt || receipt.record.id !== sent.id)
    return false;
  if (receipt.record.deleted) return true;
  return (
    !sent.deleted &&
    (!receipt.track ||
      sameTrack(receipt.track, sent as unknown as TrackSummary))
  );
}

async function filesThatServerLacks(
  sql: Sql,
  kind: KindName,
  receipt: Receipt,
): Promise<RideFileType[]> {
  if (kind !== "ride" || receipt.record.deleted) return [];
  // Both lists, so that damage to one of them cannot settle a debt.
  const owed = (await listOwedFiles(sql, [receipt.id])).map(({ type }) => type);
  const held = [
    ...new Set([...owed, ...(await listRideFiles(sql, receipt.id))]),
  ];
  if (!held.includes("track")) return [];
  return held.filter(
    (type) => !(type === "track" ? receipt.track : receipt.hasOriginal),
  );
}

async function markFailed(
  sql: Sql,
  kind: KindName,
  sent: Change,
  refusal: ErrorReply["error"],
): Promise<void> {
  const row = await readRow(sql, kind, sent.record.id);
  // A record that changed meanwhile has not been refused yet.
  if (row?.record.updatedAt !== sent.record.updatedAt) return;
  await writeRow(sql, kind, { ...row, syncState: "failed", refusal });
}

/** Sends everything that the store owes, once. */
export class Push {
  /** The server has lost writes, so more is owed than this push set out with. */
  rewound = false;
  private readonly faults: ApiFailure[] = [];

  constructor(
    private readonly store: Store,
    private readonly api: ApiClient,
  ) {}

  /** Throws an `ApiFailure` if something stays pending. */
  async run(includeFailed: boolean): Promise<void> {
    const owed = await listOwed(this.store, includeFailed);
    const uploads = owed
      .filter(({ isNewRide }) => isNewRide)
      .map(({ id }) => id);
    for (const kind of KIND_NAMES.filter((kind) => !KINDS[kind].bulky))
      uploads.push(...(await this.sendFields(kind, owed)));
    for (const id of uploads) {
      if ((await this.send("ride", [id], "files")).length > 0)
        this.noteFault(badReply());
    }
    for (const kind of KIND_NAMES.filter((kind) => KINDS[kind].bulky))
      await this.sendFields(kind, owed);
    if (this.faults.length > 0) throw this.faults[0];
  }

  private async sendFields(
    kind: KindName,
    owed: OwedRecord[],
  ): Promise<string[]> {
    const ids = owed
      .filter((each) => each.kind === kind && !each.isNewRide)
      .map(({ id }) => id);
    const { pageSize } = KINDS[kind];
    const lacking: string[] = [];
    for (let start = 0; start < ids.length; start += pageSize) {
      const page = ids.slice(start, start + pageSize);
      lacking.push(...(await this.send(kind, page, "fields")));
    }
    return lacking;
  }

  /** Returns the rides whose files the server turned out to lack. */
  private async send(
    kind: KindName,
    ids: string[],
    what: "fields" | "files",
  ): Promise<string[]> {
    const request = await this.requestFor(kind, ids);
    const changes = request.changes as Change[];
    try {
      const call = (what === "files" && (await this.uploadCall(request))) || {
        method: "PUT" as const,
        path: KINDS[kind].path,
        json: request,
      };
      const reply = await this.api.json(call, PUSH_REPLY_SCHEMAS[kind]);
      return await this.noteReply(kind, changes, reply);
    } catch (error) {
      if (!(error instanceof ApiFailure)) throw error;
      if (error.kind !== "refused") this.noteFault(error);
      else if (ids.length > 1) return this.sendHalves(kind, ids);
      else
        await this.store.writeFromServer([kind], (sql) =>
          markFailed(sql, kind, changes[0], {
            code: error.code,
            message: error.message,
          }),
        );
      return [];
    }
  }

  /** Narrows a refusal down to the record that caused it. */
  private async sendHalves(kind: KindName, ids: string[]): Promise<string[]> {
    const half = Math.ceil(ids.length / 2);
    const lacking = await this.send(kind, ids.slice(0, half), "fields");
    return [...lacking, ...(await this.send(kind, ids.slice(half), "fields"))];
  }

  private noteFault(failure: ApiFailure): void {
    this.faults.push(failure);
    if (
      !mayBeOneRecordsFault(failure) ||
      this.faults.length >= MAX_SERVER_FAULTS
    )
      throw failure;
  }

  private requestFor(kind: KindName, ids: string[]): Promise<PushRequest> {
    const { environment } = this.store;
    return this.store.database.read(async (sql) => {
      const rows = await readRows(sql, kind, ids);
      const changes = [...rows.values()].map(({ record, edits }) => ({
        record,
        edits,
      }));
      let phoneId = await readSetting<string>(sql, "phoneId");
      if (!phoneId)
        await writeSetting(sql, "phoneId", (phoneId = environment.newId()));
      const { checkpoint } = await readBookmark(sql);
      return {
        phoneId,
        sentAt: await editClockTime(sql, environment.now()),
        checkpoint,
        changes,
      };
    });
  }

  /** `null` if the ride was deleted while it waited its turn. */
  private async uploadCall(request: PushRequest): Promise<Call | null> {
    const { id } = request.changes[0].record;
    const track = await this.store.database.read((sql) =>
      readRideFile(sql, id, "track"),
    );
    const original = await this.store.database.read((sql) =>
      readRideFile(sql, id, "original"),
    );
    return (
      track && {
        method: "POST",
        path: "/rides/sync",
        bytes: packUpload(request, { track, original }),
      }
    );
  }

  private async noteReply(
    kind: KindName,
    changes: Change[],
    reply: PushReply,
  ): Promise<string[]> {
    const receipts = new Map(
      reply.stored.map((receipt) => [receipt.id, receipt]),
    );
    const refusals = new Map(reply.refused.map(({ id, error }) => [id, error]));
    const lacking = await this.store.writeFromServer(
      reply.rewound ? KIND_NAMES : [kind],
      async (sql) => {
        const lacking: string[] = [];
        await advanceBookmark(sql, reply);
        for (const sent of changes) {
          const { id } = sent.record;
          const [receipt, refusal, local] = [
            receipts.get(id),
            refusals.get(id),
            await readRow(sql, kind, id),
          ];
          if (refusal) await markFailed(sql, kind, sent, refusal);
          else if (!receipt || !local || !confirms(receipt, sent))
            throw badReply();
          else {
            const owed = await filesThatServerLacks(sql, kind, receipt);
            if (kind === "ride") await setOwedFiles(sql, id, owed);
            if (owed.length > 0) lacking.push(id);
            await writeRow(
              sql,
              kind,
              owed.length > 0
                ? local
                : afterReceipt(local, sent, receipt.record),
            );
          }
        }
        return lacking;
      },
    );
    this.rewound ||= reply.rewound;
    return lacking;
  }
}
