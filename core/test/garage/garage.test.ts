import fc from "fast-check";
import { describe, expect, test, vi } from "vitest";
import {
  DEFAULT_INTERVAL_KM,
  addBike,
  addComponent,
  claimReminders,
  defaultBikeId,
  dueParts,
  loadGarage,
  logService,
  replaceComponent,
  retireComponent,
  watchReminders,
} from "../../src/garage";
import { HOUR_MS } from "../../src/time";
import { CHAIN, ROAD_BIKE, saveBikeRide } from "../support/garage";
import { openTestStore } from "../support/stores";

async function garageWith(chain = {}) {
  const clock = { now: Date.UTC(2026, 5, 1) };
  const store = await openTestStore({ now: () => clock.now });
  const bikeId = await addBike(store, ROAD_BIKE);
  const chainId = await addComponent(store, bikeId, { ...CHAIN, ...chain });
  const garage = () => store.database.read(loadGarage);
  const bike = async () => (await garage()).find(({ id }) => id === bikeId);
  return {
    clock,
    store,
    bikeId,
    chainId,
    garage,
    bike,
    chain: async () => (await bike()).parts[0],
    async ride(km) {
      const id = await saveBikeRide(store, bikeId, km, clock.now + HOUR_MS);
      clock.now += 2 * HOUR_MS;
      return id;
    },
  };
}

describe("kilometers", () => {
  test("follow a save, a change of bike and a delete", async () => {
    const { store, bikeId, bike, ride, garage } = await garageWith();
    const otherId = await addBike(store, {
      ...ROAD_BIKE,
      name: "Spare",
      startKm: 0,
    });
    const totals = async () => (await garage()).map((it) => it.totalKm);
    const rideId = await ride(42.5);
    expect(await bike()).toMatchObject({
      totalKm: 142.5,
      parts: [{ totalKm: 42.5 }],
    });

    await store.write((writer) =>
      writer.update("ride", rideId, { bikeId: otherId }),
    );
    expect(await totals()).toEqual([100, 42.5]);
    await store.write((writer) => writer.update("ride", rideId, { bikeId }));
    await store.write((writer) => writer.remove("ride", rideId));
    expect(await totals()).toEqual([100, 0]);
    expect((await bike()).parts[0].totalKm).toBe(0);
  });

  test.each([
    [-1, 0],
    [0, 10],
  ])(
    "a ride starting %i ms from the fitting wears the part by %i km",
    async (offset, km) => {
      const { store, bikeId, bike, clock } = await garageWith();
      await saveBikeRide(store, bikeId, 10, clock.now + offset);
      expect(await bike()).toMatchObject({
        totalKm: 110,
        parts: [{ totalKm: km }],
      });
    },
  );

  test("a service restarts the interval and keeps the part's total", async () => {
    const { store, chainId, bike, ride } = await garageWith({
      kmAtInstall: 500,
    });
    await ride(100);
    await logService(store, chainId, "Waxed");
    await ride(30);
    expect(await bike()).toMatchObject({
      parts: [
        {
          totalKm: 630,
          lastServiceKm: 600,
          kmSinceService: 30,
          status: "active",
        },
      ],
      history: [{ type: "service", note: "Waxed", bikeKm: 200 }],
    });
  });

  test("the morning's ride, saved later, wears the old chain and not the new one", async () => {
    const { store, bikeId, chainId, bike, clock } = await garageWith({
      kmAtInstall: 2900,
    });
    const morning = clock.now + HOUR_MS;
    clock.now += 8 * HOUR_MS;
    await replaceComponent(store, chainId, "");
    await saveBikeRide(store, bikeId, 50, morning);
    await saveBikeRide(store, bikeId, 7, clock.now + HOUR_MS);
    expect(await bike()).toMatchObject({
      parts: [
        { label: "Chain", totalKm: 7, serviceIntervalKm: 3000, wear: "ok" },
      ],
      history: [
        {
          type: "replace",
          bikeKm: 150,
          part: { status: "retired", totalKm: 2950 },
        },
      ],
    });
  });

  test("replacing a part twice over leaves one part and one entry", async () => {
    const { store, chainId, bike } = await garageWith();
    await Promise.all([
      replaceComponent(store, chainId, ""),
      replaceComponent(store, chainId, ""),
    ]);
    const { parts, history } = await bike();
    expect([parts.length, history.length]).toEqual([1, 1]);
  });

  test("a removed part keeps its history", async () => {
    const { store, chainId, bike } = await garageWith();
    await logService(store, chainId, "Oiled");
    await retireComponent(store, chainId);
    expect(await bike()).toMatchObject({
      parts: [],
      history: [{ note: "Oiled" }],
    });
  });

  test("agree with counting along, for any run of rides and work", async () => {
    const step = fc.oneof(
      fc.integer({ min: 0, max: 300_000 }),
      fc.constantFrom("service", "replace"),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 25 }), async (steps) => {
        const { store, chain, bike, ride } = await garageWith();
        let [bikeM, partM, sinceM] = [100_000, 0, 0];
        for (const it of steps) {
          if (typeof it === "number") {
            await ride(it / 1000);
            [bikeM, partM, sinceM] = [bikeM + it, partM + it, sinceM + it];
          } else {
            await (it === "service" ? logService : replaceComponent)(
              store,
              (await chain()).id,
              "",
            );
            [partM, sinceM] = [it === "service" ? partM : 0, 0];
          }
        }
        expect(await bike()).toMatchObject({
          totalKm: bikeM / 1000,
          parts: [{ totalKm: partM / 1000, kmSinceService: sinceM / 1000 }],
        });
      }),
      { seed: 6, numRuns: 40 },
    );
  });
});

describe("service", () => {
  test("has the usual intervals", () => {
    expect(DEFAULT_INTERVAL_KM).toMatchObject({
      chain: 3000,
      cassette: 9000,
      tire_front: 5000,
      tire_rear: 5000,
      brake_pads: 2000,
    });
  });

  test.each([
    [2699.999, "ok", 0],
    [2700, "dueSoon", 1],
    [2999.999, "dueSoon", 1],
    [3000, "overdue", 1],
  ])("at %d of 3000 km is %s", async (km, wear, reminders) => {
    const { store, chain, ride } = await garageWith();
    await ride(km);
    expect((await chain()).wear).toBe(wear);
    expect(await claimReminders(store)).toHaveLength(reminders);
  });

  test("a chain entered at 2700 km reminds after the next ride, once per interval", async () => {
    const { store, chainId, ride } = await garageWith({ kmAtInstall: 2700 });
    expect(await claimReminders(store)).toEqual([]);
    await ride(10);
    expect(await claimReminders(store)).toMatchObject([
      { part: { kmSinceService: 2710 } },
    ]);
    await ride(10);
    expect(await claimReminders(store)).toEqual([]);
    await logService(store, chainId, "");
    await ride(2700);
    expect(await claimReminders(store)).toHaveLength(1);
  });

  test("a clock that stepped back does not silence the next reminder", async () => {
    const { store, chainId, ride, clock } = await garageWith();
    await ride(2800);
    await claimReminders(store);
    clock.now -= HOUR_MS / 2;
    await logService(store, chainId, "");
    await ride(2800);
    expect(await claimReminders(store)).toHaveLength(1);
    expect(await claimReminders(store)).toEqual([]);
  });

  test("an archived bike reminds of nothing", async () => {
    const { store, bikeId, ride, garage } = await garageWith();
    await ride(3500);
    await store.write((writer) =>
      writer.update("bike", bikeId, { archived: true }),
    );
    expect(dueParts(await garage())).toEqual([]);
  });

  test("any save sets off the reminder", async () => {
    const { store, ride } = await garageWith({ kmAtInstall: 2700 });
    const remind = vi.fn();
    watchReminders(store, remind);
    await ride(10);
    await vi.waitFor(() => expect(remind).toHaveBeenCalledOnce());
  });

  test("a save that the app did not outlive reminds at the next start", async () => {
    const { store, ride } = await garageWith({ kmAtInstall: 2700 });
    await ride(10);
    const remind = vi.fn();
    watchReminders(store, remind);
    await vi.waitFor(() => expect(remind).toHaveBeenCalledOnce());
  });
});

test("the default bike is the one ridden last that is still in use", async () => {
  const store = await openTestStore();
  const suggested = () => store.database.read(defaultBikeId);
  expect(await suggested()).toBeNull();
  const tourer = await addBike(store, { ...ROAD_BIKE, name: "Tourer" });
  const commuter = await addBike(store, { ...ROAD_BIKE, name: "Commuter" });
  expect(await suggested()).toBe(commuter);
  await saveBikeRide(store, tourer, 5, 2000);
  await saveBikeRide(store, commuter, 5, 1000);
  expect(await suggested()).toBe(tourer);
  await store.write((writer) =>
    writer.update("bike", tourer, { archived: true }),
  );
  expect(await suggested()).toBe(commuter);
});
