import { sql } from "kysely";
import type { Db } from "../database/tables";

interface RateWindow {
  used: number;
  expires_at: Date;
}

declare module "../database/tables" {
  interface Tables {
    rate_limits: RateWindow & { key: string };
  }
}

/** Adds to the running window of `key`, or starts `fresh` if that one is over. */
export function addToWindow(
  db: Db,
  key: string,
  fresh: RateWindow,
  now: Date,
): Promise<RateWindow> {
  const running = sql`rate_limits.expires_at > ${now}`;
  return db
    .insertInto("rate_limits")
    .values({ key, ...fresh })
    .onConflict((conflict) =>
      conflict.column("key").doUpdateSet({
        used: sql`excluded.used + CASE WHEN ${running} THEN rate_limits.used ELSE 0 END`,
        expires_at: sql`CASE WHEN ${running} THEN rate_limits.expires_at ELSE excluded.expires_at END`,
      }),
    )
    .returning(["used", "expires_at"])
    .executeTakeFirstOrThrow();
}

export async function deleteWindow(db: Db, key: string): Promise<void> {
  await db.deleteFrom("rate_limits").where("key", "=", key).execute();
}
