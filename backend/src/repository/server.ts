import { sql } from "kysely";
import type { Db } from "../database/tables";

declare module "../database/tables" {
  interface Tables {
    server_secret: { secret: string };
  }
}

/** Keeps `candidate` unless there already is a secret, and returns the one that is kept. */
export async function keepFirstSecret(
  db: Db,
  candidate: string,
): Promise<string> {
  await db
    .insertInto("server_secret")
    .values({ secret: candidate })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const kept = await db
    .selectFrom("server_secret")
    .select("secret")
    .executeTakeFirstOrThrow();
  return kept.secret;
}

export async function ping(db: Db): Promise<void> {
  await sql`SELECT 1`.execute(db);
}

const EXPIRING_TABLES = [
  "sessions",
  "sign_in_codes",
  "rate_limits",
  "uploads",
] as const;

/** A phone whose last commit is older only compares its records once, as after a restore. */
const COMMITS_KEPT = 50_000;

export async function deleteExpiredRows(db: Db, now: Date): Promise<void> {
  await sql`
    DELETE FROM sync_commits USING (
      SELECT id, (SELECT max(seq) FROM sync_commits WHERE user_id = users.id) AS newest FROM users
    ) AS account WHERE user_id = account.id AND seq < newest - ${COMMITS_KEPT}`.execute(
    db,
  );
  for (const table of EXPIRING_TABLES)
    await db.deleteFrom(table).where("expires_at", "<=", now).execute();
}

/** What a PostgreSQL server's background processes do: reuse deleted rows' space and trim the log. */
export async function vacuumAndCheckpoint(db: Db): Promise<void> {
  await sql`VACUUM ANALYZE`.execute(db);
  await sql`CHECKPOINT`.execute(db);
}
