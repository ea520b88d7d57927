import { beforeEach, expect, test, vi } from "vitest";
import { saveImportAsRide, saveImportAsRoute } from "../../src/files";
import { readRideFile } from "../../src/store";
import { decodeTrack } from "../../src/track";
import { fitFile } from "../support/fitFiles";
import { gpxTrack, importOf } from "../support/gpxFiles";
import { sensorRide } from "../support/rides";
import { openTestStore } from "../support/stores";

const points = sensorRide(1000);
const part = (from, to) => gpxTrack(points.slice(from, to + 1), "Morning");
let store;

beforeEach(async () => {
  store = await openTestStore();
  return () => store.close();
});

const save = async (content, insists = async () => false) =>
  saveImportAsRide(store, await importOf(content), { insists });
const fileOf = (id, type) =>
  store.database.read((sql) => readRideFile(sql, id, type));

test("a GPX becomes a private ride that is owed to the server", async () => {
  const id = await save(part(0, 1000));
  expect(await store.get("ride", id)).toMatchObject({
    name: "Morning",
    source: "gpx",
    isPublic: false,
    syncState: "pending",
    distanceM: 7500,
    splits: { length: 8 },
  });
  expect(decodeTrack(await fileOf(id, "track"))).toEqual(points);
  expect(await fileOf(id, "original")).toBeNull();
});

test("a FIT keeps its original bytes", async () => {
  const bytes = fitFile(points);
  const id = await save(bytes);
  expect(new Uint8Array(await fileOf(id, "original"))).toEqual(bytes);
});

test("a route is saved with no ride", async () => {
  const id = await saveImportAsRoute(store, await importOf(part(0, 1000)));
  expect(await store.get("route", id)).toMatchObject({ distanceM: 7500 });
  expect(await store.list("ride")).toEqual([]);
});

test.each([
  ["the same ride again", part(200, 600)],
  ["a bike computer's copy", fitFile(points.slice(190, 620))],
  ["one that shares just over half", part(399, 799)],
  ["a whole ride of which part is saved", part(0, 1000)],
])("%s is added only if the rider insists", async (_, content) => {
  const first = await save(part(200, 600));
  const insists = vi.fn(async () => false);
  expect(await save(content, insists)).toBeNull();
  expect(insists.mock.calls).toMatchObject([[{ id: first, name: "Morning" }]]);
  expect(await store.list("ride")).toHaveLength(1);

  await save(content, async () => true);
  expect(await store.list("ride")).toHaveLength(2);
});

test("a ride that shares half its time, or a deleted ride's, is simply added", async () => {
  const first = await save(part(200, 600));
  expect(await save(part(400, 800))).not.toBeNull();
  await store.write((writer) => writer.remove("ride", first));
  expect(await save(part(200, 600))).not.toBeNull();
});
