import { temporaryDir } from "@ride-tracker/core/testing/folders";
import { sql } from "kysely";
import fs from "node:fs";
import { join } from "node:path";
import { describe, expect, test, vi } from "vitest";
import { openDatabase } from "../src";
import { migrate } from "../src/database/migrate";
import { MIGRATIONS_DIR } from "../src/paths";
import { doUpkeep } from "../src/service/upkeep";
import { backendForTests } from "./support/backend";
import { serverUrl } from "./support/database";

const backend = backendForTests();
const rowsOf = async (query, db = backend.db) => (await query.execute(db)).rows;

test("values have the same types on either database", async () => {
  const bytes = new Uint8Array([9, 0, 255, 9]).subarray(1, 3);
  const [row] = await rowsOf(sql`
    SELECT count(*) AS count, ${2 ** 52}::int8 AS big, ${bytes}::bytea AS bytes,
      ${JSON.stringify([{ a: "ż" }])}::jsonb AS json, ${new Date(1234)}::timestamptz AS at`);
  expect(row).toStrictEqual({
    count: 1,
    big: 2 ** 52,
    bytes: Buffer.from([0, 255]),
    json: [{ a: "ż" }],
    at: new Date(1234),
  });
});

test("a transaction that fails takes nothing else with it", async () => {
  await rowsOf(sql`CREATE TABLE notes (n integer)`);
  const failing = backend.db.transaction().execute(async (tx) => {
    await rowsOf(sql`INSERT INTO notes VALUES (1)`, tx);
    await new Promise((resume) => setTimeout(resume, 50));
    await rowsOf(sql`SELECT 1 / 0`, tx);
  });
  await Promise.allSettled([
    failing,
    rowsOf(sql`INSERT INTO notes VALUES (2)`),
  ]);
  expect(await rowsOf(sql`SELECT n FROM notes`)).toEqual([{ n: 2 }]);
});

test("migrations apply once, wholly or not at all, and never backwards", async () => {
  const dir = temporaryDir();
  fs.cpSync(MIGRATIONS_DIR, dir, { recursive: true });
  fs.writeFileSync(
    join(dir, "900-a.sql"),
    "CREATE TABLE a (n integer); INSERT INTO a VALUES (1);",
  );
  fs.writeFileSync(join(dir, "901-b.sql"), "CREATE NONSENSE;");
  await expect(migrate(backend.db, dir)).rejects.toThrow("syntax");
  await expect(rowsOf(sql`SELECT n FROM a`)).rejects.toThrow("does not exist");

  fs.writeFileSync(join(dir, "901-b.sql"), "INSERT INTO a VALUES (2);");
  await Promise.all([migrate(backend.db, dir), migrate(backend.db, dir)]);
  expect(await rowsOf(sql`SELECT n FROM a`)).toEqual([{ n: 1 }, { n: 2 }]);
  await expect(migrate(backend.db)).rejects.toThrow("newer version");
});

describe.skipIf(serverUrl)("the embedded database", () => {
  test("gives deleted rows' space back and checkpoints in its upkeep", async () => {
    await rowsOf(
      sql`CREATE TABLE filler AS SELECT generate_series(1, 5000); DELETE FROM filler`,
    );
    const measure = async () =>
      (
        await rowsOf(
          sql`SELECT pg_relation_size('filler') AS bytes, redo_lsn FROM pg_control_checkpoint()`,
        )
      )[0];
    const before = await measure();
    await doUpkeep(backend.context);
    const after = await measure();
    expect(after.bytes).toBeLessThan(before.bytes);
    expect(after.redo_lsn).not.toBe(before.redo_lsn);
  });

  test("syncs its log to disk at each commit, even after a first start that was cut short", async () => {
    const dataDir = temporaryDir();
    fs.mkdirSync(join(dataDir, "database.new"));
    fs.writeFileSync(join(dataDir, "database.new", "PG_VERSION"), "");
    const fsync = vi.spyOn(fs, "fsyncSync");
    const db = await openDatabase({ dataDir });
    expect(fsync.mock.calls.length).toBeGreaterThan(
      fs.readdirSync(join(dataDir, "database", "base", "1")).length,
    );
    const walDir = join(dataDir, "database", "pg_wal");
    const logFiles = fs
      .readdirSync(walDir)
      .map((name) => fs.statSync(join(walDir, name)).ino);
    for (let n = 1; n <= 5; n++) {
      fsync.mockClear();
      await rowsOf(
        sql`INSERT INTO users (email) VALUES (${`${n}@example.org`})`,
        db,
      );
      expect(
        fsync.mock.calls.some(([fd]) =>
          logFiles.includes(fs.fstatSync(fd).ino),
        ),
      ).toBe(true);
    }
    fsync.mockRestore();
    await db.destroy();
  });
});
