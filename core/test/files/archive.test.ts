import { gzipSync, strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { exportAll, importAll } from "../../src/archive";
import { saveImportAsRoute } from "../../src/files";
import {
  addBike,
  addComponent,
  loadGarage,
  logService,
  replaceComponent,
} from "../../src/garage";
import { readRideFile } from "../../src/store";
import { concatBytes } from "../../src/track";
import { fitFile } from "../support/fitFiles";
import { CHAIN, ROAD_BIKE } from "../support/garage";
import { gpx, gpxTrack, importOf, trkseg } from "../support/gpxFiles";
import { dailyTrack, madeUpHistory, sourceOf } from "../support/history";
import { openTestStore } from "../support/stores";
import { syncWorld } from "../support/syncing";
import { rollingTrack, saveTrips } from "../support/trips";

const gpxOf = (day, name?) => strToU8(gpxTrack(dailyTrack(day), name));
const fitOf = (day, options?) => fitFile(dailyTrack(day), options);

/** Each file's result, or the reason why it was skipped. */
async function importInto(store, files, options = {}) {
  const results = {};
  await importAll(
    store,
    Object.entries(files).map(([name, bytes]) => sourceOf(name, bytes)),
    {
      onOutcome: ({ file, reason, warnings }) =>
        (results[file] = reason ?? ["imported", ...warnings].join(" ")),
      ...options,
    },
  );
  return results;
}

async function exportOf(store) {
  const pieces = [];
  const report = await exportAll(store, {
    write: (bytes) => pieces.push(bytes),
  });
  return { zip: concatBytes(pieces), report };
}

describe("a batch", () => {
  test("takes plain and gzipped files and zips in a zip, and says why it skipped the rest", async () => {
    const store = await openTestStore();
    const bikeId = await addBike(store, ROAD_BIKE);
    const run = `<trk><type>running</type>${trkseg(dailyTrack(8))}</trk>`;
    const files = {
      "a.gpx": gpxOf(0),
      "b.FIT.GZ": gzipSync(fitOf(1)),
      "garmin.zip": zipSync({
        "uploads/part1.zip": zipSync({ "c.fit": fitOf(2), "d.fit": fitOf(0) }),
        "cut.gpx.gz": gzipSync(gpxOf(3)).subarray(0, 12),
        "junk.fit": strToU8("junk"),
        "run.gpx": strToU8(gpx(run)),
        "swim.fit": fitOf(9, { sport: 5 }),
        "cycling.fit": fitOf(10, { sport: 2 }),
        "photo.jpg": new Uint8Array(9),
        "e.gpx.gz": gzipSync(gpxOf(4)),
      }),
      "cut.zip": madeUpHistory(2).subarray(0, 500),
    };
    expect(await importInto(store, files, { bikeId })).toEqual({
      "a.gpx": "imported",
      "b.FIT.GZ": "imported",
      "garmin.zip/uploads/part1.zip/c.fit": "imported",
      "garmin.zip/uploads/part1.zip/d.fit": "duplicate",
      "garmin.zip/cut.gpx.gz": "badArchive",
      "garmin.zip/junk.fit": "unknownFormat",
      "garmin.zip/run.gpx": "otherSport",
      "garmin.zip/swim.fit": "otherSport",
      "garmin.zip/cycling.fit": "imported",
      "garmin.zip/photo.jpg": "unknownFormat",
      "garmin.zip/e.gpx.gz": "imported",
      "cut.zip": "badArchive",
    });
    expect(await store.list("ride")).toMatchObject(Array(5).fill({ bikeId }));
  });

  test("that was cancelled or killed adds only the rest when it is run again", async () => {
    const store = await openTestStore();
    const files = { "all.zip": madeUpHistory(10) };
    const onProgress = (done) => {
      if (done > 0.41) throw new Error("Cancelled");
    };
    const changes = [];
    store.subscribe((change) => changes.push(change));
    await expect(importInto(store, files, { onProgress })).rejects.toThrow();
    expect(changes).toEqual([{ kinds: ["ride"], origin: "rider" }]);
    expect(await store.list("ride")).toHaveLength(4);
    expect(Object.values(await importInto(store, files))).toEqual([
      ...Array(4).fill("duplicate"),
      ...Array(6).fill("imported"),
    ]);
  });

  test("names a numbered file by its time, and warns of a ride in the future", async () => {
    const store = await openTestStore({ now: () => dailyTrack(5)[0].t });
    const files = {
      "8812345.fit.gz": gzipSync(fitOf(1)),
      "To work.fit": fitOf(9),
    };
    expect(
      await importInto(store, files, { nameFor: () => "Morning ride" }),
    ).toEqual({
      "8812345.fit.gz": "imported",
      "To work.fit": "imported inFuture",
    });
    expect((await store.list("ride")).map(({ name }) => name).sort()).toEqual([
      "Morning ride",
      "To work",
    ]);
  });

  test("refuses what unpacks to too much, without unpacking it", async () => {
    const store = await openTestStore();
    const large = new Uint8Array(21 << 20);
    const nested = [1, 2, 3, 4].reduce(
      (inner) => zipSync({ "in.zip": inner }),
      zipSync({ "a.gpx": gpxOf(0) }),
    );
    const many = Object.fromEntries(
      [1, 2, 3, 4].map((count) => [`${count}.gpx`, large]),
    );
    expect(
      await importInto(store, {
        "large.gpx.gz": gzipSync(large, { level: 1 }),
        "one.zip": zipSync(
          { "large.gpx": large, "a.gpx": gpxOf(1) },
          { level: 1 },
        ),
        "many.zip": zipSync(many, { level: 1 }),
        "nested.zip": nested,
      }),
    ).toEqual({
      "large.gpx.gz": "tooLarge",
      "one.zip/large.gpx": "tooLarge",
      "one.zip/a.gpx": "imported",
      "many.zip": "bomb",
      "nested.zip": "bomb",
    });
  });

  test("reports a zip with any one byte changed, and never throws", async () => {
    const store = await openTestStore();
    const zip = zipSync({ "in.zip": madeUpHistory(2, 20) });
    const stored = madeUpHistory(2, 20);
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(zip, stored),
        fc.nat(),
        fc.nat(255),
        async (whole, at, byte) => {
          const bytes = whole.with(at % whole.length, byte);
          const results = await importInto(store, { "a.zip": bytes });
          expect(Object.keys(results)).not.toEqual([]);
        },
      ),
      { seed: 1, numRuns: 600 },
    );
  });
});

describe("an export", () => {
  const ridesOf = async (store) =>
    (await store.list("ride")).sort((a, b) =>
      a.startedAt.localeCompare(b.startedAt),
    );
  const garageOf = async (store) =>
    JSON.parse(
      JSON.stringify(await store.query(loadGarage), (key, value) =>
        ["updatedAt", "syncState"].includes(key) ? undefined : value,
      ),
    );

  async function livedInStore() {
    const store = await openTestStore({ now: () => dailyTrack(0)[0].t - 1e6 });
    const bikeId = await addBike(store, ROAD_BIKE);
    const chainId = await addComponent(store, bikeId, CHAIN);
    await logService(store, chainId, "Waxed");
    await replaceComponent(store, chainId, "Worn");
    await importInto(
      store,
      { "a.gpx": gpxOf(1, "../Zürich"), "b.fit": fitOf(2) },
      { bikeId },
    );
    const [first] = await ridesOf(store);
    await store.write(async (writer) => {
      await writer.update("ride", first.id, { notes: "Wet", isPublic: true });
      // As a pull leaves a ride until its track has come.
      await writer.create("ride", randomUUID(), {
        ...first,
        startedAt: "2019-02-01T08:00:00.000Z",
        endedAt: "2019-02-01T08:05:00.000Z",
      });
    });
    await saveImportAsRoute(store, await importOf(gpxOf(4, "Loop")));
    return store;
  }

  test("holds files that other apps read, and says which track is missing", async () => {
    const { zip, report } = await exportOf(await livedInStore());
    expect(report).toMatchObject({ rides: 3, routes: 1, withoutTrack: 1 });
    const files = unzipSync(zip);
    const paths = Object.keys(files).filter((path) => !/^tracks/.test(path));
    expect(paths.sort()).toEqual([
      "bike-ride-tracker.json",
      "originals/2019-01-03-b.fit",
      "rides/2019-01-02-Zürich.gpx",
      "rides/2019-01-03-b.gpx",
      "routes/Loop.gpx",
    ]);
    expect(files["originals/2019-01-03-b.fit"]).toEqual(fitOf(2));
    expect(strFromU8(files["routes/Loop.gpx"])).toContain("<name>Loop</name>");
  });

  test("gives an empty account the same rides, private, and the same garage", async () => {
    const { newPhone, syncAll } = syncWorld();
    const [phone, other] = [await newPhone(), await newPhone()];
    const [from, to] = [await livedInStore(), phone.store];
    const { zip } = await exportOf(from);
    expect(Object.values(await importInto(to, { "all.zip": zip }))).toEqual([
      "imported",
      "imported",
      "imported noTrack",
    ]);
    const figures = ({ id: _, updatedAt: __, ...ride }) => ride;
    expect((await ridesOf(to)).map(figures)).toEqual(
      (await ridesOf(from)).map((ride) => ({
        ...figures(ride),
        isPublic: false,
        visibility: "private",
      })),
    );
    expect(await garageOf(to)).toEqual(await garageOf(from));
    expect(await to.list("route")).toMatchObject([{ name: "Loop" }]);
    const fit = (await ridesOf(to))[1];
    expect(
      new Uint8Array(await to.query(readRideFile, fit.id, "original")),
    ).toEqual(fitOf(2));

    expect(Object.values(await importInto(to, { "all.zip": zip }))).toEqual(
      Array(3).fill("duplicate"),
    );
    await syncAll(phone, other);
    expect(await garageOf(other.store)).toEqual(await garageOf(from));
  });

  test("brings back a ride whose GPX is past the limit for one file", async () => {
    const [from, to] = [await openTestStore(), await openTestStore()];
    await saveTrips(from, [{}], rollingTrack(100_000));
    const { zip } = await exportOf(from);
    const sizes = Object.values(unzipSync(zip)).map(({ length }) => length);
    expect(Math.max(...sizes)).toBeGreaterThan(20 << 20);
    await importInto(to, { "all.zip": zip });
    const [{ distanceM }] = await ridesOf(from);
    expect(await ridesOf(to)).toMatchObject([{ distanceM }]);
  });
});
