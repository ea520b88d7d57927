import { sql } from "kysely";
import type { Db } from "./tables";

/** Each after those that it refers to. The address index is left out, since the server fills it from the region. */
export const COPIED_TABLES = [
  "server_secret",
  "users",
  "deleted_accounts",
  "sessions",
  "sign_in_codes",
  "rate_limits",
  "identities",
  "records",
  "ride_files",
  "ride_outlines",
  "sync_commits",
  "uploads",
  "upload_parts",
  "media",
] as const;
type Table = (typeof COPIED_TABLES)[number];

const BATCH_BYTES = 4_000_000;

async function copyTable(from: Db, to: Db, table: Table): Promise<number> {
  const { rows: names } = await sql<{ name: string }>`
    SELECT column_name AS name FROM information_schema.columns
    WHERE table_schema = current_schema() AND table_name = ${table} AND is_generated = 'NEVER'`.execute(
    to,
  );
  const columns = sql.join(names.map(({ name }) => sql.ref(name)));
  const hasLargeRows = names.some(({ name }) => name === "bytes");
  await sql`DECLARE copied CURSOR FOR SELECT to_jsonb(t)::text AS json FROM ${sql.table(table)} t`.execute(
    from,
  );
  let count = 0;
  for (let more = true; more;) {
    const batch: string[] = [];
    for (let bytes = 0; more && bytes < BATCH_BYTES;) {
      const { rows } = await sql<{
        json: string;
      }>`FETCH ${sql.lit(hasLargeRows ? 2 : 20)} FROM copied`.execute(from);
      for (const { json } of rows) {
        batch.push(json);
        bytes += json.length;
      }
      more = rows.length > 0;
    }
    await sql`
      INSERT INTO ${sql.table(table)} (${columns})
      SELECT ${columns} FROM jsonb_populate_recordset(NULL::${sql.table(table)}, ${`[${batch.join()}]`}::text::jsonb)`.execute(
      to,
    );
    count += batch.length;
  }
  await sql`CLOSE copied`.execute(from);
  return count;
}

/** Copies all or nothing into a migrated database that has no account. Returns each table's number of rows. */
export function copyDatabase(
  source: Db,
  target: Db,
): Promise<Record<string, number>> {
  return source.transaction().execute((from) =>
    target.transaction().execute(async (to) => {
      if (await to.selectFrom("users").select("id").executeTakeFirst())
        throw new Error(
          "That database already has accounts. It must be empty.",
        );
      const counts: Record<string, number> = {};
      for (const table of COPIED_TABLES) {
        // A server that was started on it has left its own secret.
        await sql`DELETE FROM ${sql.table(table)}`.execute(to);
        counts[table] = await copyTable(from, to, table);
      }
      return counts;
    }),
  );
}
