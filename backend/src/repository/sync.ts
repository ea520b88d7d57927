import {
  KIND_NAMES,
  MAX_PAGE_BYTES,
  MAX_UPLOAD_BYTES,
  type KindName,
  type SyncRecord,
} from "@ride-tracker/core/contract";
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
  Write,
} from "@ride-tracker/core/sync-server";
import { sql, type Generated, type JSONColumnType } from "kysely";
import type { Db } from "../database/tables";
import { deleteUploads, uploadsOf } from "./uploads";
import { withAccountLocked } from "./users";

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

function findRecords(
  db: Db,
  userId: string,
  kind: KindName,
  ids: string[],
): Promise<HeldRecord[]> {
  return db
    .selectFrom("records")
    .select(["body as record", "merged_edits as mergedEdits", FILE_TYPES])
    .where("user_id", "=", userId)
    .where("kind", "=", kind)
    .where("id", "=", sql<string>`ANY(${ids})`)
    .execute();
}

export class PostgresSyncRepository implements SyncRepository {
  constructor(private readonly db: Db) {}

  transaction<T>(
    userId: string,
    work: (transaction: AccountTransaction) => Promise<T>,
  ): Promise<T> {
    return withAccountLocked(this.db, userId, (tx) =>
      work({
        ...uploadsOf(tx, userId),
        log: (asked) => readLog(tx, userId, asked),
        find: (kind, ids) => findRecords(tx, userId, kind, ids),
        write: (write) => this.write(tx, userId, write),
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
    return rows;
  }

  pageById(
    userId: string,
    kind: KindName,
    after: string,
    limit: number,
  ): ReturnType<SyncRepository["pageById"]> {
    const id = sql<string>`id COLLATE "C"`;
    // A fingerprint leaves out the lists, which are most of a record.
    const withoutLists = sql<SyncRecord>`(
      SELECT jsonb_object_agg(key, value) FROM jsonb_each(body) WHERE jsonb_typeof(value) <> 'array'
    )`;
    return this.db
      .selectFrom("records")
      .select(["seq", withoutLists.as("record"), FILE_TYPES])
      .where("user_id", "=", userId)
      .where("kind", "=", kind)
      .where(id, ">", after)
      .orderBy(id)
      .limit(limit)
      .execute();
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
    return row ?? null;
  }

  protected async insertFiles(
    tx: Db,
    userId: string,
    files: Write["files"],
  ): Promise<void> {
    const rows = files.map(({ rideId, type, bytes }) => ({
      user_id: userId,
      ride_id: rideId,
      type,
      bytes,
    }));
    await tx.insertInto("ride_files").values(rows).execute();
  }

  private async write(
    tx: Db,
    userId: string,
    { kind, rows, files, commit }: Write,
  ): Promise<void> {
    await tx
      .with("commit", (db) =>
        db.insertInto("sync_commits").values({ user_id: userId, ...commit }),
      )
      .insertInto("records")
      .values(
        rows.map(({ record, mergedEdits, seq }) => ({
          user_id: userId,
          kind,
          id: record.id,
          seq,
          deleted: record.deleted,
          body: JSON.stringify(record),
          merged_edits: JSON.stringify(mergedEdits),
        })),
      )
      .onConflict((conflict) =>
        conflict.columns(["user_id", "kind", "id"]).doUpdateSet(({ ref }) => ({
          seq: ref("excluded.seq"),
          deleted: ref("excluded.deleted"),
          body: sql`excluded.body`,
          merged_edits: sql`excluded.merged_edits`,
        })),
      )
      .execute();
    if (files.length > 0) await this.insertFiles(tx, userId, files);
    const deletedIds = rows
      .filter(({ record }) => record.deleted)
      .map(({ record }) => record.id);
    if (deletedIds.length === 0) return;
    await deleteUploads(tx, userId, "record_id", deletedIds);
    if (kind === "ride") {
      await tx
        .deleteFrom("ride_files")
        .where("user_id", "=", userId)
        .where("ride_id", "in", deletedIds)
        .execute();
    }
  }
}
