import { Kysely, PostgresDialect, type PostgresPool } from "kysely";
import type { Config } from "../config/config";
import { openEmbedded, openInMemory } from "./embedded";
import { migrate } from "./migrate";
import { connectToServer } from "./server";
import type { Db, Tables } from "./tables";

async function migrated(pool: PostgresPool): Promise<Db> {
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

/** Opens and migrates the configured database. Close it with `destroy`. */
export async function openDatabase({
  databaseUrl,
  dataDir,
}: Pick<Config, "databaseUrl" | "dataDir">): Promise<Db> {
  return migrated(
    databaseUrl ? connectToServer(databaseUrl) : await openEmbedded(dataDir),
  );
}

/** An embedded database that is gone when closed, for tests and campaigns. */
export async function openMemoryDatabase(): Promise<Db> {
  return migrated(await openInMemory());
}
