import { randomUUID } from "node:crypto";
import pg from "pg";
import { openDatabase, openMemoryDatabase } from "../../src";

/** Set to run the backend's tests on a PostgreSQL server. */
export const serverUrl = process.env.TEST_DATABASE_URL;

export async function runSql(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

/** A new, empty database on the test server. */
export async function createServerDatabase() {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await runSql(serverUrl, `CREATE DATABASE ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => runSql(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}

/** A new, migrated database: embedded, or on the test server if there is one. */
export async function openTestDatabase() {
  const server = serverUrl ? await createServerDatabase() : undefined;
  const db = await (server
    ? openDatabase({ databaseUrl: server.url, dataDir: "" })
    : openMemoryDatabase());
  const close = async () => {
    await db.destroy();
    await server?.drop();
  };
  return { db, close };
}
