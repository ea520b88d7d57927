import { Recorder } from "@ride-tracker/core/recorder";
import { deleteStore, REPAIR_REPORT } from "@ride-tracker/core/repair";
import { readRideFile } from "@ride-tracker/core/store";
import { syncOnce } from "@ride-tracker/core/sync";
import { temporaryDir } from "@ride-tracker/core/testing/folders";
import {
  feed,
  recorded,
  sample,
  saved,
  START,
} from "@ride-tracker/core/testing/recording";
import { saveRide, syncWorld } from "@ride-tracker/core/testing/syncing";
import Sqlite from "better-sqlite3";
import {
  copyFileSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import { describe, expect, onTestFinished, test } from "vitest";
import { inflict, PAGE_BYTES } from "../src/crashCampaign/damage";
import { beforeEachWrite } from "../src/crashCampaign/wrappedDrivers";
import { unpackFolder } from "../src/formatFixtures/archive";
import { contentsOf } from "../src/formatFixtures/contents";
import { diskAt } from "../src/nodeDisk";
import { openStoreIn, openStoreOn, STORE_FILE } from "../src/nodeStore";
import { startRide } from "./support/ride";

const zero = (folder, page, file = STORE_FILE) =>
  inflict(folder, { kind: "zeroedPage", file, page });

/** The pages of a closed store's table, from 0. */
function pagesOf(folder, table, type = "leaf") {
  const connection = new Sqlite(join(folder, STORE_FILE));
  const pages = connection
    .prepare("SELECT pageno - 1 FROM dbstat WHERE name = ? AND pagetype = ?")
    .pluck()
    .all(table, type);
  connection.close();
  return pages;
}

async function open(folder) {
  const store = await openStoreIn(folder);
  onTestFinished(() => store.close());
  return store;
}

/** Damages the file under an open store, and makes SQLite forget what it had cached. */
async function whileOpen(store, damage) {
  await store.database.read(async (sql) => {
    await sql.exec("PRAGMA wal_checkpoint(TRUNCATE)");
    await damage(sql);
    await sql.exec("PRAGMA shrink_memory");
  });
}

const zeroAllOf = (folder, table) => async (sql) => {
  for (const { pageno } of await sql.all(
    "SELECT pageno FROM dbstat WHERE name = ?",
    [table],
  ))
    zero(folder, pageno - 1);
};

describe("damage that is met while recording", () => {
  const fixes = sample(600);

  test.each([
    ["unfinished_ride", "mayEndEarly"],
    ["ride_index_by_time", "whole"],
    ["settings", "whole"],
  ])("in %s costs no point", async (table, unfinishedRide) => {
    const folder = temporaryDir();
    const recorder = await Recorder.open(await open(folder));
    await recorder.start({ at: START });
    await feed(recorder, fixes.slice(0, 300));
    await whileOpen(recorder.store, zeroAllOf(folder, table));
    // None of these waits for the repair.
    await Promise.all(
      fixes.slice(300).map((fix) => recorder.receive([fix], fix.t)),
    );
    expect(recorder.storageFault).toBeNull();
    expect(await saved(recorder)).toEqual(await recorded(fixes));
    expect(await recorder.store.setting(REPAIR_REPORT)).toMatchObject({
      unfinishedRide,
    });
  });

  test("in the points gives the figures of those that are left, also after a kill", async () => {
    const folder = temporaryDir();
    const recorder = await Recorder.open(await open(folder));
    await recorder.start({ at: START });
    await feed(recorder, fixes.slice(0, 301));
    await whileOpen(recorder.store, zeroAllOf(folder, "point_batches"));
    await feed(recorder, fixes.slice(301));
    await recorder.stop(fixes.at(-1).t);
    const { figures, pointCount } = (
      await Recorder.open(recorder.store)
    ).ride();
    expect(pointCount).toBe(299);
    expect(await saved(recorder)).toMatchObject(figures);
    expect(await recorder.store.setting(REPAIR_REPORT)).toMatchObject({
      unfinishedRide: "partial",
    });
  });
});

test("a ride can be discarded though its points are damaged, and Start works again", async () => {
  const folder = temporaryDir();
  const recorder = await Recorder.open(await open(folder));
  await recorder.start({ at: START });
  await feed(recorder, sample(300));
  await whileOpen(recorder.store, zeroAllOf(folder, "point_batches"));
  await recorder.discard();
  await recorder.start({ at: START });
  await feed(recorder, sample(60));
  expect((await saved(recorder)).pointCount).toBe(60);
});

test("a repair that runs out of room at any write leaves the damaged file, and runs again", async () => {
  const template = temporaryDir();
  const store = await openStoreIn(template);
  await saveRide(store);
  await saveRide(store, { original: new Uint8Array(9000) });
  const before = await contentsOf(store);
  await store.close();
  zero(template, 0);

  for (let room = 0, finished = false; !finished; room++) {
    const folder = temporaryDir();
    for (const file of readdirSync(template))
      copyFileSync(join(template, file), join(folder, file));
    finished = true;
    const filling = beforeEachWrite((write) => {
      if (write < room) return;
      finished = false;
      throw new Error("database or disk is full");
    });
    await openStoreOn(diskAt(folder, filling)).then(
      (opened) => opened.close(),
      (error) => expect(String(error)).toMatch(/disk is full/),
    );
    expect(readdirSync(folder).includes(STORE_FILE)).toBe(!finished);
    const repaired = await openStoreIn(folder);
    expect(await contentsOf(repaired)).toEqual(before);
    await repaired.close();
    expect(readdirSync(folder)).toEqual(["store.1.db", "store.spare.db"]);
  }
});

describe("the spare copy", () => {
  const FIT = new TextEncoder().encode(
    "A file that only this test spells out. ".repeat(9),
  );
  const isInSpare = (folder) =>
    readFileSync(join(folder, "store.spare.db")).includes(FIT);

  test.each(["the server has confirmed it", "it is deleted"])(
    "of a ride goes once %s",
    async (event) => {
      const folder = temporaryDir();
      let store = await openStoreIn(folder);
      const id = await saveRide(store, { original: FIT });
      await store.close();
      expect(isInSpare(folder)).toBe(true);

      store = await openStoreIn(folder);
      if (event.endsWith("deleted"))
        await store.write((writer) => writer.remove("ride", id));
      else await syncOnce(store, (await syncWorld().newPhone()).api);
      await store.close();
      expect(isInSpare(folder)).toBe(false);
    },
  );

  test("keeps a ride deleted, though the deletion had synced and the log is lost", async () => {
    const folder = temporaryDir();
    const { api } = await syncWorld().newPhone();
    let store = await openStoreIn(folder);
    const id = await saveRide(store);
    await store.close();
    const withoutLog = readFileSync(join(folder, STORE_FILE));
    store = await openStoreIn(folder);
    await store.write((writer) => writer.remove("ride", id));
    await syncOnce(store, api);
    await store.close();
    writeFileSync(join(folder, STORE_FILE), withoutLog);

    store = await open(folder);
    expect([
      await store.list("ride"),
      await store.query(readRideFile, id, "track"),
    ]).toEqual([[], null]);
  });

  test("goes with its store, as does a damaged file", async () => {
    const folder = temporaryDir();
    await (await openStoreIn(folder)).close();
    for (const file of ["store.1.db", "store.1.db-wal", "other.0.db"])
      writeFileSync(join(folder, file), "junk");
    await deleteStore(diskAt(folder), STORE_FILE);
    expect(readdirSync(folder)).toEqual(["other.0.db"]);
  });
});

describe("a store of release 0.1.0", () => {
  const release = join(import.meta.dirname, "releases/0.1.0");
  const { phone: expected } = JSON.parse(
    readFileSync(join(release, "expected.json"), "utf8"),
  );
  const unsent = expected.ride.find(({ name }) => name === "Not sent yet");
  function released() {
    const folder = temporaryDir();
    unpackFolder(readFileSync(join(release, "data.tar.br")), folder);
    return join(folder, "phone");
  }

  test("that was set aside comes back whole, beside what was ridden since", async () => {
    const [folder, since] = [released(), temporaryDir()];
    zero(folder, 0);
    const later = await openStoreIn(since);
    const laterId = await saveRide(later);
    await later.close();
    copyFileSync(join(since, STORE_FILE), join(folder, "store.1.db"));

    const store = await openStoreIn(folder);
    expect((await Recorder.open(store)).ride().pointCount).toBe(300);
    expect(await store.setting(REPAIR_REPORT)).toEqual({
      recoveredRides: 1,
      lostTracks: 0,
      unfinishedRide: "whole",
      mayLackUnsent: true,
    });
    await store.write((writer) => writer.remove("ride", laterId));
    await store.close();
    expect(readdirSync(folder)).toEqual(["store.1.db", "store.spare.db"]);
    expect(await contentsOf(await open(folder))).toMatchObject(expected);
  });

  test("that was set aside has its unfinished ride saved, if another is under way", async () => {
    const [folder, since] = [released(), temporaryDir()];
    zero(folder, 0);
    const recorder = await Recorder.open(await openStoreIn(since));
    await recorder.start({ at: START });
    await recorder.store.close();
    copyFileSync(join(since, STORE_FILE), join(folder, "store.1.db"));

    const store = await open(folder);
    expect((await Recorder.open(store)).ride().id).toBe(recorder.ride().id);
    expect(await store.list("ride")).toContainEqual(
      expect.objectContaining({ pointCount: 300, syncState: "pending" }),
    );
  });

  test("gets an unsent ride back from its track alone", async () => {
    const folder = released();
    for (const page of pagesOf(folder, "records")) zero(folder, page);
    const { distanceM, trackChecksum } = unsent;
    expect(await (await open(folder)).get("ride", unsent.id)).toMatchObject({
      distanceM: expect.closeTo(distanceM, -2),
      trackChecksum,
      syncState: "pending",
    });
  });

  test("has a spare from its first launch on", async () => {
    const folder = released();
    await (await openStoreIn(folder)).close();
    writeFileSync(join(folder, STORE_FILE), Buffer.alloc(PAGE_BYTES));
    const { ride, files } = await contentsOf(await open(folder));
    expect(ride).toMatchObject(expected.ride);
    expect(files[unsent.id]).toBe(expected.files[unsent.id]);
  });
});

test("the ride command repairs a store, and says so once", async () => {
  const folder = temporaryDir();
  const store = await openStoreIn(folder);
  const id = await saveRide(store);
  await store.close();
  zero(folder, 0);
  const told = [];
  for (let run = 0; run < 2; run++) {
    const { exited, output } = startRide("list", "--data", folder);
    expect([await exited, JSON.parse(output.stdout)]).toMatchObject([
      0,
      [{ id }],
    ]);
    told.push(output.stderr);
  }
  expect(told).toEqual([
    expect.stringMatching(/has been repaired. Unsent rides recovered: 1\./),
    "",
  ]);
});
