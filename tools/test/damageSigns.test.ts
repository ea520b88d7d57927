import { Recorder } from "@ride-tracker/core/recorder";
import { readRideFile } from "@ride-tracker/core/store";
import { countUnsent, syncOnce } from "@ride-tracker/core/sync";
import { temporaryDir } from "@ride-tracker/core/testing/folders";
import {
  fitBytes,
  saveRide,
  syncWorld,
} from "@ride-tracker/core/testing/syncing";
import { decodeTrack } from "@ride-tracker/core/track";
import Sqlite from "better-sqlite3";
import { cpSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { inflict, PAGE_BYTES } from "../src/crashCampaign/damage";
import { liveIn } from "../src/crashCampaign/livedInStore";
import { beforeEachWrite } from "../src/crashCampaign/wrappedDrivers";
import { diskAt } from "../src/nodeDisk";
import { openStoreOn, STORE_FILE } from "../src/nodeStore";

const original = fitBytes(100_000);

async function open(folder, wrap = undefined) {
  const store = await openStoreOn(diskAt(folder, wrap));
  onTestFinished(() => store.close());
  return store;
}

function copyOf(folder) {
  const copy = temporaryDir();
  cpSync(folder, copy, { recursive: true });
  return copy;
}

/** Lets `change` edit the first pages of a closed store's tables and indexes. */
function changeRootPages(folder, change) {
  const path = join(folder, STORE_FILE);
  const connection = new Sqlite(path);
  const roots = new Map(
    connection.prepare("SELECT name, rootpage FROM sqlite_master").raw().all(),
  );
  connection.close();
  const bytes = readFileSync(path);
  change((name) =>
    bytes.subarray(
      (roots.get(name) - 1) * PAGE_BYTES,
      roots.get(name) * PAGE_BYTES,
    ),
  );
  writeFileSync(path, bytes);
}

test.each([3000, PAGE_BYTES, 3 * PAGE_BYTES + 1])(
  "a file that lost %i bytes behind its log's back is repaired",
  async (lost) => {
    const folder = temporaryDir();
    const first = await open(folder);
    const id = await saveRide(first, { original });
    await first.database.read((sql) =>
      sql.exec("PRAGMA wal_checkpoint(TRUNCATE)"),
    );
    await first.write((writer) => writer.update("ride", id, { name: "New" }));
    const killed = copyOf(folder);
    const length = statSync(join(killed, STORE_FILE)).size - lost;
    inflict(killed, { kind: "cutShort", file: STORE_FILE, length });

    const store = await open(killed);
    const read = await store.query(readRideFile, id, "original");
    expect(Buffer.from(read).equals(original)).toBe(true);
    expect(store.repairs).toBe(1);
  },
);

test("a failing disk under a sound file starts no repair", async () => {
  let isFailing = false;
  const store = await open(
    temporaryDir(),
    beforeEachWrite(() => {
      if (isFailing) throw new Error("disk I/O error");
    }),
  );
  // Its pages lie in the log, past the file's end.
  await saveRide(store, { original });
  isFailing = true;
  await expect(saveRide(store)).rejects.toThrow("disk I/O error");
  isFailing = false;
  expect(await store.list("ride")).toHaveLength(1);
  expect(store.repairs).toBe(0);
});

test.each([
  ["kind", "rjde", "{}"],
  ["body", "ride", "{"],
])(
  "a garbled %s of a later release's record stops no sync",
  async (_, kind, body) => {
    const world = syncWorld();
    const store = await open(temporaryDir());
    const id = await saveRide(store);
    await store.database.transaction((sql) =>
      sql.run("INSERT INTO unreadable_records VALUES (?, 'id', ?)", [
        kind,
        body,
      ]),
    );
    await syncOnce(store, (await world.newPhone()).api);
    expect(await world.ridesOnServer()).toMatchObject([{ id }]);
  },
);

/** Where a page's cells begin. */
const cellsIn = (page, headerBytes) =>
  Array.from({ length: page.readUInt16BE(3) }, (_, cell) =>
    page.readUInt16BE(headerBytes + 2 * cell),
  );

test.each([
  ["records_owed", "pending", "pendilg"],
  ["records_owed", "ride", "rade"],
  ["unsent_files", "-", "."],
])(
  "%s with a garbled %j loses nothing, and leaves nothing owed",
  async (list, text, garbled) => {
    const closed = temporaryDir();
    const first = await openStoreOn(diskAt(closed));
    const ids = [];
    while (ids.length < 6) ids.push(await saveRide(first, { original }));
    await first.close();
    for (const cell of ids.keys()) {
      const folder = copyOf(closed);
      changeRootPages(folder, (rootOf) => {
        const page = rootOf(list);
        page.write(garbled, page.indexOf(text, cellsIn(page, 8)[cell]));
      });
      const world = syncWorld();
      const store = await open(folder);
      await syncOnce(store, (await world.newPhone()).api);
      for (const id of ids) {
        const { bytes } = await world.repository.file("rider", id, "original");
        expect(Buffer.from(bytes).equals(original)).toBe(true);
      }
      expect(Object.values(await store.query(countUnsent))).toEqual([
        0, 0, 0, 0,
      ]);
    }
  },
);

async function expectSavedWhole(folder, unfinishedTimes) {
  const store = await open(folder);
  const id = await (await Recorder.open(store)).save({ name: "Saved" });
  const track = decodeTrack(await store.query(readRideFile, id, "track"));
  expect(track.map(({ t }) => t)).toEqual(unfinishedTimes);
  expect(await store.get("ride", id)).toMatchObject({ name: "Saved" });
}

/** Where an inner page holds the numbers of its children. The last one's is in its header. */
const linksIn = (page) => [...cellsIn(page, 12), 8];

test.each([
  ["point_batches", 1],
  ["ride_files", -1],
  ["records", -1],
])(
  "a ride saves whole though a link of %s leads to a page of its points",
  async (table, link) => {
    const closed = temporaryDir();
    const { unfinishedTimes } = await liveIn(closed, temporaryDir(), 1);
    let targets;
    changeRootPages(closed, (rootOf) => {
      const root = rootOf("point_batches");
      targets = linksIn(root).map((at) => root.readUInt32BE(at));
    });
    for (const target of targets) {
      const folder = copyOf(closed);
      changeRootPages(folder, (rootOf) =>
        rootOf(table).writeUInt32BE(target, linksIn(rootOf(table)).at(link)),
      );
      await expectSavedWhole(folder, unfinishedTimes);
    }
  },
);

test.each([0, 1, 2, 6])(
  "a ride saves whole though bit %i of a batch's number is flipped",
  async (bit) => {
    const folder = temporaryDir();
    const { unfinishedTimes } = await liveIn(folder, temporaryDir(), 1);
    const bytes = readFileSync(join(folder, STORE_FILE));
    const at = bytes.indexOf(`"t":${unfinishedTimes[75]},`);
    const start = at - (at % PAGE_BYTES);
    // The number follows the two bytes of the row's length.
    const byte = start + cellsIn(bytes.subarray(start), 8)[0] + 2;
    inflict(folder, { kind: "flippedBit", file: STORE_FILE, byte, bit });
    await expectSavedWhole(folder, unfinishedTimes);
  },
);
