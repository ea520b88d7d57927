import { ApiClient } from "@ride-tracker/core/api";
import { errorReplySchema } from "@ride-tracker/core/contract";
import { sql } from "kysely";
import { randomUUID } from "node:crypto";
import { afterAll, beforeAll } from "vitest";
import {
  buildApp,
  injectTransport,
  readConfig,
  signInAs,
  type Config,
  type Db,
} from "../../src";
import { openTestDatabase } from "./database";

function testConfig(overrides: Partial<Config> = {}): Config {
  return {
    ...readConfig({
      DATA_DIR: "/nonexistent",
      WEB_DIR: "/nonexistent",
      PUBLIC_URL: "https://rides.test",
    }),
    ...overrides,
  };
}

/** The app on `db`, with a clock that stands still until a test moves it. */
export async function startBackend(db: Db, config: Partial<Config> = {}) {
  const clock = { now: Date.now() };
  const app = await buildApp({
    config: testConfig(config),
    db,
    now: () => clock.now,
  });
  const transport = injectTransport(app);
  const request = (method, url, payload?, headers = {}) =>
    app.inject({ method, url, payload, headers });

  /** Signs in a new account, or another phone of the one with `email`. */
  async function signIn(email = `${randomUUID()}@example.org`) {
    const session = await signInAs(app.context, email);
    const headers = { authorization: `Bearer ${session.accessToken}` };
    let tokens = session;
    const api = new ApiClient(transport, {
      read: async () => tokens,
      write: async (renewed) => void (tokens = { ...tokens, ...renewed }),
      expire: async () => void (tokens = null),
    });
    return {
      ...session,
      headers,
      api,
      request: (method, url, payload?, more = {}) =>
        request(method, url, payload, { ...headers, ...more }),
    };
  }
  return { app, db, context: app.context, clock, transport, request, signIn };
}

export type TestBackend = Awaited<ReturnType<typeof startBackend>>;

/** One backend for all tests of a file; it is filled in before the first of them runs. */
export function backendForTests(
  config: () => Partial<Config> | Promise<Partial<Config>> = () => ({}),
) {
  const backend = {} as TestBackend;
  let database;
  beforeAll(async () => {
    database = await openTestDatabase();
    Object.assign(backend, await startBackend(database.db, await config()));
  });
  afterAll(async () => {
    await backend.app?.close();
    await database?.close();
  });
  return backend;
}

/** A failed reply as `"401 unauthorized"`; throws unless it has the error shape. */
export function refusalOf(response) {
  return `${response.statusCode} ${errorReplySchema.parse(response.json()).error.code}`;
}

/** Every row of every table, as text. */
export async function dumpDatabase(db: Db) {
  const dump: Record<string, string[]> = {};
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql<{
      row: string;
    }>`SELECT t::text AS row FROM ${sql.table(name)} t ORDER BY 1`.execute(db);
    dump[name] = rows.map(({ row }) => row);
  }
  return dump;
}
