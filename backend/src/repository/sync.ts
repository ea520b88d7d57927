import {
  KIND_NAMES,
  MAX_PAGE_BYTES,
  MAX_PUSH_BYTES,
  MAX_UPLOAD_BYTES,
  Refusal,
  type KindName,
  type SyncRecord,
} from "@ride-tracker/core/contract";
import { sum } from "@ride-tracker/core/numbers";
import type { RideFileType } from "@ride-tracker/core/store";
import type {
  AccountTransaction,
  ByteRange,
  Commit,
  CommitLog,
  HeldRecord,
  MergedEdits,
  PageRow,
  Slice,
  SyncRepository,
} from "@ride-tracker/core/sync-server";
import { sql, type Generated, type JSONColumnType } from "kysely";
import type { Db } from "../database/tables";
import { BINARY_DISCOUNT, noteWork } from "../http/fairShare";
import { insertFiles, writeRecords } from "./syncWrite";
import { uploadsOf } from "./uploads";
import { storedBytesOf, withAccountLocked } from "./users";

declare module "../database/tables" {
  interface Tables {
    records: {
      user_id: string;
      kind: KindName;
      id: string;
      seq: number;
      deleted: boolean;
      body: JSONColumnType<SyncRecord>;
      merged_edits: JSONColumnType<MergedEdits>;
      bytes: Generated<number>;
      created_at: Generated<Date>;
    };
    ride_files: {
      user_id: string;
      ride_id: string;
      type: RideFileType;
      bytes: Uint8Array;
    };
    sync_commits: { user_id: string; seq: number; token: string };
  }
}

async function readLog(
  db: Db,
  userId: string,
  asked: Commit | null,
): Promise<CommitLog> {
  const latest = await db
    .selectFrom("sync_commits")
    .select(["seq", "token"])
    .select(
      sql<boolean>`EXISTS (
        SELECT FROM sync_commits
        WHERE user_id = ${userId} AND seq = ${asked?.seq ?? 0} AND token = ${asked?.token ?? ""}
      )`.as("known"),
    )
    .where("user_id", "=", userId)
    .orderBy("seq", "desc")
    .limit(1)
    .executeTakeFirst();
  return { latest: latest ?? null, known: latest?.known ?? false };
}

const FILE_TYPES = sql<RideFileType[]>`ARRAY(
  SELECT type FROM ride_files
  WHERE user_id = records.user_id AND ride_id = records.id AND records.kind = 'ride'
)`.as("files");

/** Refuses more than one request could have written at once. A phone then asks for half as many. */
async function findRecords(
  db: Db,
  userId: string,
  kind: KindName,
  ids: string[],
): Promise<HeldRecord[]> {
  const fits = sql`sum(bytes) OVER () <= ${2 * MAX_PUSH_BYTES}::int OR count(*) OVER () = 1`;
  const rows = await db
    .selectFrom("records")
    .select([
      sql<SyncRecord>`CASE WHEN ${fits} THEN body END`.as("record"),
      "bytes",
      "merged_edits as mergedEdits",
      FILE_TYPES,
    ])
    .where("user_id", "=", userId)
    .where("kind", "=", kind)
    .where("id", "=", sql<string>`ANY(${ids})`)
    .execute();
  if (rows.some(({ record }) => !record))
    throw new Refusal(
      413,
      "too_large",
      "These records are too large to change at once.",
    );
  return counted(rows).map(({ bytes, ...held }) => held);
}

function counted<Row extends { bytes: number }>(rows: Row[]): Row[] {
  noteWork(sum(rows.map(({ bytes }) => bytes)));
  return rows;
}

export class PostgresSyncRepository implements SyncRepository {
  constructor(
    private readonly db: Db,
    private readonly storeFiles = insertFiles,
  ) {}

  transaction<T>(
    userId: string,
    work: (transaction: AccountTransaction) => Promise<T>,
  ): Promise<T> {
    return withAccountLocked(this.db, userId, (tx) =>
      work({
        ...uploadsOf(tx, userId),
        storedBytes: () => storedBytesOf(tx, userId),
        log: (asked) => readLog(tx, userId, asked),
        find: (kind, ids) => findRecords(tx, userId, kind, ids),
        write: (write) => writeRecords(tx, userId, write, this.storeFiles),
      }),
    );
  }

  log(userId: string, asked: Commit | null): Promise<CommitLog> {
    return readLog(this.db, userId, asked);
  }

  async heads(userId: string): Promise<Record<string, number>> {
    // One index look-up per kind; GROUP BY would read every record of the account.
    const { rows } = await sql<{ kind: string; seq: number }>`
      SELECT kinds.kind, newest.seq
      FROM unnest(${KIND_NAMES}::text[]) AS kinds (kind), LATERAL (
        SELECT seq FROM records WHERE user_id = ${userId} AND kind = kinds.kind ORDER BY seq DESC LIMIT 1
      ) AS newest`.execute(this.db);
    return Object.fromEntries(rows.map(({ kind, seq }) => [kind, seq]));
  }

  async page(
    userId: string,
    kind: KindName,
    after: number,
    limit: number,
    maxBytes = MAX_PAGE_BYTES,
  ): Promise<PageRow[]> {
    const { rows } = await sql<PageRow>`
      SELECT seq, bytes, body AS record FROM (
        SELECT seq, bytes, body, sum(bytes) OVER (ORDER BY seq) - bytes AS bytes_before FROM records
        WHERE user_id = ${userId} AND kind = ${kind} AND seq > ${after} ORDER BY seq LIMIT ${limit}
      ) AS candidates WHERE bytes_before <= ${maxBytes} ORDER BY seq`.execute(
      this.db,
    );
    return counted(rows);
  }

  async pageById(
    userId: string,
    kind: KindName,
    after: string,
    limit: number,
  ): ReturnType<SyncRepository["pageById"]> {
    type Row = PageRow & { files: RideFileType[]; candidates: number };
    // A fingerprint leaves out the lists, which are most of a record.
    const { rows } = await sql<Row>`
      SELECT seq, bytes, candidates, ${FILE_TYPES},
        (SELECT jsonb_object_agg(key, value) FROM jsonb_each(body) WHERE jsonb_typeof(value) <> 'array') AS record
      FROM (
        SELECT *, sum(bytes) OVER (ORDER BY id COLLATE "C") - bytes AS bytes_before, count(*) OVER () AS candidates FROM (
          SELECT * FROM records WHERE user_id = ${userId} AND kind = ${kind} AND id COLLATE "C" > ${after}
          ORDER BY id COLLATE "C" LIMIT ${limit}
        ) AS next
      ) AS records WHERE bytes_before <= ${MAX_PAGE_BYTES} ORDER BY id COLLATE "C"`.execute(
      this.db,
    );
    return {
      rows: counted(rows),
      more: rows.length === limit || rows.length < (rows[0]?.candidates ?? 0),
    };
  }

  async record(
    userId: string,
    kind: KindName,
    id: string,
  ): Promise<SyncRecord | null> {
    return (await findRecords(this.db, userId, kind, [id]))[0]?.record ?? null;
  }

  async file(
    userId: string,
    rideId: string,
    type: RideFileType,
    range?: ByteRange,
  ): Promise<Slice | null> {
    const { offset, length } = range ?? { offset: 0, length: MAX_UPLOAD_BYTES };
    const row = await this.db
      .selectFrom("ride_files")
      .select([
        sql<Uint8Array>`substr(bytes, ${offset + 1}, ${length})`.as("bytes"),
        sql<number>`length(bytes)`.as("total"),
      ])
      .where("user_id", "=", userId)
      .where("ride_id", "=", rideId)
      .where("type", "=", type)
      .executeTakeFirst();
    noteWork((row?.total ?? 0) / BINARY_DISCOUNT);
    return row ?? null;
  }
}
