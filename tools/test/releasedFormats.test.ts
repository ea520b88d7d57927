import { injectTransport, openDatabase } from "@ride-tracker/backend";
import { startBackend } from "@ride-tracker/backend/testing/backend";
import { temporaryDir } from "@ride-tracker/core/testing/folders";
import { ApiClient, fixedToken } from "@ride-tracker/core/api";
import { importAll } from "@ride-tracker/core/archive";
import { Recorder } from "@ride-tracker/core/recorder";
import { countUnsent, loadRideTrack, syncOnce } from "@ride-tracker/core/sync";
import { openTestStore } from "@ride-tracker/core/testing/stores";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliDecompressSync } from "node:zlib";
import { expect, onTestFinished, test } from "vitest";
import { fileSourceAt } from "../src/commands/import";
import { unpackFolder } from "../src/formatFixtures/archive";
import { contentsOf } from "../src/formatFixtures/contents";
import { RIDE_SECONDS, recordRide, rideOn } from "../src/formatFixtures/rider";
import { openStoreIn } from "../src/nodeStore";

// These files are what riders and operators have on disk. Never rewrite one: add a migration.
const RELEASES = join(import.meta.dirname, "releases");
const eachRelease = test.each(readdirSync(RELEASES));

async function openRelease(version) {
  const folder = temporaryDir();
  unpackFolder(readFileSync(join(RELEASES, version, "data.tar.br")), folder);
  const expected = JSON.parse(
    readFileSync(join(RELEASES, version, "expected.json"), "utf8"),
  );
  return { folder, expected, store: await openStoreIn(join(folder, "phone")) };
}

eachRelease(
  "the phone store of %s opens whole, and its unfinished ride carries on",
  async (version) => {
    const { store, expected } = await openRelease(version);
    expect(await contentsOf(store)).toMatchObject(expected.phone);

    const recorder = await Recorder.open(store);
    expect(recorder.ride()).toMatchObject({
      status: "recording",
      pointCount: RIDE_SECONDS / 2,
    });
    await rideOn(recorder, RIDE_SECONDS / 2, RIDE_SECONDS);
    const resumed = await store.get(
      "ride",
      await recorder.save({ name: "Resumed" }),
    );
    const undisturbed = await store.get(
      "ride",
      await recordRide(store, 1, "Undisturbed"),
    );
    expect(resumed.pointCount).toBe(RIDE_SECONDS);
    expect(resumed.distanceM / undisturbed.distanceM).toBeCloseTo(1, 2);
  },
);

test.each(readdirSync(RELEASES).filter((version) => version !== "0.1.0"))(
  "the export of %s imports whole",
  async (version) => {
    const { folder, store } = await openRelease(version);
    const empty = await openTestStore();
    await importAll(empty, [fileSourceAt(join(folder, "export.zip"))], {
      onOutcome() {},
    });
    for (const kind of ["ride", "route", "bike", "component", "maintenance"])
      expect(await empty.list(kind)).toHaveLength(
        (await store.list(kind)).length,
      );
  },
);

test("a ride that 0.1.0 left paused resumes, and saves with both of its pauses", async () => {
  const folder = temporaryDir();
  const packed = readFileSync(join(RELEASES, "0.1.0", "paused-ride.db.br"));
  writeFileSync(join(folder, "store.db"), brotliDecompressSync(packed));
  const store = await openStoreIn(folder);
  const recorder = await Recorder.open(store);
  const { startedAt, ...found } = recorder.ride();
  expect(found).toMatchObject({
    status: "paused",
    pointCount: 126,
    figures: { movingSec: 124 },
  });

  await recorder.resume(startedAt + 180_000);
  await rideOn(recorder, 179, 220);
  const reopened = await Recorder.open(store);
  await reopened.loadOutline();
  expect(new Set(reopened.outline().map(({ line }) => line)).size).toBe(3);
  expect(
    await store.get("ride", await reopened.save({ name: "Paused" })),
  ).toMatchObject({
    pointCount: 167,
    movingSec: 164,
  });
});

eachRelease(
  "the server database of %s opens whole, with its session and links, and takes what the phone owes",
  async (version) => {
    const { folder, store, expected } = await openRelease(version);
    const db = await openDatabase({ dataDir: join(folder, "server") });
    onTestFinished(() => db.destroy());
    const backend = await startBackend(db);
    backend.clock.now = expected.writtenAt;
    const { accessToken } = (
      await backend.request("POST", "/auth/refresh", {
        refreshToken: expected.refreshToken,
      })
    ).json();
    const api = new ApiClient(
      injectTransport(backend.app),
      fixedToken(accessToken),
    );
    expect(
      (await backend.request("GET", `/r/${expected.publicRide.id}`)).json(),
    ).toMatchObject(expected.publicRide);

    const newPhone = await openTestStore();
    async function contentsOnServer() {
      await syncOnce(newPhone, api);
      for (const { id } of await newPhone.list("ride"))
        await loadRideTrack(newPhone, api, id);
      return contentsOf(newPhone);
    }
    expect(await contentsOnServer()).toMatchObject(expected.synced);

    await syncOnce(store, api);
    expect(Object.values(await store.query(countUnsent))).toEqual([0, 0, 0, 0]);
    expect(await contentsOnServer()).toEqual(await contentsOf(store));
    expect((await contentsOf(newPhone)).files).toEqual(expected.phone.files);
  },
);
