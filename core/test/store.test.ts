import { openSqlite } from "@ride-tracker/tools/sqlite";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { Database, NewerStoreError } from "../src/store";
import { countUnsent } from "../src/sync";
import { temporaryFile } from "./support/folders";
import { openTestStore } from "./support/stores";

const BIKE = { name: "Blue", type: "road", startKm: 0, archived: false };

test("commits are synced to disk through a write-ahead log", async () => {
  const { database } = await openTestStore({ file: temporaryFile("store.db") });
  const pragma = (name) => database.read((sql) => sql.all(`PRAGMA ${name}`));
  expect([await pragma("journal_mode"), await pragma("synchronous")]).toEqual([
    [{ journal_mode: "wal" }],
    [{ synchronous: 2 }],
  ]);
});

test("a write that fails leaves nothing, and does not take an overlapping one with it", async () => {
  const store = await openTestStore();
  const [failed] = await Promise.allSettled([
    store.write(async (writer) => {
      await writer.create("bike", randomUUID(), BIKE);
      await writer.create("bike", randomUUID(), { ...BIKE, name: " " });
    }),
    store.write((writer) =>
      writer.create("bike", randomUUID(), { ...BIKE, name: "Red" }),
    ),
  ]);
  expect(failed.status).toBe("rejected");
  expect(await store.list("bike")).toMatchObject([
    { name: "Red", syncState: "pending" },
  ]);
  expect((await store.query(countUnsent)).pendingChanges).toBe(1);
});

test("a deleted record cannot be edited or created again", async () => {
  const [store, id] = [await openTestStore(), randomUUID()];
  const results = await store.write(async (writer) => {
    await writer.create("bike", id, BIKE);
    await writer.remove("bike", id);
    return [
      await writer.update("bike", id, { name: "Back" }),
      await writer.create("bike", id, BIKE),
    ];
  });
  expect([results, await store.list("bike")]).toEqual([[false, false], []]);
});

test("a failed migration changes nothing, and an older app leaves a newer store alone", async () => {
  const file = temporaryFile("store.db");
  const first = "CREATE TABLE kept (value); INSERT INTO kept VALUES (1)";
  await Database.open(openSqlite(file), [first]);
  await expect(
    Database.open(openSqlite(file), [first, "DELETE FROM kept", "NOT SQL"]),
  ).rejects.toThrow();
  await expect(Database.open(openSqlite(file), [])).rejects.toThrow(
    NewerStoreError,
  );
  const database = await Database.open(openSqlite(file), [first]);
  expect(
    await database.read((sql) => sql.all("SELECT value FROM kept")),
  ).toEqual([{ value: 1 }]);
});

test("a migration that another connection has applied meanwhile is not applied again", async () => {
  const file = temporaryFile("store.db");
  const migrations = ["CREATE TABLE one (a)"];
  const slow = openSqlite(file);
  const overtaken = {
    ...slow,
    async exec(statements) {
      if (statements.startsWith("BEGIN"))
        await Database.open(openSqlite(file), migrations);
      await slow.exec(statements);
    },
  };
  await expect(Database.open(overtaken, migrations)).resolves.toBeInstanceOf(
    Database,
  );
});
