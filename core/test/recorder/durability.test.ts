import { openSqlite } from "@ride-tracker/tools/sqlite";
import { randomUUID } from "node:crypto";
import { describe, expect, test, vi } from "vitest";
import { EmptyRideError } from "../../src/recorder";
import { HOUR_MS } from "../../src/time";
import { Store } from "../../src/store";
import {
  afterKill,
  feed,
  recorded,
  sample,
  saved,
  START,
  startedRecorder,
} from "../support/recording";
import { openTestStore } from "../support/stores";

const fixes = sample(600);
const undisturbed = await recorded(fixes);

async function watchedStore() {
  const driver = openSqlite(":memory:");
  const store = await Store.open(driver, { now: Date.now, newId: randomUUID });
  return { store, driver };
}

describe("commits", () => {
  test("come every 10 s of the fixes' own time", async () => {
    const recorder = await startedRecorder();
    for (const [index, fix] of fixes.slice(0, 60).entries()) {
      await recorder.receive([fix], fix.t);
      expect((await afterKill(recorder)).ride().fixCount).toBe(
        index - (index % 10) + 1,
      );
    }
  });

  test("still come when the fixes turn unusable", async () => {
    const recorder = await startedRecorder();
    await feed(recorder, fixes.slice(0, 26));
    await feed(
      recorder,
      fixes.slice(26, 31).map((fix) => ({ ...fix, accuracyM: 200 })),
    );
    expect((await afterKill(recorder)).ride().pointCount).toBe(26);
  });

  test.each(["pause", "stop", "commit"])(
    "come at once on %s",
    async (command) => {
      const recorder = await startedRecorder();
      await feed(recorder, fixes.slice(0, 26));
      await recorder[command](fixes[25].t);
      expect((await afterKill(recorder)).ride(0)).toEqual(recorder.ride(0));
    },
  );

  test("wait for the disk", async () => {
    const store = await openTestStore();
    expect(
      await store.database.read((sql) => sql.all("PRAGMA synchronous")),
    ).toEqual([{ synchronous: 2 }]);
  });

  test("let a new runtime take every call, also in the middle of a doubt", async () => {
    const stepped = fixes.map((fix, index) =>
      index < 99 ? fix : { ...fix, t: fix.t - HOUR_MS },
    );
    let recorder = await startedRecorder();
    for (const fix of stepped) {
      await recorder.receive([fix], fix.t);
      await recorder.commit();
      recorder = await afterKill(recorder);
    }
    expect(await saved(recorder)).toEqual(undisturbed);
  });
});

describe("a full disk", () => {
  const limitPages = (driver, pages) =>
    driver.exec(`PRAGMA max_page_count = ${pages}`);

  test("is reported, loses nothing, and is written up when there is room again", async () => {
    const { store, driver } = await watchedStore();
    const onFault = vi.fn();
    const recorder = await startedRecorder({ store, attachments: { onFault } });
    await feed(recorder, fixes.slice(0, 100));
    await limitPages(driver, 1);
    await feed(recorder, fixes.slice(100, 400));
    expect(recorder.storageFault).toBe("storageFull");
    expect(String(onFault.mock.calls[0][0])).toMatch(/disk is full/);
    expect(recorder.ride().pointCount).toBe(400);

    await limitPages(driver, 100_000);
    await feed(recorder, fixes.slice(400));
    expect(recorder.storageFault).toBeNull();
    await recorder.commit();
    expect(await saved(await afterKill(recorder))).toEqual(undisturbed);
  });

  test("still lets Save through, into the room that the journal leaves", async () => {
    const { store, driver } = await watchedStore();
    const recorder = await startedRecorder({ store });
    await feed(recorder, fixes.slice(0, 300));
    await limitPages(driver, 1);
    await feed(recorder, fixes.slice(300));
    expect(recorder.storageFault).toBe("storageFull");
    expect(await saved(recorder)).toEqual(undisturbed);
  });
});

test("a commit that reports failure but reached the disk doubles nothing", async () => {
  const { store, driver } = await watchedStore();
  const recorder = await startedRecorder({ store });
  await feed(recorder, fixes.slice(0, 100));
  const { exec } = driver;
  driver.exec = async (text) => {
    await exec(text);
    if (text === "COMMIT") throw new Error("disk I/O error");
  };
  await feed(recorder, fixes.slice(100, 125));
  driver.exec = exec;
  await feed(recorder, fixes.slice(125));
  expect(recorder.storageFault).toBeNull();
  expect(await saved(recorder)).toEqual(undisturbed);
});

describe("Save and Discard", () => {
  test("Save twice at once gives one ride, owed to the server, and no unfinished one", async () => {
    const recorder = await startedRecorder();
    const [bikeId, routeId] = [randomUUID(), randomUUID()];
    await recorder.choose({ routeId });
    await feed(recorder, fixes);
    const ids = await Promise.all([
      recorder.save({ name: "Morning", bikeId }),
      recorder.save({ name: "Again" }),
    ]);
    expect(ids[1]).toBe(ids[0]);
    expect(await recorder.store.list("ride")).toMatchObject([
      {
        id: ids[0],
        name: "Morning",
        bikeId,
        routeId,
        source: "recorded",
        syncState: "pending",
        isPublic: false,
      },
    ]);
    expect((await afterKill(recorder)).ride()).toBeNull();
  });

  test("a refused Save keeps the ride", async () => {
    const recorder = await startedRecorder();
    await feed(recorder, fixes);
    await expect(recorder.save({ name: " " })).rejects.toThrow();
    expect((await afterKill(recorder)).ride().pointCount).toBe(591);
    expect(await saved(recorder)).toEqual(undisturbed);
  });

  test("Finish shows the figures that Save stores, with the rider's weight", async () => {
    const store = await openTestStore();
    await store.write((writer) =>
      writer.create("profile", "me", {
        displayName: "Rider",
        birthYear: 1990,
        weightKg: 150,
        maxHrOverride: null,
        goalOverrideKm: null,
        units: "metric",
        language: "en",
        isPublic: false,
      }),
    );
    const withoutPower = fixes.map((fix) => ({ ...fix, powerW: null }));
    const recorder = await startedRecorder({ store });
    await feed(recorder, withoutPower);
    await recorder.stop(fixes.at(-1).t);
    const { figures } = (await afterKill(recorder)).ride();
    expect(await saved(recorder)).toMatchObject(figures);
    expect(figures.kcal / (await recorded(withoutPower)).kcal).toBeCloseTo(
      2,
      1,
    );
  });

  test("a ride without points cannot be saved", async () => {
    await expect(
      (await startedRecorder()).save({ name: "Empty" }),
    ).rejects.toThrow(EmptyRideError);
  });

  test("Discard can be repeated, and leaves nothing for the next ride", async () => {
    const recorder = await startedRecorder();
    await feed(recorder, sample(900));
    await Promise.all([
      recorder.discard(),
      recorder.discard(),
      recorder.receive(fixes),
    ]);
    expect((await afterKill(recorder)).ride()).toBeNull();
    await recorder.start({ at: START });
    await feed(recorder, fixes);
    expect(await saved(recorder)).toEqual(undisturbed);
  });

  test("Start never replaces an unfinished ride, however old", async () => {
    const recorder = await startedRecorder();
    await feed(recorder, fixes.slice(0, 51));
    const later = await afterKill(recorder);
    await later.start({ at: START + 1e12 });
    expect(later.ride()).toMatchObject({
      id: recorder.ride().id,
      pointCount: 51,
    });
  });
});

describe("the outline", () => {
  test.each([7, 320, 11_000, 21_000])(
    "of %i s is bounded, ends at the rider and comes back the same",
    async (seconds) => {
      const recorder = await startedRecorder();
      await feed(recorder, sample(seconds), { size: 10 });
      await recorder.commit();
      const outline = recorder.outline();
      const { lat, lon } = recorder.ride().lastPoint;
      expect(outline.length).toBeGreaterThanOrEqual(Math.min(seconds, 300));
      expect(outline.length).toBeLessThanOrEqual(1300);
      expect(outline[0].lat).toBeCloseTo(fixes[0].lat, 5);
      expect(outline.at(-1)).toMatchObject({ lat, lon });

      const recovered = await afterKill(recorder);
      await recovered.loadOutline();
      expect(recovered.outline()).toEqual(outline);
    },
  );

  test("and the running state are all that a long ride keeps in memory", async () => {
    const recorder = await startedRecorder();
    await feed(recorder, sample(36_000), { size: 10 });
    const seen = new Set([recorder.store, recorder.store.database]);
    const held = JSON.stringify(recorder, (_, value) => {
      if (typeof value !== "object") return value;
      return seen.has(value) ? undefined : seen.add(value) && value;
    });
    expect(held.match(/"lat"/g).length).toBeLessThan(1400);
    expect(held.match(/"lat"/g).length).toBeGreaterThan(1000);
  });
});
