import {
  KIND_NAMES,
  type KindName,
  type SyncRecord,
} from "@ride-tracker/core/contract";
import type { RideFileType } from "@ride-tracker/core/store";
import type {
  AccountTransaction,
  Commit,
  CommitLog,
  HeldRecord,
  Ledger,
  SyncRepository,
  Write,
} from "@ride-tracker/core/sync-server";
import { sql, type Generated, type JSONColumnType } from "kysely";
import type { Db } from "../database/tables";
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
      ledger: JSONColumnType<Ledger>;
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

function findRecords(
  db: Db,
  userId: string,
  kind: KindName,
  ids: string[],
): Promise<HeldRecord[]> {
  return db
    .selectFrom("records")
    .select(["body as record", "ledger"])
    .select(
      sql<RideFileType[]>`ARRAY(
        SELECT type FROM ride_files
        WHERE user_id = records.user_id AND ride_id = records.id AND records.kind = 'ride'
      )`.as("files"),
    )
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

  page(
    userId: string,
    kind: KindName,
    after: number,
    limit: number,
  ): Promise<{ seq: number; record: SyncRecord }[]> {
    return this.db
      .selectFrom("records")
      .select(["seq", "body as record"])
      .where("user_id", "=", userId)
      .where("kind", "=", kind)
      .where("seq", ">", after)
      .orderBy("seq")
      .limit(limit)
      .execute();
  }

  async file(
    userId: string,
    rideId: string,
    type: RideFileType,
  ): Promise<Uint8Array | null> {
    const row = await this.db
      .selectFrom("ride_files")
      .select("bytes")
      .where("user_id", "=", userId)
      .where("ride_id", "=", rideId)
      .where("type", "=", type)
      .executeTakeFirst();
    return row?.bytes ?? null;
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
        rows.map(({ record, ledger, seq }) => ({
          user_id: userId,
          kind,
          id: record.id,
          seq,
          deleted: record.deleted,
          body: JSON.stringify(record),
          ledger: JSON.stringify(ledger),
        })),
      )
      .onConflict((conflict) =>
        conflict.columns(["user_id", "kind", "id"]).doUpdateSet(({ ref }) => ({
          seq: ref("excluded.seq"),
          deleted: ref("excluded.deleted"),
          body: sql`excluded.body`,
          ledger: sql`excluded.ledger`,
        })),
      )
      .execute();
    if (files.length > 0) await this.insertFiles(tx, userId, files);
    const deletedIds = rows
      .filter(({ record }) => record.deleted)
      .map(({ record }) => record.id);
    if (kind === "ride" && deletedIds.length > 0) {
      await tx
        .deleteFrom("ride_files")
        .where("user_id", "=", userId)
        .where("ride_id", "in", deletedIds)
        .execute();
    }
  }
}
