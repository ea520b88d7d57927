import { sql } from "kysely";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { MIGRATIONS_DIR } from "../paths";
import type { Db } from "./tables";

/** Applies the missing migrations, all or none. A second process waits, then finds nothing to do. */
export async function migrate(db: Db, dir = MIGRATIONS_DIR): Promise<void> {
  const known = readdirSync(dir)
    .filter((name) => name.endsWith(".sql"))
    .sort();
  await db.transaction().execute(async (tx) => {
    await sql`SELECT pg_advisory_xact_lock(hashtext('migrations'))`.execute(tx);
    await sql`CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)`.execute(
      tx,
    );
    const { rows } = await sql<{
      name: string;
    }>`SELECT name FROM migrations`.execute(tx);
    const applied = rows.map((row) => row.name);
    const unknown = applied.find((name) => !known.includes(name));
    if (unknown)
      throw new Error(
        `The database belongs to a newer version of this server (it has ${unknown}).`,
      );
    for (const name of known.filter((name) => !applied.includes(name))) {
      await sql.raw(readFileSync(join(dir, name), "utf8")).execute(tx);
      await sql`INSERT INTO migrations VALUES (${name})`.execute(tx);
    }
  });
}
